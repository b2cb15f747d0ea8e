import type { LinkingOptions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The drawer of chapters wraps one screen, which adds nothing to the address. */
export type ChapterRoutes = { Reading: undefined };

export type Routes = {
  Home: undefined;
  Shelves: undefined;
  Chapter: { chapterId: string };
  Library: undefined;
  Editor: { documentId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

const chapterPath = { path: 'learn/:chapterId', screens: { Reading: '' } };

export const deepLinks: LinkingOptions<Routes> = {
  prefixes: ['essaynotebook://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Shelves: 'learn',
      Chapter: chapterPath,
      Library: 'write',
      Editor: 'write/:documentId',
      Settings: 'settings',
    },
  },
};
