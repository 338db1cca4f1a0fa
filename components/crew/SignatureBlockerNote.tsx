import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { type Crew, getSignatureBlocker, type SignatureBlocker } from '@/domain/crews';
import { MAX_SIGNED_ENTRY_COUNT } from '@/domain/limits';

const MAX_LISTED_NAMES = 2;

function describeBlocker(blocker: SignatureBlocker, crew: Crew, t: TFunction): string {
  if (blocker === 'allLocked') return t('signature.allLocked');
  if (blocker === 'tooManyMembers')
    return t('signature.tooManyMembers', { limit: MAX_SIGNED_ENTRY_COUNT });

  const names = crew.membersWithoutEntry
    .slice(0, MAX_LISTED_NAMES)
    .map((member) => member.workerName)
    .join(', ');
  const otherCount = crew.membersWithoutEntry.length - MAX_LISTED_NAMES;
  return otherCount > 0
    ? t('signature.manyEntriesMissing', { names, otherCount })
    : t('signature.entriesMissing', { names });
}

/** Says why no signature can be collected, and renders nothing when one can. */
export function SignatureBlockerNote({ crew }: { crew: Crew }): ReactElement | null {
  const { t } = useTranslation();
  const blocker = getSignatureBlocker(crew);
  if (!blocker) return null;
  return (
    <AppText variant="detail" color="secondary" isCentered>
      {describeBlocker(blocker, crew, t)}
    </AppText>
  );
}
