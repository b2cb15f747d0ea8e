import { useEffect } from 'react';
import { Platform } from 'react-native';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, PageUp: -1, PageDown: 1 };

/** Arrow keys and presenters' clickers. React Native reports no such keys on a device. */
export function useArrowKeys(onStep: (step: number) => void): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listen = (event: KeyboardEvent) => {
      const step = STEPS[event.key];
      if (!step || event.altKey || event.metaKey) return;
      event.preventDefault();
      onStep(step);
    };
    window.addEventListener('keydown', listen, true);
    return () => window.removeEventListener('keydown', listen, true);
  }, [onStep]);
}
