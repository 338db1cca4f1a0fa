import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorRole, Tone } from '@/theme/colors';
import { type TextVariant, typography } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

/** Headlines stop growing at this size, as they do in the system's own non-linear scaling. */
const MAX_SCALED_FONT_SIZE = 40;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Takes precedence over `color`. */
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typography[variant].fontSize}
      style={[
        typography[variant],
        { color: tone ? tones[tone].text : colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
