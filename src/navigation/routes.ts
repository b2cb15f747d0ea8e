import type { LinkingOptions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  Shelves: undefined;
  Chapter: { chapterId: string; arrangementId?: string };
  Glossary: undefined;
  MissingPage: undefined;
  Library: undefined;
  Editor: { documentId: string };
  Deleted: undefined;
  Versions: { documentId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

// A chapter's layers add nothing to its path, so a static host has a page for each address.
const chapterLink = {
  path: 'learn/:chapterId/:arrangementId?',
  screens: { Page: {}, Enlargement: {} },
};

export const deepLinks: LinkingOptions<Routes> = {
  prefixes: ['essaynotebook://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Shelves: 'learn',
      Glossary: 'learn/glossary',
      Chapter: chapterLink,
      MissingPage: 'book/*',
      Library: 'write',
      Editor: 'write/:documentId',
      Deleted: 'write/deleted',
      Versions: 'write/:documentId/versions',
      Settings: 'settings',
    },
  },
};
