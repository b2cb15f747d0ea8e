import type { LinkingOptions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  Shelves: undefined;
  Chapter: { chapterId: string };
  Library: undefined;
  Editor: { documentId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const deepLinks: LinkingOptions<Routes> = {
  prefixes: ['essaynotebook://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Shelves: 'learn',
      Chapter: 'learn/:chapterId',
      Library: 'write',
      Editor: 'write/:documentId',
      Settings: 'settings',
    },
  },
};
