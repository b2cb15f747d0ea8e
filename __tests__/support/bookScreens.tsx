import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import '@/i18n';
import { ChapterScreen } from '@/screens/ChapterScreen';
import { ShelvesScreen } from '@/screens/ShelvesScreen';

const Stack = createNativeStackNavigator();

/** Shows the book's screens at a route, and gives their navigation. */
export function openAt(route) {
  const navigation = createNavigationContainerRef();
  render(
    <GestureHandlerRootView>
      <NavigationContainer ref={navigation} initialState={{ routes: [route] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Shelves" component={ShelvesScreen} />
          <Stack.Screen name="Chapter" component={ChapterScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  return navigation;
}
