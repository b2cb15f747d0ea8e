import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { persistedStoresLoaded } from '@/store/persistedStore';
import { bundledFonts } from '@/theme/fonts';

/** True once the first screen can be drawn as it will stay. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts({ ...bundledFonts, ...Ionicons.font });
  const [storesLoaded, setStoresLoaded] = useState(false);
  useEffect(() => {
    void persistedStoresLoaded().then(() => setStoresLoaded(true));
  }, []);
  return storesLoaded && (fontsLoaded || fontError !== null);
}
