import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { SearchPill } from '@/components/common/fields/SearchPill';
import { useTypedTexts } from '@/hooks/useTypedTexts';
import { filterDocuments, type FolderScope } from '@/notebook/listing';
import { useSettings } from '@/store/settings';
import { SPACING } from '@/theme/metrics';
import { CardGrid } from './CardGrid';
import { DocumentActions } from './DocumentActions';
import { DocumentCard } from './DocumentCard';
import { FolderActions } from './folders/FolderActions';
import { FolderStrip } from './folders/FolderStrip';
import { LoadingCards } from './LoadingCards';
import { QueryContext } from './MatchingLine';
import { NewButton } from './NewButton';
import { NewDocumentDialog } from './NewDocumentDialog';
import { NothingListed } from './NothingListed';
import { OnlyCopyLine } from './OnlyCopyLine';
import { SortButton } from './SortButton';
import { useFolders } from './folders/useFolderChoices';
import { useSortedDocuments } from './useSortedDocuments';

interface LibraryBrowserProps {
  loading: boolean;
  onOpen: (documentId: string) => void;
  onShowVersions: (documentId: string) => void;
  onBackUp: () => void;
}

export function LibraryBrowser({ loading, onOpen, onShowVersions, onBackUp }: LibraryBrowserProps) {
  const { t } = useTranslation();
  const documents = useSortedDocuments();
  const folders = useFolders();
  const sortBy = useSettings((settings) => settings.sortBy);
  const [chosenScope, setScope] = useState<FolderScope>();
  const [query, setQuery] = useState('');
  const [creating, setCreating] = useState(false);
  /** The id of the document or folder whose actions are open. */
  const [actingOn, setActingOn] = useState<string>();

  // When the open folder is deleted, the view follows its documents to Unfiled.
  const scope = chosenScope && (folders.find(({ id }) => id === chosenScope)?.id ?? null);
  const searching = query.trim() !== '';
  const texts = useTypedTexts(searching);
  const listed = useMemo(
    () => filterDocuments(documents, scope, query, texts),
    [documents, scope, query, texts],
  );
  const document = documents.find(({ id }) => id === actingOn);
  const folder = folders.find(({ id }) => id === actingOn);
  const closeActions = () => setActingOn(undefined);

  // A dialog makes way only for a keyboard that comes up after it, so the search's is put away.
  const openActions = useCallback((id: string) => {
    Keyboard.dismiss();
    setActingOn(id);
  }, []);

  function startCreating() {
    Keyboard.dismiss();
    setCreating(true);
  }

  function openCreated(documentId: string) {
    setCreating(false);
    // Otherwise a search would hide the new document on the way back.
    setQuery('');
    onOpen(documentId);
  }

  return (
    <>
      <View style={styles.tools}>
        <SearchPill
          label={t('library.search')}
          testID="library-search"
          query={query}
          onChange={setQuery}
        />
        <SortButton />
      </View>
      <FolderStrip folders={folders} scope={scope} onChoose={setScope} onActions={openActions} />
      {loading ? (
        <LoadingCards />
      ) : (
        <QueryContext value={query}>
          <CardGrid
            viewKey={`${scope} ${sortBy} ${query}`}
            testID="library-grid"
            data={listed}
            renderCard={(item) => (
              <DocumentCard
                document={item}
                typed={texts?.get(item.id)}
                onOpen={onOpen}
                onActions={openActions}
              />
            )}
            ListHeaderComponent={<OnlyCopyLine onPress={onBackUp} />}
            ListEmptyComponent={
              searching && !texts ? (
                <ActivityIndicator aria-label={t('library.searching')} style={styles.searching} />
              ) : (
                <NothingListed
                  query={query}
                  othersHidden={
                    scope !== undefined && documents.some(({ folderId }) => folderId !== scope)
                  }
                  onShowAll={() => setScope(undefined)}
                />
              )
            }
          />
          <NewButton onPress={startCreating} />
        </QueryContext>
      )}
      {creating && (
        <NewDocumentDialog
          folderId={scope ?? null}
          onCreated={openCreated}
          onClose={() => setCreating(false)}
        />
      )}
      {document && (
        <DocumentActions
          document={document}
          onShowVersions={onShowVersions}
          onClose={closeActions}
        />
      )}
      {folder && <FolderActions folder={folder} onClose={closeActions} />}
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACING,
    paddingTop: 4,
  },
  searching: { margin: 2 * SPACING },
});
