import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { ClockAlertIcon, ClockIcon } from '@/components/common/icons';
import { useFormatter } from '@/contexts/LocaleContext';
import type { WorkedTimes } from '@/domain/primitives';
import { crossesClockChange, findOtherOccurrence } from '@/domain/timeInput';

interface ClockChangeNoticeProps {
  times: WorkedTimes;
  timeZone: string;
  onChange: (times: WorkedTimes) => void;
}

/** A picker cannot tell apart the two occurrences of a time in the hour that repeats. */
function RepeatedHourBanner({
  bound,
  times,
  timeZone,
  onChange,
}: ClockChangeNoticeProps & { bound: 'start' | 'end' }): ReactElement | null {
  const { t } = useTranslation();
  const time = useFormatter().formatTime(times[bound], timeZone);
  const otherOccurrence = findOtherOccurrence(times[bound], timeZone);
  if (!otherOccurrence) return null;

  const occurrence = times[bound] < otherOccurrence ? 'first' : 'second';
  return (
    <Banner
      tone="amber"
      icon={ClockAlertIcon}
      title={t('time.repeatedHour.title', { time })}
      message={t(`time.repeatedHour.${occurrence}.message`)}
      actionLabel={t(`time.repeatedHour.${occurrence}.action`)}
      onPress={() => onChange({ ...times, [bound]: otherOccurrence })}
    />
  );
}

export function ClockChangeNotice(props: ClockChangeNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RepeatedHourBanner {...props} bound="start" />
      <RepeatedHourBanner {...props} bound="end" />
      {crossesClockChange(props.times, props.timeZone) && (
        <Banner tone="blue" icon={ClockIcon} message={t('time.clockChange')} />
      )}
    </>
  );
}
