import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { LoadFallback } from './LoadFallback';
import { SectionHeader } from './SectionHeader';
import type { LoadState } from '@/hooks/useLoadState';
import { useRefresh } from '@/hooks/useRefresh';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

interface CardListProps<Item extends object> {
  /** A string is rendered as a section header. */
  items: (Item | string)[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  loadState: LoadState;
  header?: ReactNode;
  emptyState: ReactNode;
}

/** A virtualized list with pull to refresh and its loading, error and empty states. */
export function CardList<Item extends object>({
  items,
  getKey,
  renderCard,
  loadState,
  header,
  emptyState,
}: CardListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const { isRefreshing, refreshLists } = useRefresh();
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshLists}
      tintColor={colors.secondary}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
    />
  );
  const headerElement = header ? <View style={[styles.item, styles.header]}>{header}</View> : null;

  if (items.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.emptyContent]}
      >
        {headerElement}
        {loadState.syncedAt ? emptyState : <LoadFallback loadState={loadState} />}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : getKey(item))}
      getItemType={(item) => typeof item}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {typeof item === 'string' ? <SectionHeader title={item} /> : renderCard(item)}
        </View>
      )}
      ListHeaderComponent={headerElement}
      refreshControl={refreshControl}
      // Keeping the position would hide an item that is inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  emptyContent: { flexGrow: 1 },
  item: { paddingBottom: spacing.md },
  header: { gap: spacing.md },
});
