import Ionicons from '@expo/vector-icons/Ionicons';
import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
