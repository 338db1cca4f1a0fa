import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { DropdownLabel, FieldBox } from '@/components/common/FieldBox';
import { PickerButton } from '@/components/common/PickerButton';
import { useFormatter } from '@/contexts/LocaleContext';
import { spacing } from '@/theme/metrics';

interface DateFieldProps {
  label: string;
  value: string;
  today: string;
  isInvalid: boolean;
  onChange: (date: string) => void;
}

export function DateField({
  label,
  value,
  today,
  isInvalid,
  onChange,
}: DateFieldProps): ReactElement {
  const formatter = useFormatter();
  const displayValue = formatter.formatDateRange({ from: value, to: value }, today);
  return (
    <FieldBox isInvalid={isInvalid}>
      <PickerButton
        mode="date"
        title={label}
        value={value}
        displayValue={displayValue}
        onChange={onChange}
        style={styles.button}
      >
        <AppText variant="badge" color="secondary">
          {label}
        </AppText>
        <AppText variant="jobTitle">{displayValue}</AppText>
        <DropdownLabel label={formatter.formatDate(value, 'weekday')} />
      </PickerButton>
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
