import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeItem } from './describeItem';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconLabel } from '@/components/common/IconLabel';
import { WrappingRow } from '@/components/common/WrappingRow';
import { useFormatter } from '@/contexts/LocaleContext';
import type { OutboxItem } from '@/domain/outboxItems';
import { joinDetails } from '@/locales/formatter';
import type { Tone } from '@/theme/colors';

interface OutboxItemCardProps {
  item: OutboxItem;
  tone: Tone;
  title: string;
  message: string;
  /** The card's buttons. */
  children: ReactNode;
}

/** An item that needs the worker's decision: one that was not sent or not accepted. */
export function OutboxItemCard({
  item,
  tone,
  title,
  message,
  children,
}: OutboxItemCardProps): ReactElement {
  const { t } = useTranslation();
  const description = describeItem(item, t, useFormatter());
  return (
    <Card stripeTone={tone}>
      <View>
        <AppText variant="row">{title}</AppText>
        <AppText variant="detail" color="body">
          {message}
        </AppText>
      </View>
      <IconLabel
        icon={description.icon}
        label={joinDetails([description.title, description.details])}
        color="secondary"
      />
      <WrappingRow>{children}</WrappingRow>
    </Card>
  );
}
