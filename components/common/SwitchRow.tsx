import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { Row } from './Row';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          hitSlop={spacing.md}
          trackColor={{ true: colors.primary, false: colors.inputBorder }}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}
