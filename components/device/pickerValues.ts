// The native pickers exchange Date objects. Running them in UTC, which has no clock changes, makes
// a Date stand for exactly one wall-clock value, whatever the zones of the phone and the job.
import type { DateTimePickerProps } from '@/services/device/types';

const REFERENCE_DATE = '2000-01-01';

interface NativePickerOptions {
  mode: DateTimePickerProps['mode'];
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
  timeZoneName: string;
}

/** Before API level 26, Android applies the bounds in the phone's zone and can be a day off. */
function clampDate(date: string, { minimumDate, maximumDate }: DateTimePickerProps): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

export function getNativePickerOptions(props: DateTimePickerProps): NativePickerOptions {
  const { mode, value, minimumDate, maximumDate } = props;
  return {
    mode,
    value: new Date(
      mode === 'date' ? `${clampDate(value, props)}T12:00:00Z` : `${REFERENCE_DATE}T${value}:00Z`,
    ),
    minimumDate: minimumDate ? new Date(`${minimumDate}T12:00:00Z`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T12:00:00Z`) : undefined,
    timeZoneName: 'UTC',
  };
}

/** Returns `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
export function formatPickedValue(date: Date, props: DateTimePickerProps): string {
  const [datePart = '', timePart = ''] = date.toISOString().split('T');
  return props.mode === 'date' ? clampDate(datePart, props) : timePart.slice(0, 'HH:mm'.length);
}
