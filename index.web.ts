import { registerRootComponent } from 'expo';
import { keepAboveKeyboard } from '@/components/viewport/keepAboveKeyboard';
import { watchLeavingAndReturning } from '@/platform/windows/pageLeft';
import App from './App';

registerRootComponent(App);
watchLeavingAndReturning();
keepAboveKeyboard(window.visualViewport!);

// Only the built app has a worker, and browsers offer workers only over HTTPS or on localhost.
if (!__DEV__ && 'serviceWorker' in navigator) {
  addEventListener('load', () => void navigator.serviceWorker.register('/sw.js'));
}
