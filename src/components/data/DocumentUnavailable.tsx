import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import { UnreadableActions } from '@/components/recovery/UnreadableActions';
import type { StorageErrorReason } from '@/storage';

interface DocumentUnavailableProps {
  reason: StorageErrorReason;
  onBack: () => void;
  onRetry?: () => void;
}

/** The whole screen, in place of the editor. */
export function DocumentUnavailable({ reason, onBack, onRetry }: DocumentUnavailableProps) {
  const { t } = useTranslation();
  const elsewhere = reason === 'openElsewhere';
  return (
    <Page title={t('data.unavailable')} backTestID="editor-back" onBack={onBack}>
      <EmptyState
        icon={elsewhere ? 'browsers-outline' : 'document-outline'}
        message={t(`data.errors.${reason}`)}
      >
        {onRetry && (elsewhere || reason === 'unreadable') && (
          <Button
            look="primary"
            label={t('data.retry')}
            testID="unavailable-retry"
            onPress={onRetry}
          />
        )}
        <Button label={t('data.toLibrary')} testID="unavailable-back" onPress={onBack} />
        {reason === 'unreadable' && <UnreadableActions onDelete={onBack} />}
      </EmptyState>
    </Page>
  );
}
