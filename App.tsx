import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { noteLanding } from '@/components/common/secondTap';
import { SecondTapCover } from '@/components/common/SecondTapCover';
import { ToastHost } from '@/components/common/ToastHost';
import { GestureRoot } from '@/gestures/GestureRoot';
import { useStartup } from '@/hooks/useStartup';
import '@/i18n';
import { AppRoutes } from '@/navigation/AppRoutes';

// Here, since other modules run only on first use. `useStartup` hides the splash.
void preventAutoHideAsync();

export default function App() {
  const ready = useStartup();
  if (!ready) return null;
  return (
    <GestureRoot style={styles.app} onPointerDown={noteLanding}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <AppRoutes />
        <ToastHost />
        <SecondTapCover />
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
