import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { CloudAlertIcon, CloudUploadIcon, WifiOffIcon } from '@/components/common/icons';
import { useFormatter } from '@/contexts/LocaleContext';
import type { LoadState } from '@/hooks/useLoadState';
import { useNow } from '@/hooks/useNow';
import { useOutboxState } from '@/hooks/useOutbox';
import { useRefresh } from '@/hooks/useRefresh';

interface SyncBannerProps {
  loadState: LoadState;
  onOpenOutbox: () => void;
}

function ConnectionBanner({
  loadState: { status, syncedAt },
  onOpenOutbox,
}: SyncBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { refreshLists } = useRefresh();
  const { queuedItems, isStalled } = useOutboxState();
  const queuedMessage =
    queuedItems.length > 0 ? t('sync.queuedCount', { count: queuedItems.length }) : undefined;

  if (status === 'unreachable') {
    const title = syncedAt
      ? t('sync.offlineSince', { time: formatter.formatTimestamp(syncedAt, now) })
      : t('sync.offline');
    return (
      <Banner
        tone="grey"
        icon={WifiOffIcon}
        title={title}
        message={queuedMessage}
        onPress={onOpenOutbox}
      />
    );
  }
  if (status === 'failed' && syncedAt) {
    const title = t('sync.outdatedSince', { time: formatter.formatTimestamp(syncedAt, now) });
    return (
      <Banner
        tone="amber"
        icon={CloudAlertIcon}
        title={title}
        actionLabel={t('common.retry')}
        onPress={refreshLists}
      />
    );
  }
  // A first attempt takes only a moment, and a banner for it would shift the list under the thumb.
  const isRetrying = !isStalled && (queuedItems[0]?.attempts ?? 0) > 0;
  if (!isRetrying) return null;
  return (
    <Banner
      tone="grey"
      icon={CloudUploadIcon}
      title={t('sync.retrying')}
      message={queuedMessage}
      onPress={onOpenOutbox}
    />
  );
}

/** Tells how old the shown data is, and what has not reached the dispatcher. */
export function SyncBanner({ loadState, onOpenOutbox }: SyncBannerProps): ReactElement {
  const { t } = useTranslation();
  const { queuedItems, refusedItems, isStalled } = useOutboxState();
  return (
    <>
      <ConnectionBanner loadState={loadState} onOpenOutbox={onOpenOutbox} />
      {isStalled && (
        <Banner
          tone="amber"
          icon={CloudAlertIcon}
          isAlert
          title={t('sync.stalledCount', { count: queuedItems.length })}
          message={t('sync.stalledMessage')}
          onPress={onOpenOutbox}
        />
      )}
      {refusedItems.length > 0 && (
        <Banner
          tone="red"
          icon={CloudAlertIcon}
          title={t('sync.refusedCount', { count: refusedItems.length })}
          onPress={onOpenOutbox}
        />
      )}
    </>
  );
}
