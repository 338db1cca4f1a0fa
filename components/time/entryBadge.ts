import type { TFunction } from 'i18next';
import type { BadgeContent } from '@/components/common/Badge';
import { CheckIcon, LockIcon, PencilLineIcon } from '@/components/common/icons';
import { getQueuedBadge } from '@/components/outbox/queuedBadge';
import type { TimeEntry } from '@/domain/documents';
import type { Overlaid } from '@/domain/overlay';

export function getEntryBadge(entry: Overlaid<TimeEntry>, t: TFunction): BadgeContent {
  if (entry.isQueued) return getQueuedBadge(t);
  switch (entry.state) {
    case 'submitted':
      return { icon: CheckIcon, tone: 'green', label: t('time.states.submitted') };
    case 'corrected':
      return { icon: PencilLineIcon, tone: 'blue', label: t('time.states.corrected') };
    case 'locked':
      return {
        icon: LockIcon,
        tone: 'green',
        label: entry.signatureId ? t('time.states.signed') : t('time.states.locked'),
      };
  }
}
