import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeItem } from './describeItem';
import { getQueuedBadge } from './queuedBadge';
import { Badge } from '@/components/common/Badge';
import { CloudUploadIcon } from '@/components/common/icons';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useFormatter } from '@/contexts/LocaleContext';
import type { OutboxItem } from '@/domain/outboxItems';
import { iconSizes } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

interface QueuedItemRowProps {
  item: OutboxItem;
  isSending: boolean;
}

export function QueuedItemRow({ item, isSending }: QueuedItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, title, details } = describeItem(item, t, useFormatter());
  return (
    <Row
      leading={<IconTile icon={icon} tone="blue" />}
      title={title}
      subtitle={details}
      trailing={
        isSending ? (
          <Badge {...getQueuedBadge(t)} label={t('outbox.sending')} />
        ) : (
          <CloudUploadIcon size={iconSizes.md} color={colors.secondary} />
        )
      }
    />
  );
}
