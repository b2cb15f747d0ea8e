import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { NameLabel } from '@/components/common/NameLabel';
import { Tappable } from '@/components/common/Tappable';
import { useCardStyle } from '@/components/common/useCardStyle';
import type { DocumentInfo } from '@/notebook/document/details';
import { PAGE_LOOKS } from '@/notebook/pageColors';
import { SHEET_HEIGHT, SHEET_WIDTH } from '@/notebook/paper';
import type { TypedText } from '@/notebook/search';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { DocumentThumbnail } from './DocumentThumbnail';
import { MatchingLine } from './MatchingLine';

/** A card shows the top of the first sheet, where writing starts. */
export const PREVIEW_ASPECT = 6 / 5;

const dates = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

interface DocumentCardProps {
  document: DocumentInfo;
  /** Given during a search. */
  typed?: TypedText;
  onOpen: (documentId: string) => void;
  onActions: (documentId: string) => void;
}

export const DocumentCard = memo(function DocumentCard({
  document,
  typed,
  onOpen,
  onActions,
}: DocumentCardProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const card = useCardStyle();
  const { id, title, pageColor } = document;
  const date = dates.format(document.writtenAt);
  return (
    <>
      <Tappable
        aria-label={t('library.cardLabel', { title, date })}
        testID="document-card"
        style={[card, styles.card]}
        onPress={() => onOpen(id)}
        onLongPress={() => onActions(id)}
      >
        <View
          style={[
            styles.preview,
            { backgroundColor: PAGE_LOOKS[pageColor].page, borderColor: palette.line },
          ]}
        >
          <DocumentThumbnail document={document} testID="document-thumbnail" style={styles.sheet} />
        </View>
        <View style={styles.words}>
          <NameLabel variant="strong" numberOfLines={2} testID="document-title" name={title} />
          {typed && <MatchingLine typed={typed} />}
          <Label variant="small" color="quietText" style={styles.date}>
            {date}
          </Label>
        </View>
      </Tappable>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('library.actionsFor', { name: title })}
        testID="document-actions"
        style={styles.actions}
        onPress={() => onActions(id)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  preview: {
    aspectRatio: PREVIEW_ASPECT,
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderTopLeftRadius: RADIUS - 1,
    borderTopRightRadius: RADIUS - 1,
  },
  sheet: { position: 'absolute', width: '100%', aspectRatio: SHEET_WIDTH / SHEET_HEIGHT },
  words: { flexGrow: 1, gap: 6, padding: 12 },
  date: { marginTop: 'auto', marginRight: TOUCH_TARGET - 16 },
  actions: { position: 'absolute', right: 0, bottom: 0 },
});
