import { useTranslation } from 'react-i18next';
import { Page } from '@/components/common/Page';
import { WrongAddress } from '@/components/learn/WrongAddress';
import type { ScreenProps } from '@/navigation/routes';

/** A host with one 404 page for the whole site answers a wrong address under /book/ with the app. */
export function MissingPageScreen({ navigation }: ScreenProps<'MissingPage'>) {
  const { t } = useTranslation();
  return (
    <Page title={t('lookup.notFound')} backTestID="missing-back" onBack={navigation.goBack}>
      <WrongAddress
        message={t('lookup.noSuchPage')}
        onToShelves={() => navigation.replace('Shelves')}
      />
    </Page>
  );
}
