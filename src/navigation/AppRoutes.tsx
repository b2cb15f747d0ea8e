import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { DeletedScreen } from '@/screens/DeletedScreen';
import { EditorScreen } from '@/screens/EditorScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { ChapterScreen, GlossaryScreen, ShelvesScreen } from '@/screens/lazyBook';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { MissingPageScreen } from '@/screens/MissingPageScreen';
import { PreferencesScreen } from '@/screens/PreferencesScreen';
import { VersionsScreen } from '@/screens/VersionsScreen';
import { useSettings } from '@/store/settings';
import { usePalette, useScheme } from '@/theme/usePalette';
import { deepLinks, type Routes, type ScreenProps } from './routes';
import { ScreenBoundary } from './ScreenBoundary';

const Screens = createNativeStackNavigator<Routes>();

const remember = (lastSection: 'learn' | 'write') => ({
  focus: () => useSettings.setState({ lastSection }),
});

/** Home lies under every screen, and has no state to keep. Only a device shows it in transitions. */
function HomeWhileSeen(props: ScreenProps<'Home'>) {
  return (useIsFocused() || Platform.OS !== 'web') && <HomeScreen {...props} />;
}

export function AppRoutes() {
  const { t } = useTranslation();
  const palette = usePalette();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = {
    ...base.colors,
    primary: palette.accent,
    background: palette.ground,
    card: palette.card,
    text: palette.text,
    border: palette.line,
  };
  return (
    <NavigationContainer
      linking={deepLinks}
      theme={{ ...base, colors }}
      // Browsers sync their history to a cloud, so a tab never bears a document's title.
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Screens.Navigator
        // Without `header`, a browser loads the default one and its colour library even when hidden.
        screenOptions={{ headerShown: false, header: () => null }}
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      >
        <Screens.Screen name="Home" component={HomeWhileSeen} />
        <Screens.Screen name="Shelves" component={ShelvesScreen} listeners={remember('learn')} />
        <Screens.Screen name="Chapter" component={ChapterScreen} listeners={remember('learn')} />
        <Screens.Screen name="Glossary" component={GlossaryScreen} listeners={remember('learn')} />
        <Screens.Screen name="MissingPage" component={MissingPageScreen} />
        <Screens.Screen name="Library" component={LibraryScreen} listeners={remember('write')} />
        <Screens.Screen
          name="Editor"
          component={EditorScreen}
          listeners={remember('write')}
          // iOS swipes back from anywhere on the screen, which a stroke would set off.
          options={{ gestureEnabled: false }}
        />
        <Screens.Screen name="Deleted" component={DeletedScreen} listeners={remember('write')} />
        <Screens.Screen name="Versions" component={VersionsScreen} listeners={remember('write')} />
        <Screens.Screen name="Settings" component={PreferencesScreen} />
      </Screens.Navigator>
    </NavigationContainer>
  );
}
