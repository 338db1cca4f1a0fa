import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStackNavigation } from './routes';
import { TabHeader } from '@/components/common/TabHeader';
import { SyncBanner } from '@/components/outbox/SyncBanner';
import type { LoadState } from '@/hooks/useLoadState';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

interface TabScreenProps {
  title: string;
  action?: ReactNode;
  /** The state of the data shown. Omit it for a screen without a sync banner. */
  loadState?: LoadState;
  children: ReactNode;
}

export function TabScreen({ title, action, loadState, children }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <TabHeader title={title} action={action} />
        {loadState && (
          <SyncBanner loadState={loadState} onOpenOutbox={() => navigation.navigate('Outbox')} />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
