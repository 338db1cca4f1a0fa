import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckIcon } from '@/components/common/icons';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { useFormatter } from '@/contexts/LocaleContext';
import { type CrewMember, hasArrivedWithoutEntry } from '@/domain/crews';
import { iconSizes } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/useTheme';

interface MemberCheckboxProps {
  member: CrewMember;
  timeZone: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function MemberCheckbox({
  member,
  timeZone,
  isChecked,
  onToggle,
}: MemberCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const formatter = useFormatter();

  function getSubtitle(): string {
    if (member.timeEntry)
      return t('crew.hasHours', { times: formatter.formatWorkedTimes(member.timeEntry, timeZone) });
    return hasArrivedWithoutEntry(member) ? t('crew.noHoursYet') : t('crew.notArrived');
  }

  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <Row
        leading={
          <View style={[styles.box, isChecked && styles.checked]}>
            {isChecked && (
              <CheckIcon size={iconSizes.sm} color={colors.onPrimary} strokeWidth={3} />
            )}
          </View>
        }
        title={member.assignment.workerName}
        subtitle={getSubtitle()}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.inputBorder,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
