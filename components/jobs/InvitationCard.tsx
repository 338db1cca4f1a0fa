import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { AnswerButtons } from './AnswerButtons';
import { ConflictBanner } from './ConflictBanner';
import { JobCard } from './JobCard';
import type { OpenJobScreen } from './jobScreens';
import type { AnswerHandlers } from './useAnswerFlow';
import type { BadgeContent } from '@/components/common/Badge';
import type { Booking } from '@/domain/bookings';
import type { InvitationConflicts } from '@/domain/conflicts';

interface InvitationCardProps {
  booking: Booking;
  badge: BadgeContent;
  isOpen: boolean;
  conflicts: InvitationConflicts | null;
  answerHandlers: AnswerHandlers;
  onOpenScreen: OpenJobScreen;
}

// Bookings are rebuilt whenever any list changes, so props are compared by value.
export const InvitationCard = memo(function InvitationCard({
  booking,
  badge,
  isOpen,
  conflicts,
  answerHandlers,
  onOpenScreen,
}: InvitationCardProps): ReactElement {
  return (
    <JobCard booking={booking} badge={badge} onPress={() => onOpenScreen('JobDetail', booking)}>
      {isOpen && conflicts && <ConflictBanner conflicts={conflicts} />}
      {isOpen && (
        <AnswerButtons booking={booking} conflicts={conflicts} handlers={answerHandlers} />
      )}
    </JobCard>
  );
}, isDeepEqual);
