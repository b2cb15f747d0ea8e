import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Label } from '@/components/common/Label';
import { useCardStyle } from '@/components/common/useCardStyle';
import { DocumentThumbnail } from '@/components/library/DocumentThumbnail';
import { PAGE_LOOKS } from '@/notebook/pageColors';
import { SHEET_HEIGHT, SHEET_WIDTH } from '@/notebook/paper';
import type { DeletedDocument } from '@/storage';
import { useLibrary } from '@/store/library';
import { restoreDeleted } from '@/store/trash';
import { SPACING } from '@/theme/metrics';

interface DeletedRowProps {
  document: DeletedDocument;
  onDeleteForGood: () => void;
}

export function DeletedRow({ document, onDeleteForGood }: DeletedRowProps) {
  const { t } = useTranslation();
  const card = useCardStyle();
  const { title: name, folderId, pageColor, daysLeft } = document;
  const folder = useLibrary((library) => library.folders.find(({ id }) => id === folderId));
  const page = { backgroundColor: PAGE_LOOKS[pageColor].page, borderColor: card.borderColor };
  return (
    <View testID="deleted-item" style={[card, styles.row]}>
      <View style={[styles.sheet, page]}>
        <DocumentThumbnail document={document} style={styles.picture} />
      </View>
      <View style={styles.words}>
        <Label variant="strong" testID="deleted-title">
          {name}
        </Label>
        <Label variant="small" color="quietText">
          {folder?.name ?? t('library.unfiled')} ·{' '}
          {t('recovery.deleted.daysLeft', { count: daysLeft })}
        </Label>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('recovery.deleted.restore')}
          aria-label={t('recovery.deleted.restoreNamed', { name })}
          testID="deleted-restore"
          onPress={() => void restoreDeleted(document)}
        />
        <Button
          look="destructive"
          label={t('recovery.deleted.forGood')}
          aria-label={t('recovery.deleted.forGoodNamed', { name })}
          testID="deleted-for-good"
          onPress={onDeleteForGood}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
    padding: 12,
    marginTop: SPACING,
  },
  sheet: {
    width: 56,
    aspectRatio: SHEET_WIDTH / SHEET_HEIGHT,
    borderWidth: 1,
    borderRadius: 4,
    overflow: 'hidden',
  },
  picture: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
