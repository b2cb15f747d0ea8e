import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import { VersionBrowser } from '@/components/recovery/VersionBrowser';
import { useLoaded } from '@/hooks/useLoaded';
import type { ScreenProps } from '@/navigation/routes';
import { loadEarlierVersions, useLibrary } from '@/store/library';

export function VersionsScreen({ route, navigation }: ScreenProps<'Versions'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const document = useLibrary((library) => library.documents.find(({ id }) => id === documentId));
  const load = useCallback(
    (signal: AbortSignal) => loadEarlierVersions(documentId, signal),
    [documentId],
  );
  const { value: versions, isStale } = useLoaded(load);
  // The writer may have left while a long document was being copied.
  const open = (copyId: string) =>
    navigation.isFocused() && navigation.replace('Editor', { documentId: copyId });

  function content() {
    if (isStale)
      return <ActivityIndicator aria-label={t('recovery.versions.loading')} style={styles.fill} />;
    if (!versions)
      return <EmptyState icon="alert-circle-outline" message={t('data.errors.unreadable')} />;
    if (!document) return <EmptyState icon="document-outline" message={t('data.errors.missing')} />;
    if (versions.length === 0)
      return <EmptyState icon="time-outline" message={t('recovery.versions.none')} />;
    return <VersionBrowser document={document} versions={versions} onCopied={open} />;
  }

  return (
    <Page
      title={t('recovery.versions.title')}
      backTestID="versions-back"
      onBack={() => navigation.popTo('Library')}
    >
      {content()}
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
