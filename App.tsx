import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { noteLanding } from '@/components/common/secondTap';
import { SecondTapCover } from '@/components/common/SecondTapCover';
import { ToastHost } from '@/components/common/ToastHost';
import { useStartup } from '@/hooks/useStartup';
import '@/i18n';
import { AppRoutes } from '@/navigation/AppRoutes';

// Here, since other modules run only on first use. `useStartup` hides the splash.
void preventAutoHideAsync();

export default function App() {
  const ready = useStartup();
  if (!ready) return null;
  return (
    <GestureHandlerRootView style={styles.app} onPointerDown={noteLanding}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <AppRoutes />
        <ToastHost />
        <SecondTapCover />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
