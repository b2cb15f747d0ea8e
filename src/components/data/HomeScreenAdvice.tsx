import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/dialogs/Dialog';
import { backUp, homeScreen, restoreBackup } from '@/store/backup';
import { useLibrary } from '@/store/library';
import { useSettings } from '@/store/settings';
import { AdviceLine } from './AdviceLine';
import { HomeScreenSteps } from './HomeScreenSteps';

/** In an iPad's browser, leads to the Home Screen; once there, to the writing left in the browser. */
export function HomeScreenAdvice() {
  const { t } = useTranslation();
  const dismissed = useSettings((settings) => settings.homeScreenAdviceDismissed);
  const hasWriting = useLibrary(({ documents }) => documents.length > 0);
  const [stepsShown, setStepsShown] = useState(false);
  const place = homeScreen();
  if (dismissed || place === 'notNeeded' || (place === 'added' && hasWriting)) return null;
  return (
    <>
      <AdviceLine
        prominent
        testID="home-screen-advice"
        message={t(`data.homeScreen.${place}.message`)}
        actionLabel={t(`data.homeScreen.${place}.action`)}
        onPress={() => (place === 'added' ? void restoreBackup() : setStepsShown(true))}
        onDismiss={() => useSettings.setState({ homeScreenAdviceDismissed: true })}
      />
      {stepsShown && (
        <Dialog title={t('data.homeScreen.title')} onClose={() => setStepsShown(false)}>
          <HomeScreenSteps />
          {hasWriting && (
            <Button
              look="primary"
              icon="archive-outline"
              label={t('data.backUp')}
              testID="home-screen-backup"
              onPress={() => void backUp()}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
