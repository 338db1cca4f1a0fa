import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';

export function useRefresh(): { isRefreshing: boolean; refreshLists: () => void } {
  const { t } = useTranslation();
  const { connectivity } = useServices();
  const { lists } = useSession();
  const showToast = useShowToast();

  const { isPending, mutate } = useMutation({
    mutationFn: async () => connectivity.isOnline() && (await lists.refreshLists()),
    onSuccess(hasRefreshed) {
      if (!hasRefreshed) showToast({ kind: 'error', text: t('sync.refreshFailed') });
    },
  });
  return { isRefreshing: isPending, refreshLists: () => mutate() };
}
