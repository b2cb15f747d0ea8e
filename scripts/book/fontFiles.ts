/** The book's faces. A file's name is the `fontFamily` that selects it. */
export const FONT_FILES = [
  'inter/400Regular/Inter_400Regular',
  'inter/600SemiBold/Inter_600SemiBold',
  'literata/400Regular/Literata_400Regular',
  'literata/400Regular_Italic/Literata_400Regular_Italic',
  'literata/600SemiBold/Literata_600SemiBold',
].map((face) => `node_modules/@expo-google-fonts/${face}.ttf`);
