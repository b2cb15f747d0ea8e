import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import { SavingNotice } from '@/components/data/SavingNotice';
import { deviceLibrary } from '@/storage';
import { useLibrary } from '@/store/library';
import type { Routes } from './routes';

function FailedScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<Routes>>();
  const isSaved = useLibrary(({ saveFailure }) => !saveFailure);
  const goHome = () => navigation.reset({ routes: [{ name: 'Home' }] });
  return (
    <Page
      title={t('common.failed.title')}
      backTestID="failed-back"
      onBack={() => (navigation.canGoBack() ? navigation.goBack() : goHome())}
    >
      <SavingNotice />
      <EmptyState
        icon="alert-circle-outline"
        message={t(isSaved ? 'common.failed.saved' : 'common.failed.unsaved')}
      >
        <Button
          look="primary"
          label={t('data.retry')}
          testID="failed-retry"
          onPress={() => resetErrorBoundary()}
        />
        <Button label={t('common.failed.toHome')} testID="failed-home" onPress={goHome} />
      </EmptyState>
    </Page>
  );
}

/** Keeps a render error to its screen. An editor that fails is unmounted, which stores its edits. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={FailedScreen} onError={() => void deviceLibrary.saveAll()}>
      {children}
    </ErrorBoundary>
  );
}
