import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { usePalette } from '@/theme/usePalette';

interface NotLoadedProps {
  hasFailed: boolean;
  retry: () => void;
}

export function NotLoaded({ hasFailed, retry }: NotLoadedProps) {
  const { t } = useTranslation();
  const { accent } = usePalette();
  return hasFailed ? (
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
