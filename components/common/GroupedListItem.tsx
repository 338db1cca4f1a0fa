import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

interface GroupedListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a `RowGroup`-like card, for rows that a virtualized list renders one by one. */
export function GroupedListItem({ isFirst, isLast, children }: GroupedListItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.md,
  },
}));
