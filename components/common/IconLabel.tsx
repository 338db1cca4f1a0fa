import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import type { ColorRole } from '@/theme/colors';
import { iconSizes } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  color?: ColorRole;
}

export function IconLabel({ icon: Icon, label, color = 'body' }: IconLabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon size={iconSizes.sm} color={colors[color]} />
      <AppText variant="detail" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
});
