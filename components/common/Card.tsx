import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { Tone } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/useTheme';

interface CardProps {
  children: ReactNode;
  stripeTone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, stripeTone, style }: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.card, style]}>
      {stripeTone && (
        <View style={[styles.stripe, { backgroundColor: tones[stripeTone].accent }]} />
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
}));
