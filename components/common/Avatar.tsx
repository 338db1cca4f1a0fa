import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import type { Tone } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const AVATAR_TONES: Tone[] = ['blue', 'violet', 'amber', 'green'];

interface AvatarProps {
  name: string;
  /** Defaults to a tone derived from `name`. */
  tone?: Tone;
  isLarge?: boolean;
}

function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

function getNameTone(name: string): Tone {
  const checksum = name.length + name.charCodeAt(0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'blue';
}

export function Avatar({
  name,
  tone = getNameTone(name),
  isLarge = false,
}: AvatarProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large, { backgroundColor }]}>
      <AppText variant={isLarge ? 'header' : 'label'} tone={tone} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 56, height: 56 },
});
