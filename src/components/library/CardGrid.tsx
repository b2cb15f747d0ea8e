import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/theme/metrics';
import { newButtonClearance } from './NewButton';
import { useGridColumns } from './useGridColumns';

interface CardGridProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'testID' | 'ListEmptyComponent' | 'ListHeaderComponent'
> {
  /** The grid goes back to its top when this changes. */
  viewKey?: string;
  renderCard: (item: Item) => ReactElement;
}

/** Only the rows near the window are mounted, so only their thumbnails are read. */
export function CardGrid<Item extends { id: string }>({
  viewKey,
  renderCard,
  ...list
}: CardGridProps<Item>) {
  const columns = useGridColumns();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + newButtonClearance(useWindowDimensions().fontScale);
  const grid = useRef<FlatList<Item>>(null);
  useLayoutEffect(() => {
    grid.current?.scrollToOffset({ offset: 0, animated: false });
  }, [viewKey]);
  return (
    <FlatList
      {...list}
      ref={grid}
      // A FlatList cannot change its number of columns.
      key={columns}
      numColumns={columns}
      initialNumToRender={5}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.rows, { paddingBottom }]}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>
          <View style={styles.fill}>{renderCard(item)}</View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1, paddingHorizontal: SPACING / 2 },
  cell: { paddingHorizontal: SPACING / 2, paddingBottom: SPACING },
  fill: { flexGrow: 1 },
});
