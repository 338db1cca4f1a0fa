import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/Divider';
import { DropdownLabel, FieldBox } from '@/components/common/FieldBox';
import { PickerButton } from '@/components/common/PickerButton';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Booking } from '@/domain/bookings';
import { getDateInZone, shiftDate } from '@/domain/calendarDates';
import { getWallTime } from '@/domain/timeInput';
import { joinDetails } from '@/locales/formatter';
import { spacing } from '@/theme/metrics';

interface InstantFieldProps {
  bound: 'start' | 'end';
  value: string;
  booking: Booking;
  isInvalid?: boolean;
  isReadOnly: boolean;
  onChangeTime: (wallTime: string) => void;
  onChangeDate: (date: string) => void;
}

/** The start or end of an entry: a time, and a date within a day of the job. */
export function InstantField({
  bound,
  value,
  booking: { job, timeZone },
  isInvalid,
  isReadOnly,
  onChangeTime,
  onChangeDate,
}: InstantFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const time = formatter.formatTime(value, timeZone);
  const day = formatter.formatDay(value, timeZone);

  return (
    <FieldBox isInvalid={isInvalid}>
      <PickerButton
        mode="time"
        title={t(`time.${bound}Time`)}
        value={getWallTime(value, timeZone)}
        displayValue={time}
        onChange={onChangeTime}
        isDisabled={isReadOnly}
        style={styles.time}
      >
        <AppText variant="badge" color="secondary">
          {joinDetails([t(`jobs.fields.${bound}`), formatter.formatZoneLabel(value, timeZone)])}
        </AppText>
        <AppText variant="jobTitle">{time}</AppText>
      </PickerButton>
      <Divider />
      <PickerButton
        mode="date"
        title={t(`time.${bound}Date`)}
        value={getDateInZone(value, timeZone)}
        displayValue={day}
        minimumDate={shiftDate(getDateInZone(job.start, timeZone), { days: -1 })}
        maximumDate={shiftDate(getDateInZone(job.end, timeZone), { days: 1 })}
        onChange={onChangeDate}
        isDisabled={isReadOnly}
        style={styles.date}
      >
        {isReadOnly ? (
          <AppText variant="detail" color="secondary">
            {day}
          </AppText>
        ) : (
          <DropdownLabel label={day} />
        )}
      </PickerButton>
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  time: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  date: { paddingHorizontal: spacing.lg, justifyContent: 'center' },
});
