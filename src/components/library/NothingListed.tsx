import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';

interface NothingListedProps {
  query: string;
  /** One folder is shown, and there are documents outside it. */
  othersHidden: boolean;
  onShowAll: () => void;
}

export function NothingListed({ query, othersHidden, onShowAll }: NothingListedProps) {
  const { t } = useTranslation();
  if (query.trim()) {
    return (
      <EmptyState icon="search-outline" message={t('library.noMatches', { query: query.trim() })}>
        {othersHidden && (
          <Button label={t('library.searchAll')} testID="library-search-all" onPress={onShowAll} />
        )}
      </EmptyState>
    );
  }
  return othersHidden ? (
    <EmptyState icon="folder-open-outline" message={t('library.emptyFolder')} />
  ) : (
    <EmptyState icon="document-text-outline" message={t('library.empty')} />
  );
}
