import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import LiterataPage from './pageFont.generated.ttf';

/** Bundled faces, keyed by the `fontFamily` that selects each. */
export const bundledFonts = {
  Inter_400Regular,
  Inter_600SemiBold,
  Literata_400Regular,
  Literata_400Regular_Italic,
  Literata_600SemiBold,
  LiterataPage,
};
