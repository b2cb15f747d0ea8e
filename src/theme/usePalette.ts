import { Appearance } from 'react-native';
import { create } from 'zustand';
import { palettes, type Palette } from './palette';

// In a browser, `useColorScheme` subscribes again on every render of every component that calls it.
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ colorScheme }));

export function useScheme(): 'light' | 'dark' {
  return useAppearance(({ colorScheme }) => (colorScheme === 'dark' ? 'dark' : 'light'));
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}
