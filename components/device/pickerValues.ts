// The native pickers exchange Date objects. Running them in UTC, which has no clock changes, makes
// a Date stand for exactly one wall-clock value, whatever the zones of the phone and the job.
import type { DateTimePickerProps } from '@/services/device/types';

type PickerMode = DateTimePickerProps['mode'];

const REFERENCE_DATE = '2000-01-01';

interface NativePickerOptions {
  mode: PickerMode;
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
  timeZoneName: string;
}

export function getNativePickerOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): NativePickerOptions {
  return {
    mode,
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `${REFERENCE_DATE}T${value}:00Z`),
    minimumDate: minimumDate ? new Date(`${minimumDate}T12:00:00Z`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T12:00:00Z`) : undefined,
    timeZoneName: 'UTC',
  };
}

/** Returns `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
export function formatPickedValue(date: Date, mode: PickerMode): string {
  const [datePart = '', timePart = ''] = date.toISOString().split('T');
  return mode === 'date' ? datePart : timePart.slice(0, 'HH:mm'.length);
}
