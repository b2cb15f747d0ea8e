import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page } from '@/components/common/Page';
import { RevealingScrollView } from '@/components/common/dialogs/RevealingScrollView';
import { EraseEverything } from '@/components/data/EraseEverything';
import { SavingNotice } from '@/components/data/SavingNotice';
import { YourData } from '@/components/data/YourData';
import { PaperPicker } from '@/components/library/PaperPicker';
import { About } from '@/components/settings/About';
import { CloudSync } from '@/components/settings/CloudSync';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { TipJar } from '@/components/settings/TipJar';
import type { ScreenProps } from '@/navigation/routes';
import { useSettings } from '@/store/settings';
import { SPACING } from '@/theme/metrics';

export function PreferencesScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const defaultPaper = useSettings((settings) => settings.defaultPaper);
  const scroller = useRef<ScrollView>(null);
  return (
    // A deep link has Home beneath it, so there is always somewhere to go back to.
    <Page title={t('common.settings')} backTestID="settings-back" onBack={navigation.goBack}>
      <SavingNotice />
      <RevealingScrollView
        ref={scroller}
        contentContainerStyle={[styles.column, { paddingBottom: bottom + SPACING }]}
      >
        <SettingsGroup title={t('settings.yourData')}>
          <YourData />
        </SettingsGroup>
        <SettingsGroup title={t('settings.sync.heading')}>
          <CloudSync />
        </SettingsGroup>
        <SettingsGroup title={t('settings.newDocuments')}>
          <PaperPicker
            label={t('settings.defaultPaper')}
            testID="settings-paper"
            value={defaultPaper}
            onChange={(paper) => useSettings.setState({ defaultPaper: paper })}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.tips.heading')}>
          <TipJar />
        </SettingsGroup>
        <SettingsGroup title={t('settings.about.heading')}>
          <About />
        </SettingsGroup>
        <SettingsGroup title={t('settings.startOver')}>
          <EraseEverything onStart={() => scroller.current?.scrollTo({ y: 0, animated: false })} />
        </SettingsGroup>
      </RevealingScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 680,
    gap: SPACING,
    paddingHorizontal: SPACING,
    paddingTop: 8,
  },
});
