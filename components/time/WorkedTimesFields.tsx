import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BreakRow } from './BreakRow';
import { ClockChangeNotice } from './ClockChangeNotice';
import { InstantField } from './InstantField';
import { TimeWarnings } from './TimeWarnings';
import { FieldError } from '@/components/common/FieldError';
import { PlusIcon } from '@/components/common/icons';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { WrappingRow } from '@/components/common/WrappingRow';
import type { Booking } from '@/domain/bookings';
import type { TimeSpan } from '@/domain/instants';
import { MAX_BREAK_COUNT } from '@/domain/limits';
import type { WorkedTimes } from '@/domain/primitives';
import { addBreak, setEndDate, setEndTime, setStartDate, setStartTime } from '@/domain/timeInput';
import { validateWorkedTimes } from '@/domain/workedTimes';

interface WorkedTimesFieldsProps {
  booking: Booking;
  times: WorkedTimes;
  /** Omit it to make the fields read-only. */
  onChange?: (times: WorkedTimes) => void;
}

function BreakList({ booking, times, onChange }: WorkedTimesFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const isReadOnly = !onChange;
  if (isReadOnly && times.breaks.length === 0) return null;
  const errors = validateWorkedTimes(times);
  const isAtLimit = times.breaks.length >= MAX_BREAK_COUNT;

  function getErrorMessage(breakIndex: number): string | undefined {
    const breakError = errors.find(
      (error) => error.field === 'break' && error.breakIndex === breakIndex,
    );
    return breakError && t(`time.errors.${breakError.code}`);
  }

  function replaceBreak(breakIndex: number, newSpan: TimeSpan): void {
    onChange?.({
      ...times,
      breaks: times.breaks.map((span, index) => (index === breakIndex ? newSpan : span)),
    });
  }

  function removeBreak(breakIndex: number): void {
    onChange?.({ ...times, breaks: times.breaks.filter((_, index) => index !== breakIndex) });
  }

  return (
    <>
      <SectionHeader title={t('time.breaks')} />
      <RowGroup>
        {times.breaks.map((breakSpan, index) => (
          <BreakRow
            key={index}
            number={index + 1}
            breakSpan={breakSpan}
            workSpan={times}
            timeZone={booking.timeZone}
            error={getErrorMessage(index)}
            isReadOnly={isReadOnly}
            onChange={(newSpan) => replaceBreak(index, newSpan)}
            onRemove={() => removeBreak(index)}
          />
        ))}
        {!isReadOnly && (
          <Row
            icon={PlusIcon}
            color="link"
            title={t('time.addBreak')}
            subtitle={isAtLimit ? t('time.breakLimit', { limit: MAX_BREAK_COUNT }) : undefined}
            isDisabled={isAtLimit}
            onPress={() => onChange?.(addBreak(times))}
          />
        )}
      </RowGroup>
    </>
  );
}

/** The start, end and break fields with their errors and warnings. */
export function WorkedTimesFields(props: WorkedTimesFieldsProps): ReactElement {
  const { booking, times, onChange } = props;
  const { t } = useTranslation();
  const isReadOnly = !onChange;
  const { timeZone } = booking;
  const endError = validateWorkedTimes(times).find((error) => error.field === 'end');

  return (
    <>
      <WrappingRow>
        <InstantField
          bound="start"
          value={times.start}
          booking={booking}
          isReadOnly={isReadOnly}
          onChangeTime={(wallTime) => onChange?.(setStartTime(times, wallTime, timeZone))}
          onChangeDate={(date) => onChange?.(setStartDate(times, date, timeZone))}
        />
        <InstantField
          bound="end"
          value={times.end}
          booking={booking}
          isReadOnly={isReadOnly}
          isInvalid={endError !== undefined}
          onChangeTime={(wallTime) => onChange?.(setEndTime(times, wallTime, timeZone))}
          onChangeDate={(date) => onChange?.(setEndDate(times, date, timeZone))}
        />
      </WrappingRow>
      {endError && (
        <View style={styles.endError}>
          <FieldError message={t(`time.errors.${endError.code}`)} />
        </View>
      )}
      <BreakList {...props} />
      {onChange && <TimeWarnings times={times} />}
      {onChange && <ClockChangeNotice times={times} timeZone={timeZone} onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  endError: { alignSelf: 'flex-end', maxWidth: '100%' },
});
