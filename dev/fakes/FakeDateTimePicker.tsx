import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import type { DateTimePickerProps } from '@/services/device/types';
import { DateTime } from 'luxon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

const FORMATS = {
  date: { label: 'YYYY-MM-DD', output: 'yyyy-MM-dd', inputs: ['yyyy-M-d', 'd.M.yyyy'] },
  time: { label: 'HH:MM', output: 'HH:mm', inputs: ['H:mm', 'H.mm', 'h:mm a'] },
};

/** A text input in place of the native picker. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const [error, setError] = useState<string>();
  const { label, output, inputs } = FORMATS[mode];

  function confirmText(): void {
    const parsedValue = inputs
      .map((format) => DateTime.fromFormat(text.trim(), format, { zone: 'utc', locale: 'en' }))
      .find((dateTime) => dateTime.isValid);
    if (parsedValue) onConfirm(parsedValue.toFormat(output));
    else setError(`Enter a valid ${mode} as ${label}`);
  }

  return (
    <Sheet title={title} onClose={onDismiss}>
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={confirmText}
        error={error}
      />
      <Button label={t('common.done')} onPress={confirmText} />
    </Sheet>
  );
}
