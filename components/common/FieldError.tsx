import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconLabel } from './IconLabel';
import { CircleAlertIcon } from './icons';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" accessible>
      <IconLabel icon={CircleAlertIcon} label={message} color="error" />
    </View>
  );
}
