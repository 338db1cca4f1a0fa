import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { CloudAlertIcon, WifiOffIcon } from './icons';
import { Skeleton } from './Skeleton';
import type { LoadState } from '@/hooks/useLoadState';
import { useRefresh } from '@/hooks/useRefresh';

/** Stands in for data that has never been loaded, so that a failed load does not look empty. */
export function LoadFallback({ loadState: { status } }: { loadState: LoadState }): ReactElement {
  const { t } = useTranslation();
  const { isRefreshing, refreshLists } = useRefresh();
  if (status === 'connecting' || status === 'live') return <Skeleton />;

  return (
    <EmptyState
      icon={status === 'failed' ? CloudAlertIcon : WifiOffIcon}
      tone={status === 'failed' ? 'red' : 'grey'}
      title={t(`sync.${status}.title`)}
      message={t(`sync.${status}.message`)}
      action={<Button label={t('common.retry')} onPress={refreshLists} isLoading={isRefreshing} />}
    />
  );
}
