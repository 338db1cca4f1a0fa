import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { iconSizes, radii, shadows, spacing } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/useTheme';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** When set, the tile is a radio button. */
  isSelected?: boolean;
}

export function ActionTile({
  icon: Icon,
  label,
  onPress,
  isSelected,
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Icon size={iconSizes.lg} color={isSelected ? tones.blue.text : colors.link} />
      <AppText variant="label" tone={isSelected ? 'blue' : undefined} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: {
    borderColor: colors.link,
    backgroundColor: tones.blue.fill,
    boxShadow: `0 0 0 1px ${colors.link}`,
  },
}));
