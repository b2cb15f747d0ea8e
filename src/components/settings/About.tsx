import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/common/Button';
import { Label } from '@/components/common/Label';
import { showToast } from '@/store/toast';

export function About() {
  const { t } = useTranslation();
  const address = Platform.OS === 'web' ? '/book/' : process.env.EXPO_PUBLIC_BOOK_URL;
  return (
    <>
      <Label color="quietText">{t('settings.about.promise', { name: t('common.appName') })}</Label>
      <Label color="quietText">
        {t(address ? 'settings.about.bookOnWeb' : 'settings.about.bookInApp')}
      </Label>
      {address ? (
        <Button
          icon="open-outline"
          label={t('settings.about.openBook')}
          testID="settings-book"
          onPress={() =>
            void openBrowserAsync(address).catch(() =>
              showToast(t('settings.about.openFailed', { address })),
            )
          }
        />
      ) : null}
    </>
  );
}
