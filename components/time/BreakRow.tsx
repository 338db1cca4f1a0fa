import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { FieldError } from '@/components/common/FieldError';
import { IconButton } from '@/components/common/IconButton';
import { CoffeeIcon, TrashIcon } from '@/components/common/icons';
import { PickerButton } from '@/components/common/PickerButton';
import { useFormatter } from '@/contexts/LocaleContext';
import { getSpanMinutes, type TimeSpan } from '@/domain/instants';
import { getWallTime, setBreakEnd, setBreakStart } from '@/domain/timeInput';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/useTheme';

interface BreakRowProps {
  /** Counted from 1. */
  number: number;
  breakSpan: TimeSpan;
  workSpan: TimeSpan;
  timeZone: string;
  error: string | undefined;
  isReadOnly: boolean;
  onChange: (breakSpan: TimeSpan) => void;
  onRemove: () => void;
}

export function BreakRow({
  number,
  breakSpan,
  workSpan,
  timeZone,
  error,
  isReadOnly,
  onChange,
  onRemove,
}: BreakRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const formatter = useFormatter();

  function renderTimeButton(
    title: string,
    instant: string,
    setBound: typeof setBreakStart,
  ): ReactElement {
    const time = formatter.formatTime(instant, timeZone);
    return (
      <PickerButton
        mode="time"
        title={title}
        value={getWallTime(instant, timeZone)}
        displayValue={time}
        onChange={(wallTime) => onChange(setBound(workSpan, breakSpan, wallTime, timeZone))}
        isDisabled={isReadOnly}
        style={[styles.timeButton, error !== undefined && styles.invalid]}
      >
        <AppText variant="row">{time}</AppText>
      </PickerButton>
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <CoffeeIcon size={iconSizes.md} color={colors.secondary} />
        <View style={styles.times}>
          {renderTimeButton(t('time.breakStart', { number }), breakSpan.start, setBreakStart)}
          <AppText color="secondary" aria-hidden>
            –
          </AppText>
          {renderTimeButton(t('time.breakEnd', { number }), breakSpan.end, setBreakEnd)}
          {getSpanMinutes(breakSpan) > 0 && (
            <AppText variant="detail" color="secondary">
              {formatter.formatShortDuration(getSpanMinutes(breakSpan))}
            </AppText>
          )}
        </View>
        {!isReadOnly && (
          <IconButton
            icon={TrashIcon}
            label={t('time.removeBreak', { number })}
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: spacing.sm, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  times: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  timeButton: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderWidth: 2,
    borderRadius: radii.badge,
    borderColor: colors.muted,
    backgroundColor: colors.muted,
  },
  invalid: { borderColor: colors.error },
  remove: { marginHorizontal: -spacing.md },
}));
