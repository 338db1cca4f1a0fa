import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import type { Tone } from '@/theme/colors';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

export interface BadgeContent {
  icon: LucideIcon;
  label: string;
  tone: Tone;
}

interface BadgeProps extends BadgeContent {
  /** Replaces the tone's colours with those for the blue current-job card. */
  isOnBlue?: boolean;
}

export function Badge({ icon: Icon, label, tone, isOnBlue = false }: BadgeProps): ReactElement {
  const { colors, tones } = useTheme();
  const { fill, text } = isOnBlue
    ? { fill: colors.primaryDark, text: colors.onPrimary }
    : tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Icon size={iconSizes.xs} color={text} />
      <AppText variant="badge" style={{ color: text }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
});
