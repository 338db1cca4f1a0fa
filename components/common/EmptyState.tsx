import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'blue',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={88} isRound />
      <View style={styles.texts}>
        <AppText role="heading" variant="header" isCentered>
          {title}
        </AppText>
        <AppText color="secondary" isCentered>
          {message}
        </AppText>
      </View>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.md,
  },
  texts: { gap: spacing.sm, maxWidth: '100%' },
  action: { minWidth: 160 },
});
