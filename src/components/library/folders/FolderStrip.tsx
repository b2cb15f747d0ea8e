import { useEffect, useRef, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { RevealingScrollView, useReveal } from '@/components/common/dialogs/RevealingScrollView';
import type { Folder } from '@/notebook/document/details';
import type { FolderScope } from '@/notebook/listing';
import { SPACING } from '@/theme/metrics';

/** Scrolls into view when it is chosen, and when a new name moves it. */
function ScopeChip(chip: ComponentProps<typeof Chip>) {
  const reveal = useReveal();
  const frame = useRef<View>(null);
  const { chosen, label } = chip;
  useEffect(() => {
    if (chosen) reveal(frame.current);
  }, [chosen, label, reveal]);
  return (
    <View ref={frame} collapsable={false}>
      <Chip {...chip} />
    </View>
  );
}

interface FolderStripProps {
  folders: readonly Folder[];
  scope: FolderScope;
  onChoose: (scope: FolderScope) => void;
  onActions: (folderId: string) => void;
}

export function FolderStrip({ folders, scope, onChoose, onActions }: FolderStripProps) {
  const { t } = useTranslation();
  const chosen = folders.find(({ id }) => id === scope);
  const choice = (own: FolderScope) => ({ chosen: own === scope, onPress: () => onChoose(own) });
  return (
    <View style={styles.strip}>
      <RevealingScrollView
        horizontal
        role="radiogroup"
        aria-label={t('library.folders')}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <ScopeChip label={t('library.all')} testID="folder-all" {...choice(undefined)} />
        <ScopeChip label={t('library.unfiled')} testID="folder-unfiled" {...choice(null)} />
        {folders.map((folder) => (
          <ScopeChip
            key={folder.id}
            icon="folder-outline"
            label={folder.name}
            testID="folder-chip"
            onLongPress={() => onActions(folder.id)}
            {...choice(folder.id)}
          />
        ))}
      </RevealingScrollView>
      {/* There before a folder is chosen, or it would cover the chip that was just tapped. */}
      {folders.length > 0 && (
        <IconButton
          outlined
          icon="ellipsis-horizontal"
          label={
            chosen ? t('library.actionsFor', { name: chosen.name }) : t('library.folderActions')
          }
          disabled={!chosen}
          testID="folder-actions"
          style={styles.actions}
          onPress={() => chosen && onActions(chosen.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingTop: 8 },
  chips: { gap: 8, paddingHorizontal: SPACING },
  actions: { marginLeft: 8, marginRight: SPACING },
});
