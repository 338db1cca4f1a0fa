import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { spacing } from '@/theme/metrics';

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="badge" color="secondary" style={styles.header}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, textTransform: 'uppercase', letterSpacing: 0.6 },
});
