import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';
import { useServices } from '@/contexts/ServicesContext';
import type { DateTimePickerProps } from '@/services/device/types';

interface PickerButtonProps extends Omit<DateTimePickerProps, 'onConfirm' | 'onDismiss'> {
  /** `value` as the user reads it. */
  displayValue: string;
  /** Called only with a value that differs from `value`. */
  onChange: (value: string) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the platform's date or time picker. */
export function PickerButton({
  displayValue,
  onChange,
  isDisabled = false,
  style,
  children,
  ...pickerProps
}: PickerButtonProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isOpen, setOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  function confirmValue(value: string): void {
    setOpen(false);
    if (value !== pickerProps.value) onChange(value);
  }

  return (
    <>
      <Touchable
        aria-label={`${pickerProps.title}: ${displayValue}`}
        onPress={openPicker}
        disabled={isDisabled}
        style={style}
      >
        {children}
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onConfirm={confirmValue}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
