import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { Label } from '@/components/common/Label';
import type { DocumentInfo } from '@/notebook/document/details';
import type { EarlierVersion } from '@/storage';
import { copyEarlierVersion, useLibrary } from '@/store/library';
import { showToast } from '@/store/toast';
import { SPACING, WIDE_WINDOW } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { VersionList } from './VersionList';
import { VersionPreview } from './VersionPreview';

interface VersionBrowserProps {
  document: DocumentInfo;
  /** Newest first, and at least one. */
  versions: readonly EarlierVersion[];
  onCopied: (documentId: string) => void;
}

export function VersionBrowser({ document, versions, onCopied }: VersionBrowserProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  const isDamaged = useLibrary((library) => library.damagedIds.includes(document.id));
  const [chosen, setChosen] = useState(
    versions.find(({ predatesDamage }) => isDamaged && predatesDamage) ?? versions[0]!,
  );
  const [isCopying, setCopying] = useState(false);

  async function openCopy() {
    setCopying(true);
    const copyId = await copyEarlierVersion(document.id, chosen);
    setCopying(false);
    if (!copyId) return;
    showToast(t('recovery.versions.copied'));
    onCopied(copyId);
  }

  return (
    <>
      <Label variant="small" color="quietText" style={styles.summary}>
        {t('recovery.versions.summary', { name: document.title })}
      </Label>
      <View style={[styles.body, wide && styles.columns]}>
        <VersionList versions={versions} chosen={chosen} horizontal={!wide} onChoose={setChosen} />
        <VersionPreview version={chosen} />
      </View>
      <View
        style={[
          styles.foot,
          { paddingBottom: bottom + 8, backgroundColor: palette.card, borderColor: palette.line },
        ]}
      >
        <Button
          look="primary"
          icon="copy-outline"
          label={t('recovery.versions.openCopy')}
          testID="version-open-copy"
          disabled={isCopying}
          style={wide && styles.atEnd}
          onPress={() => void openCopy()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING, paddingBottom: 12 },
  body: { flex: 1 },
  columns: { flexDirection: 'row' },
  foot: { borderTopWidth: 1, paddingHorizontal: SPACING, paddingTop: 8 },
  atEnd: { alignSelf: 'flex-end' },
});
