import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import type { Folder } from '@/notebook/document/details';
import type { FolderScope } from '@/notebook/listing';
import { SPACING } from '@/theme/metrics';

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
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('library.folders')}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip label={t('library.all')} testID="folder-all" {...choice(undefined)} />
        <Chip label={t('library.unfiled')} testID="folder-unfiled" {...choice(null)} />
        {folders.map((folder) => (
          <Chip
            key={folder.id}
            icon="folder-outline"
            label={folder.name}
            testID="folder-chip"
            style={styles.folder}
            onLongPress={() => onActions(folder.id)}
            {...choice(folder.id)}
          />
        ))}
      </ScrollView>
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
  folder: { maxWidth: 200 },
  actions: { marginLeft: 8, marginRight: SPACING },
});
