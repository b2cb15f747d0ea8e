import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { usePalette } from '@/theme/usePalette';
import type { Loading } from './useLoaded';

export function NotLoaded({ failed, retry }: Loading) {
  const { t } = useTranslation();
  const { accent } = usePalette();
  return failed ? (
    <EmptyState icon="alert-circle-outline" message={t('lookup.loadFailed')}>
      <Button label={t('lookup.retry')} testID="lookup-retry" onPress={retry} />
    </EmptyState>
  ) : (
    <ActivityIndicator aria-label={t('lookup.loading')} color={accent} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 32 },
});
