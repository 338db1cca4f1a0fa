import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConflictBanner } from './ConflictBanner';
import { AppText } from '@/components/common/AppText';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { NoteSheet } from '@/components/common/NoteSheet';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Booking } from '@/domain/bookings';
import type { InvitationConflicts } from '@/domain/conflicts';
import { useAnswerActions } from '@/hooks/useAnswerActions';

export interface AnswerHandlers {
  /** Accepts at once, and asks first only when there are `conflicts`. */
  startAccept: (booking: Booking, conflicts: InvitationConflicts | null) => void;
  startDecline: (booking: Booking) => void;
}

type AnswerPrompt =
  | { answer: 'accepted'; booking: Booking; conflicts: InvitationConflicts }
  | { answer: 'declined'; booking: Booking };

interface AnswerSheetProps {
  prompt: AnswerPrompt;
  onClose: () => void;
}

function AnswerSheet({ prompt, onClose }: AnswerSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { acceptInvitation, declineInvitation } = useAnswerActions();
  const { booking } = prompt;

  if (prompt.answer === 'accepted') {
    return (
      <ConfirmSheet
        title={t('answers.conflictTitle')}
        message={t('answers.conflictMessage', { job: booking.job.title })}
        confirmLabel={t('answers.acceptAnyway')}
        onConfirm={() => void acceptInvitation(booking)}
        onClose={onClose}
      >
        <ConflictBanner conflicts={prompt.conflicts} />
      </ConfirmSheet>
    );
  }
  return (
    <NoteSheet
      title={t('answers.declineTitle')}
      label={t('answers.reasonLabel')}
      placeholder={t('answers.reasonPlaceholder')}
      submitLabel={t('answers.declineJob')}
      onSubmit={(reason) => declineInvitation(booking, reason)}
      onClose={onClose}
    >
      <AppText color="body">{formatter.formatJobAndDay(booking)}</AppText>
    </NoteSheet>
  );
}

/** The screen renders `answerSheet`, because a list recycles its cards along with their state. */
export function useAnswerFlow(): {
  answerHandlers: AnswerHandlers;
  answerSheet: ReactElement | null;
} {
  const { acceptInvitation } = useAnswerActions();
  const [prompt, setPrompt] = useState<AnswerPrompt | null>(null);

  const answerHandlers = useMemo<AnswerHandlers>(
    () => ({
      startAccept(booking, conflicts) {
        if (conflicts) setPrompt({ answer: 'accepted', booking, conflicts });
        else void acceptInvitation(booking);
      },
      startDecline: (booking) => setPrompt({ answer: 'declined', booking }),
    }),
    [acceptInvitation],
  );

  return {
    answerHandlers,
    answerSheet: prompt && <AnswerSheet prompt={prompt} onClose={() => setPrompt(null)} />,
  };
}
