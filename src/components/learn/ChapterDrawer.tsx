import { createDrawerNavigator, getDrawerStatusFromState } from '@react-navigation/drawer';
import { NavigationContainer, NavigationIndependentTree, useTheme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { ChapterList, type ChapterListProps } from './ChapterList';

const SideSheet = createDrawerNavigator<{ Reading: undefined }>();

interface ChapterDrawerProps extends Omit<ChapterListProps, 'onClose'> {
  children: (showList: () => void) => ReactNode;
}

/** The list of chapters, in a navigation tree of its own so that it never alters the address. */
export function ChapterDrawer({ onOpen, onGoTo, children, ...position }: ChapterDrawerProps) {
  const theme = useTheme();
  const { scrim } = usePalette();
  return (
    <NavigationIndependentTree>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <SideSheet.Navigator
          screenOptions={{
            headerShown: false,
            drawerType: 'front',
            drawerPosition: 'right',
            drawerStyle: styles.sideSheet,
            overlayColor: scrim,
            swipeEdgeWidth: 0,
          }}
          drawerContent={({ state, navigation }) =>
            // A closed drawer's entries would still be in the keyboard's way.
            getDrawerStatusFromState(state) === 'open' && (
              <ChapterList
                {...position}
                onClose={navigation.closeDrawer}
                onOpen={(chapterId) => {
                  navigation.closeDrawer();
                  onOpen(chapterId);
                }}
                onGoTo={(place) => {
                  navigation.closeDrawer();
                  onGoTo(place);
                }}
              />
            )
          }
        >
          <SideSheet.Screen name="Reading">
            {({ navigation }) => children(() => navigation.openDrawer())}
          </SideSheet.Screen>
        </SideSheet.Navigator>
      </NavigationContainer>
    </NavigationIndependentTree>
  );
}

const styles = StyleSheet.create({
  sideSheet: { width: 300 },
});
