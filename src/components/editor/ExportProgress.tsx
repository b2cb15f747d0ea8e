import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Tappable } from '@/components/common/Tappable';
import type { ExportJob } from '@/hooks/usePdfExport';
import { withSpaceHint } from '@/store/trashSize';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface ExportProgressProps {
  job: ExportJob;
}

/** A strip that follows an export while the writer goes on writing. */
export function ExportProgress({ job }: ExportProgressProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { format, percent, failure, dismiss } = useStore(job);
  const file = t(`exporting.formats.${format}`);

  if (failure) {
    const close = (
      <IconButton icon="close" label={t('common.close')} testID="export-close" onPress={dismiss} />
    );
    return (
      <Notice
        testID="export-failure"
        message={
          failure === 'outOfSpace'
            ? withSpaceHint(t('exporting.outOfSpace', { file }))
            : t('exporting.failed', { file })
        }
        action={close}
      />
    );
  }
  if (percent === null) return null;
  return (
    <View style={[styles.strip, { backgroundColor: palette.card, borderColor: palette.line }]}>
      <Label variant="small" style={styles.words}>
        {t('exporting.creating', { file })}
      </Label>
      <ProgressBar
        label={t('exporting.creating', { file })}
        percent={percent}
        testID="export-progress"
      />
      <Tappable
        aria-label={t('common.cancel')}
        testID="export-cancel"
        onPress={dismiss}
        style={styles.cancel}
      >
        <Label variant="strong" color="accentText">
          {t('common.cancel')}
        </Label>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingLeft: SPACING,
    borderBottomWidth: 1,
  },
  words: { flexShrink: 1 },
  cancel: { justifyContent: 'center', paddingLeft: 4, paddingRight: SPACING },
});
