import type { TFunction } from 'i18next';
import type { BadgeContent } from '@/components/common/Badge';
import { CloudUploadIcon } from '@/components/common/icons';

export function getQueuedBadge(t: TFunction): BadgeContent {
  return { icon: CloudUploadIcon, tone: 'grey', label: t('outbox.queued') };
}
