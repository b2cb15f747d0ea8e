import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { shareMenu } from '@/platform/sharing/shareMenu';
import { watchWriting } from '@/store/backup/watchWriting';
import { persistedStoresLoaded } from '@/store/persistedStore';
import { followSyncSetting } from '@/store/sync';
import { bundledFonts } from '@/theme/fonts';
// Modules run on first use, so every persisted store is named here, to be read before any screen.
import '@/store/backup/history';
import '@/store/dateCorrections';
import '@/store/reading';
import '@/store/settings';
import '@/store/tips';
import '@/store/tools';

/** True once the first screen can be drawn as it will stay. The splash shows until then. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts({ ...bundledFonts, ...Ionicons.font });
  const [storesLoaded, setStoresLoaded] = useState(false);
  useEffect(() => {
    void persistedStoresLoaded().then(() => setStoresLoaded(true));
    void shareMenu.removeCopies();
  }, []);
  useEffect(() => followSyncSetting(), []);
  useEffect(() => watchWriting(), []);
  const ready = storesLoaded && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready;
}
