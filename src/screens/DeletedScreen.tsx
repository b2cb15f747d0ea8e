import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/dialogs/ConfirmDialog';
import { EmptyState } from '@/components/common/EmptyState';
import { Label } from '@/components/common/Label';
import { Page } from '@/components/common/Page';
import { SavingNotice } from '@/components/data/SavingNotice';
import { DeletedRow } from '@/components/recovery/DeletedRow';
import { useTrash } from '@/hooks/useTrash';
import { sizeInWords } from '@/i18n/sizeInWords';
import type { ScreenProps } from '@/navigation/routes';
import { KEPT_DAYS, type DeletedDocument } from '@/storage';
import { loadLibrary, useLibrary } from '@/store/library';
import { deleteAllForGood } from '@/store/trash';
import { useTrashSize } from '@/store/trashSize';
import { SPACING } from '@/theme/metrics';

/** It holds its ids, so that a deletion that arrives meanwhile is not taken along. */
interface Question {
  ids: string[];
  title: string;
  message: string;
}

export function DeletedScreen({ navigation }: ScreenProps<'Deleted'>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const status = useLibrary((library) => library.status);
  const isEmpty = useLibrary((library) => library.deletedIds.length === 0);
  const documents = useTrash() ?? [];
  const size = sizeInWords(useTrashSize().bytes);
  const [question, setQuestion] = useState<Question>();
  useEffect(() => {
    void loadLibrary();
  }, []);

  const askAbout = ({ id, title: name }: DeletedDocument) =>
    setQuestion({
      ids: [id],
      title: t('recovery.deleted.forGoodQuestion', { name }),
      message: t('recovery.deleted.forGoodWarning'),
    });
  const askAboutAll = () =>
    setQuestion({
      ids: documents.map(({ id }) => id),
      title: t('recovery.deleted.allQuestion', { count: documents.length }),
      message: t('recovery.deleted.allWarning'),
    });

  return (
    <Page
      title={t('recovery.deleted.title')}
      backTestID="deleted-back"
      onBack={() => navigation.popTo('Library')}
    >
      <SavingNotice />
      {status === 'failed' && (
        <EmptyState icon="alert-circle-outline" message={t('library.loadFailed')} />
      )}
      {status === 'ready' && isEmpty && (
        <EmptyState
          icon="trash-outline"
          message={t('recovery.deleted.none', { days: KEPT_DAYS })}
        />
      )}
      {!isEmpty && documents.length > 0 && (
        <FlatList
          data={documents}
          contentContainerStyle={[styles.list, { paddingBottom: bottom + SPACING }]}
          ListHeaderComponent={
            <View style={styles.head}>
              <Label
                variant="small"
                color="quietText"
                testID="deleted-summary"
                style={styles.summary}
              >
                {t('recovery.deleted.summary', { days: KEPT_DAYS, size })}
              </Label>
              <Button
                look="destructive"
                label={t('recovery.deleted.all')}
                testID="deleted-all"
                onPress={askAboutAll}
              />
            </View>
          }
          renderItem={({ item }) => (
            <DeletedRow document={item} onDeleteForGood={() => askAbout(item)} />
          )}
        />
      )}
      {question && (
        <ConfirmDialog
          title={question.title}
          message={question.message}
          confirmLabel={t('recovery.deleted.forGood')}
          onClose={() => setQuestion(undefined)}
          onConfirm={() => {
            setQuestion(undefined);
            void deleteAllForGood(question.ids);
          }}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: 760, alignSelf: 'center', padding: SPACING, paddingTop: 4 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  summary: { flexGrow: 1, flexBasis: 160 },
});
