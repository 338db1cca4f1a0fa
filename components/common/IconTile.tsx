import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon: Icon,
  tone,
  size = 40,
  isRound = false,
}: IconTileProps): ReactElement {
  const { fill, text } = useTheme().tones[tone];
  const borderRadius = isRound ? radii.full : radii.control;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: fill }]}>
      <Icon size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
