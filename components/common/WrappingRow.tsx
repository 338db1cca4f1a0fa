import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/metrics';

/** Leaves room for the gap beside each cell on the narrowest phone. */
const GAP_ALLOWANCE_PERCENT = 3;

/** Gives its children equal widths, and wraps them when a long or enlarged label needs more. */
export function WrappingRow({ children }: { children: ReactNode }): ReactElement {
  const minWidthPercent =
    Math.floor(100 / Children.toArray(children).length) - GAP_ALLOWANCE_PERCENT;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? (
          <View style={[styles.cell, { minWidth: `${minWidthPercent}%` }]}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
