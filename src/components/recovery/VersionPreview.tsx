import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Image, StyleSheet, View } from 'react-native';
import { drawSheet } from '@/canvas/thumbnail';
import { Label } from '@/components/common/Label';
import { Notice } from '@/components/common/Notice';
import { useLoaded } from '@/hooks/useLoaded';
import type { Draft } from '@/notebook/document/draft';
import { PAGE_LOOKS } from '@/notebook/pageColors';
import type { PageStyle } from '@/notebook/paintPage';
import { SHEET_HEIGHT, SHEET_WIDTH, sheetAt } from '@/notebook/paper';
import { timeSlices } from '@/platform/scheduling/timeSlices';
import type { EarlierVersion } from '@/storage';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

/** Sharp enough to read on a tablet. */
const DENSITY = 2;

interface SheetPictureProps {
  draft: Draft;
  page: PageStyle;
  sheet: number;
}

function SheetPicture({ draft, page, sheet }: SheetPictureProps) {
  const { t } = useTranslation();
  const { line } = usePalette();
  const draw = useCallback(() => drawSheet(draft, page, sheet, DENSITY), [draft, page, sheet]);
  const { value: png, isStale } = useLoaded(draw);
  const caption = t('recovery.versions.sheet', { number: sheet + 1, count: draft.sheetCount });
  const words = draft.blocks.filter(({ y }) => sheetAt(y) === sheet).map(({ text }) => text);
  return (
    <View style={styles.entry}>
      <View
        accessible
        role="img"
        tabIndex={0}
        aria-label={[caption, ...words].join('. ')}
        testID="version-sheet"
        style={[
          styles.sheet,
          { backgroundColor: PAGE_LOOKS[page.pageColor].page, borderColor: line },
        ]}
      >
        {png && !isStale ? (
          <Image aria-hidden source={{ uri: `data:image/png;base64,${png}` }} style={styles.fill} />
        ) : null}
      </View>
      <Label aria-hidden variant="small" color="quietText" style={styles.caption}>
        {caption}
      </Label>
    </View>
  );
}

interface VersionPreviewProps {
  version: EarlierVersion;
}

/** Its place stays as the version changes, so that one sheet can be compared across versions. */
export function VersionPreview({ version }: VersionPreviewProps) {
  const { t } = useTranslation();
  const read = useCallback(
    async (signal: AbortSignal) => ({
      ...(await version.read(timeSlices(signal))),
      page: version.details,
    }),
    [version],
  );
  const { value: content, hasFailed } = useLoaded(read);
  return (
    <View style={styles.fill}>
      {(hasFailed || content?.isWhole === false) && (
        <Notice testID="version-partial" message={t('recovery.versions.partial')} />
      )}
      {content && (
        <FlatList
          testID="version-preview"
          data={Array.from({ length: content.draft.sheetCount }, (_, sheet) => sheet)}
          keyExtractor={String}
          initialNumToRender={2}
          maxToRenderPerBatch={1}
          windowSize={3}
          renderItem={({ item }) => (
            <SheetPicture draft={content.draft} page={content.page} sheet={item} />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  entry: { width: '100%', maxWidth: 820, alignSelf: 'center', paddingHorizontal: SPACING },
  sheet: { aspectRatio: SHEET_WIDTH / SHEET_HEIGHT, borderWidth: 1 },
  caption: { textAlign: 'center', paddingTop: 4, paddingBottom: SPACING },
});
