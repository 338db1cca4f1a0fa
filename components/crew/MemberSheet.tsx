import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { TimerIcon, UserXIcon } from '@/components/common/icons';
import { NoteSheet } from '@/components/common/NoteSheet';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Booking } from '@/domain/bookings';
import type { CrewMember } from '@/domain/crews';
import { getGracePeriodEnd, getNoShowRefusal } from '@/domain/noShows';
import { getTimeEntryRefusal } from '@/domain/timeEntries';
import { useCrewActions } from '@/hooks/useCrewActions';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/locales/formatter';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

interface MemberActionsProps {
  booking: Booking;
  member: CrewMember;
  onEditTime: () => void;
  onReportNoShow: () => void;
}

function MemberActions({
  booking,
  member: { assignment, timeEntry },
  onEditTime,
  onReportNoShow,
}: MemberActionsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { job, timeZone, assignment: teamLead } = booking;
  const editRefusal = getTimeEntryRefusal(
    { member: assignment, editor: teamLead, existingEntry: timeEntry },
    job,
    now,
  );
  const noShowRefusal = getNoShowRefusal({
    job,
    reporter: teamLead,
    member: assignment,
    reportedAt: now.toISOString(),
    now,
  });

  function getEditHint(): string {
    const times = timeEntry && formatter.formatWorkedTimes(timeEntry, timeZone);
    if (editRefusal) return joinDetails([t(`crew.unavailable.${editRefusal}`), times]);
    return times ?? t('crew.noHoursYet');
  }

  function getNoShowHint(): string {
    if (assignment.id === teamLead.id) return t('crew.unavailable.ownAssignment');
    if (!noShowRefusal) return t('noShow.actionHint');
    return t(`crew.unavailable.${noShowRefusal}`, {
      time: formatter.formatTime(getGracePeriodEnd(job), timeZone),
    });
  }

  return (
    <RowGroup>
      <Row
        icon={TimerIcon}
        title={t('crew.editTime')}
        subtitle={getEditHint()}
        isDisabled={editRefusal !== null}
        onPress={onEditTime}
      />
      <Row
        icon={UserXIcon}
        title={t('noShow.title')}
        subtitle={getNoShowHint()}
        isDisabled={noShowRefusal !== null}
        onPress={onReportNoShow}
      />
    </RowGroup>
  );
}

interface MemberSheetProps extends Omit<MemberActionsProps, 'onReportNoShow'> {
  onClose: () => void;
}

/** A member's actions, followed in the same sheet by the no-show report. */
export function MemberSheet({
  booking,
  member,
  onEditTime,
  onClose,
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { reportNoShow } = useCrewActions(booking);
  const [isReporting, setReporting] = useState(false);
  const { job, timeZone } = booking;
  const name = member.assignment.workerName;
  const refusedReport = booking.refusedItems
    .filter((item) => item.type === 'noShow')
    .find((item) => item.payload.assignmentId === member.assignment.id);
  const actions = (
    <MemberActions
      booking={booking}
      member={member}
      onEditTime={onEditTime}
      onReportNoShow={() => setReporting(true)}
    />
  );

  return (
    <NoteSheet
      title={isReporting ? t('noShow.title') : name}
      precedingStep={isReporting ? undefined : actions}
      label={t('noShow.commentLabel')}
      placeholder={t('noShow.commentPlaceholder')}
      initialNote={refusedReport?.payload.comment}
      hint={t('noShow.consequence', { name })}
      requiredMessage={t('noShow.commentRequired')}
      submitLabel={t('noShow.send')}
      onSubmit={(comment) => reportNoShow(member.assignment, comment)}
      onClose={onClose}
    >
      <View accessible style={styles.member}>
        <Avatar name={name} tone="red" />
        <View style={styles.texts}>
          <AppText variant="row">{name}</AppText>
          <AppText variant="detail" color="body">
            {joinDetails([
              job.title,
              t('noShow.jobStarted', { time: formatter.formatTime(job.start, timeZone) }),
            ])}
          </AppText>
        </View>
      </View>
    </NoteSheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  texts: { flex: 1 },
}));
