import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TALLEST_DIALOG } from '@/components/common/dialogs/Dialog';
import { clamp } from '@/geometry/clamp';
import { usePalmGuardedScroll } from '@/gestures/usePalmGuard';
import { usePalette } from '@/theme/usePalette';
import type { Size } from '@/viewport/camera/camera';
import { SheetThumbnail, thumbnailHeight, type OverviewSheets } from './SheetThumbnail';

const USUAL_CELL_WIDTH = 170;
const FEWEST_COLUMNS = 3;
const SIDE_PADDING = 10;

function cellsAcross(width: number) {
  const room = width - 2 * SIDE_PADDING;
  const columns = Math.max(FEWEST_COLUMNS, Math.round(room / USUAL_CELL_WIDTH));
  return { columns, height: thumbnailHeight(room / columns) };
}

function Rows({ size, ...sheets }: OverviewSheets & { size: Size }) {
  const { count, current } = sheets;
  const { columns, height } = cellsAcross(size.width);
  const rowStarts = Array.from({ length: Math.ceil(count / columns) }, (_, row) => row * columns);
  const wholeRows = Math.max(1, Math.floor(size.height / height));
  const [openingRow] = useState(() =>
    clamp(
      Math.floor(current / columns) - Math.floor((wholeRows - 1) / 2),
      0,
      Math.max(0, rowStarts.length - wholeRows),
    ),
  );
  return (
    <FlatList
      testID="sheet-overview"
      data={rowStarts}
      keyExtractor={(first) => String(first)}
      getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
      initialScrollIndex={openingRow}
      initialNumToRender={wholeRows + 1}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      {...usePalmGuardedScroll()}
      renderItem={({ item: first }) => (
        <View style={[styles.row, { height }]}>
          {Array.from({ length: columns }, (_, column) => (
            <View key={column} style={styles.cell}>
              {first + column < count && <SheetThumbnail sheet={first + column} {...sheets} />}
            </View>
          ))}
        </View>
      )}
    />
  );
}

/** Every sheet, of which only those in or near the window are mounted and drawn. */
export function SheetGrid(sheets: OverviewSheets) {
  const palette = usePalette();
  const [size, setSize] = useState<Size>();
  const app = useWindowDimensions();
  const cell = cellsAcross((size ?? app).width);
  const height = Math.min(
    Math.ceil(sheets.count / cell.columns) * cell.height + SIDE_PADDING,
    TALLEST_DIALOG,
  );
  return (
    <View
      testID="sheet-grid"
      style={[styles.grid, { height, backgroundColor: palette.ground, borderColor: palette.line }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && <Rows key={size.width} size={size} {...sheets} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // In a short window it gives way long before the controls above it do.
  grid: { flexShrink: 1000, borderTopWidth: 1 },
  row: { flexDirection: 'row', paddingHorizontal: SIDE_PADDING },
  cell: { flex: 1 },
});
