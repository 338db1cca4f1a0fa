import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { ColorRole } from '@/theme/colors';
import { CONTROL_HEIGHT, iconSizes, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const VARIANT_COLORS = {
  primary: { fill: 'primary', label: 'onPrimary' },
  secondary: { fill: 'muted', label: 'text' },
  danger: { fill: 'danger', label: 'onPrimary' },
  link: { fill: null, label: 'link' },
  primaryOnBlue: { fill: 'onPrimary', label: 'primaryDark' },
  secondaryOnBlue: { fill: 'primaryDark', label: 'onPrimary' },
} satisfies Record<string, { fill: ColorRole | null; label: ColorRole }>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Ignores presses without changing the appearance. See `useCooldown`. */
  isCoolingDown?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  isCoolingDown = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, label: labelColor } = VARIANT_COLORS[isDisabled ? 'secondary' : variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading || isCoolingDown}
      aria-busy={isLoading}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {Icon && !isLoading && <Icon size={iconSizes.md} color={colors[labelColor]} />}
      <AppText variant="row" color={labelColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.55 },
});
