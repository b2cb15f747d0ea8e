import { useTranslation } from 'react-i18next';
import { loadGlossary } from '@/book/glossary';
import { Page } from '@/components/common/Page';
import { GlossaryList } from '@/components/learn/lookup/GlossaryList';
import { NotLoaded } from '@/components/learn/lookup/NotLoaded';
import { useLoaded } from '@/hooks/useLoaded';
import type { ScreenProps } from '@/navigation/routes';
import { prepareVisit } from '@/store/reading';

export function GlossaryScreen({ navigation }: ScreenProps<'Glossary'>) {
  const { t } = useTranslation();
  const { value: glossary, ...loading } = useLoaded(loadGlossary);
  return (
    <Page
      title={t('lookup.glossary')}
      backTestID="glossary-back"
      onBack={() => navigation.popTo('Shelves')}
    >
      {glossary ? (
        <GlossaryList
          glossary={glossary}
          onGoTo={(destination) => navigation.navigate('Chapter', prepareVisit({ destination }))}
        />
      ) : (
        <NotLoaded {...loading} />
      )}
    </Page>
  );
}
