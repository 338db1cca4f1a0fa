import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeItem, describeRefusal } from './describeItem';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { CircleAlertIcon } from '@/components/common/icons';
import { useFormatter } from '@/contexts/LocaleContext';
import type { RefusedItem } from '@/domain/outboxItems';
import { useOutboxControls } from '@/hooks/useOutbox';
import { joinDetails } from '@/locales/formatter';

function RefusalBanner({ item }: { item: RefusedItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { dismissRefusal } = useOutboxControls();
  const { title, details } = describeItem(item, t, formatter);
  // Dismissing deletes the item, so a signature is dismissed only in the Outbox, beside Send again.
  const onDismiss = item.type === 'signature' ? undefined : () => dismissRefusal(item);

  return (
    <Banner
      tone="red"
      icon={CircleAlertIcon}
      isAlert
      {...describeRefusal(item, t, formatter)}
      onDismiss={onDismiss}
    >
      {item.type !== 'answer' && (
        <AppText variant="caption" tone="red">
          {joinDetails([title, details])}
        </AppText>
      )}
    </Banner>
  );
}

/** Shows refusals beside the data they concern. */
export function RefusalBanners({ items }: { items: RefusedItem[] }): ReactElement[] {
  return items.map((item) => <RefusalBanner key={item.id} item={item} />);
}
