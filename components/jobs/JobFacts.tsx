import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import {
  CalendarDaysIcon,
  MapPinIcon,
  PhoneIcon,
  SquareUserRoundIcon,
  UsersIcon,
} from '@/components/common/icons';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { useFormatter } from '@/contexts/LocaleContext';
import { splitAddress } from '@/domain/addresses';
import type { Booking } from '@/domain/bookings';
import { getSpanMinutes } from '@/domain/instants';
import { useLinks } from '@/hooks/useLinks';
import { joinDetails } from '@/locales/formatter';

export function JobFacts({
  booking: { job, assignment, timeZone },
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { openDialer } = useLinks();
  const { street, locality } = splitAddress(job);
  const { contactRole, contactPhone } = job;

  return (
    <RowGroup>
      <Row
        icon={CalendarDaysIcon}
        title={formatter.formatDay(job.start, timeZone, 'long')}
        subtitle={joinDetails([
          formatter.formatZonedTimeRange(job, timeZone),
          formatter.formatShortDuration(getSpanMinutes(job)),
        ])}
      />
      <Row icon={MapPinIcon} title={street} subtitle={locality} />
      {contactRole || contactPhone ? (
        <Row
          icon={SquareUserRoundIcon}
          title={contactRole || t('jobs.fields.contactRole')}
          subtitle={t('jobs.contactHint')}
          trailing={
            contactPhone ? (
              <IconButton
                icon={PhoneIcon}
                tone="blue"
                label={t('jobs.callContact')}
                onPress={() => openDialer(contactPhone)}
              />
            ) : null
          }
        />
      ) : null}
      <Row
        icon={UsersIcon}
        title={t('jobs.requiredCount', { count: job.requiredCount })}
        subtitle={assignment.isTeamLead ? t('jobs.youLead') : undefined}
      />
    </RowGroup>
  );
}
