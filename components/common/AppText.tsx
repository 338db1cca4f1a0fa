import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorRole, Tone } from '@/theme/colors';
import { MAX_SCALED_FONT_SIZE, type TextVariant, typography } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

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
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typography[variant].fontSize}
      style={[
        typography[variant],
        { color: tone ? tones[tone].text : colors[color], flexShrink: 1, maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
