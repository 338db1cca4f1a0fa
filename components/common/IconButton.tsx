import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';
import type { ColorRole, Tone } from '@/theme/colors';
import { iconSizes, radii } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  /** Fills the button, and takes precedence over `color`. */
  tone?: Tone;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'secondary',
  tone,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        tone && { backgroundColor: tones[tone].fill },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={iconSizes.md} color={tone ? tones[tone].text : colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  disabled: { opacity: 0.3 },
});
