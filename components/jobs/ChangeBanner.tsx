import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { ArrowRightIcon, PencilLineIcon } from '@/components/common/icons';
import { useFormatter } from '@/contexts/LocaleContext';
import type { UnseenChange } from '@/domain/jobChanges';
import type { Formatter } from '@/locales/formatter';
import { iconSizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const MAX_VALUE_LINES = 3;

/** Returns the previous and the current value. Times show their date only when it changed. */
function formatValues(
  { field, previousValue, currentValue }: UnseenChange,
  timeZone: string,
  formatter: Formatter,
): string[] {
  const values = [previousValue, currentValue].map((value) => String(value ?? ''));
  const isTimeField = field === 'start' || field === 'end';
  if (!isTimeField || values.some((value) => Number.isNaN(Date.parse(value)))) return values;

  const [previousDay, currentDay] = values.map((value) => formatter.formatDay(value, timeZone));
  return values.map((value) => {
    const time = formatter.formatTime(value, timeZone);
    return previousDay === currentDay ? time : `${formatter.formatDay(value, timeZone)}, ${time}`;
  });
}

interface ChangeRowProps {
  change: UnseenChange;
  timeZone: string;
}

function ChangeRow({ change, timeZone }: ChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const field = t(`jobs.fields.${change.field}`);
  const [previous, current] = formatValues(change, timeZone, useFormatter()).map(
    (value) => value || t('jobs.emptyValue'),
  );

  return (
    <View
      accessible
      role="group"
      aria-label={t('jobs.fieldChanged', { field, previous, current })}
      style={styles.row}
    >
      <AppText variant="detail" tone="amber" style={styles.field}>
        {field}
      </AppText>
      <AppText
        variant="detail"
        tone="amber"
        numberOfLines={MAX_VALUE_LINES}
        style={styles.previous}
      >
        {previous}
      </AppText>
      <View style={styles.current}>
        <ArrowRightIcon size={iconSizes.xs} color={tones.amber.text} />
        <AppText variant="label" tone="amber" numberOfLines={MAX_VALUE_LINES}>
          {current}
        </AppText>
      </View>
    </View>
  );
}

interface ChangeBannerProps {
  changes: UnseenChange[];
  timeZone: string;
}

export function ChangeBanner({ changes, timeZone }: ChangeBannerProps): ReactElement {
  const { t } = useTranslation();
  // Coordinates mean nothing to a reader, so they are summarized in one sentence.
  const listedChanges = changes.filter(({ field }) => field !== 'lat' && field !== 'lng');
  return (
    <Banner tone="amber" icon={PencilLineIcon} title={t('jobs.changedTitle')} isAlert>
      {listedChanges.map((change) => (
        <ChangeRow key={change.field} change={change} timeZone={timeZone} />
      ))}
      {listedChanges.length < changes.length && (
        <AppText variant="detail" tone="amber">
          {t('jobs.pinMoved')}
        </AppText>
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  field: { minWidth: 44 },
  previous: { textDecorationLine: 'line-through' },
  current: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
});
