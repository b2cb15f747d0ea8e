import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { Dialog } from '@/components/common/dialogs/Dialog';
import type { Exporting } from '@/hooks/usePdfExport';
import { CLEAN_FORMAT } from '@/notebook/cleanCopy/format';
import { cleanParagraphs } from '@/notebook/cleanCopy/paragraphs';
import type { Draft } from '@/notebook/document/draft';
import { PAGE_LOOKS } from '@/notebook/pageColors';
import { PAGE_FONT } from '@/notebook/text/pageFont';
import { cleanCopyExporters } from '@/pdf/exporter';
import { FAINT_SHADOW } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { StruckWords } from './StruckWords';

const PREVIEW_LINES = 5;
/** More than those lines can hold. */
const PREVIEW_CHARACTERS = 800;
const INDENT = '\u2003'.repeat(CLEAN_FORMAT.indent / CLEAN_FORMAT.fontSize);

interface CleanCopyDialogProps {
  /** A snapshot. */
  draft: Draft;
  exporting: Exporting;
  onClose: () => void;
}

export function CleanCopyDialog({ draft, exporting, onClose }: CleanCopyDialogProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const paragraphs = useMemo(() => cleanParagraphs(draft.blocks), [draft]);
  const busy = useStore(exporting.job, ({ percent }) => percent !== null);
  const [chosen, setChosen] = useState<() => void>();
  const title = t('editor.actions.clean-copy');

  if (paragraphs.length === 0) {
    const hasLabels = draft.blocks.some((block) => block.planLabel !== undefined);
    return (
      <Dialog title={title} onClose={onClose}>
        <Label testID="clean-empty">
          {t(`exporting.cleanCopy.${hasLabels ? 'onlyLabels' : 'noText'}`)}
        </Label>
      </Dialog>
    );
  }
  const opening = paragraphs.slice(0, PREVIEW_LINES).map((paragraph) => INDENT + paragraph);
  return (
    <Dialog title={title} onClose={onClose} makeWayFor={chosen}>
      <Label variant="small" color="quietText">
        {t('exporting.cleanCopy.about')}
      </Label>
      <View testID="clean-preview" style={[styles.paper, { borderColor: palette.line }]}>
        <Text aria-hidden style={[styles.typed, styles.pageNumber]}>
          1
        </Text>
        <Text numberOfLines={PREVIEW_LINES} style={styles.typed}>
          {opening.join('\n').slice(0, PREVIEW_CHARACTERS)}
        </Text>
      </View>
      <StruckWords draft={draft} />
      {Object.values(cleanCopyExporters).map((exporter) => {
        const { format } = exporter;
        const controlFor = (action: 'save' | 'share') => ({
          label: t(`exporting.cleanCopy.${action}`, { file: t(`exporting.formats.${format}`) }),
          disabled: busy,
          onPress: () =>
            setChosen(() => () => {
              onClose();
              exporting[action](exporter);
            }),
        });
        return (
          <View key={format} style={styles.choice}>
            <Button
              {...controlFor('save')}
              testID={`clean-${format}`}
              icon="download-outline"
              look={format === 'pdf' ? 'primary' : 'plain'}
              style={styles.save}
            />
            <IconButton
              {...controlFor('share')}
              testID={`clean-share-${format}`}
              icon="share-outline"
              outlined
            />
          </View>
        );
      })}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  paper: {
    paddingHorizontal: 28,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: 4,
    backgroundColor: PAGE_LOOKS.white.page,
    boxShadow: FAINT_SHADOW,
  },
  typed: {
    fontFamily: PAGE_FONT,
    fontSize: CLEAN_FORMAT.fontSize,
    lineHeight: CLEAN_FORMAT.fontSize * CLEAN_FORMAT.lineSpacing,
    color: PAGE_LOOKS.white.ink.default,
  },
  pageNumber: { textAlign: 'right' },
  choice: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  save: { flex: 1 },
});
