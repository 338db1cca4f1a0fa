import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/theme/metrics';

/** With more steps than this, the segments merge into one continuous bar. */
const MAX_SEPARATE_SEGMENTS = 12;

interface ProgressSegmentsProps {
  completedCount: number;
  totalCount: number;
  completedColor: string;
  remainingColor: string;
}

/** Decorative: the caller states the progress in text. */
export function ProgressSegments({
  completedCount,
  totalCount,
  completedColor,
  remainingColor,
}: ProgressSegmentsProps): ReactElement {
  if (totalCount > MAX_SEPARATE_SEGMENTS) {
    return (
      <View style={[styles.track, { backgroundColor: remainingColor }]}>
        <View style={[styles.segment, { flex: completedCount, backgroundColor: completedColor }]} />
        <View style={{ flex: totalCount - completedCount }} />
      </View>
    );
  }
  return (
    <View style={[styles.track, styles.separated]}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < completedCount ? completedColor : remainingColor },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 6, borderRadius: radii.full },
  separated: { gap: spacing.xs },
  segment: { flex: 1, borderRadius: radii.full },
});
