import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import { DataJobNotice } from '@/components/data/DataJobNotice';
import { SavingNotice } from '@/components/data/SavingNotice';
import { EditorPreload } from '@/components/editor/EditorPreload';
import { LibraryBrowser } from '@/components/library/LibraryBrowser';
import { NewFolderButton } from '@/components/library/folders/NewFolderButton';
import { DeletedButton } from '@/components/recovery/DeletedButton';
import type { ScreenProps } from '@/navigation/routes';
import { loadLibrary, useLibrary } from '@/store/library';
import { dropOpeningAhead, openAhead } from '@/store/opening';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const { t } = useTranslation();
  const status = useLibrary((library) => library.status);
  useEffect(() => {
    void loadLibrary();
  }, []);
  const open = useCallback(
    async (documentId: string) => {
      if (!(await openAhead(documentId))) return;
      if (navigation.isFocused()) navigation.navigate('Editor', { documentId });
      else dropOpeningAhead();
    },
    [navigation],
  );
  // An editor that failed to render never took its document over.
  useEffect(() => navigation.addListener('focus', dropOpeningAhead), [navigation]);
  useEffect(() => dropOpeningAhead, []);
  return (
    <Page
      title={t('common.write')}
      backTestID="library-back"
      onBack={() => navigation.popTo('Home')}
      actions={
        status === 'ready' && (
          <>
            <NewFolderButton />
            <DeletedButton onPress={() => navigation.navigate('Deleted')} />
          </>
        )
      }
    >
      <SavingNotice />
      <DataJobNotice />
      {status === 'failed' ? (
        <EmptyState icon="alert-circle-outline" message={t('library.loadFailed')}>
          <Button
            label={t('library.retry')}
            testID="library-retry"
            onPress={() => void loadLibrary()}
          />
        </EmptyState>
      ) : (
        <LibraryBrowser
          loading={status === 'loading'}
          onOpen={open}
          onShowVersions={(documentId) => navigation.navigate('Versions', { documentId })}
          onBackUp={() => navigation.navigate('Settings')}
        />
      )}
      {status === 'ready' && <EditorPreload />}
    </Page>
  );
}
