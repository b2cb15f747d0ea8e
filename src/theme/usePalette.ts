import { useColorScheme } from 'react-native';
import { palettes, type Palette } from './palette';

export function useScheme(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}
