import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';

/** Ionicons has none of these, so they are drawn to match its outlines. */
const DRAWINGS = {
  pen: 'M4 20l1.2-4.6L16.4 4.2a2.2 2.2 0 0 1 3.2 0l.2.2a2.2 2.2 0 0 1 0 3.2L8.6 18.8zM14.6 6l3.4 3.4',
  marker:
    'M8 11l8.2-7.4 4.4 4.4-7.4 8.2zM8 11l-1.4 4.2 2.4 2.4 4.2-1.4M6.6 15.2L3.5 18.4h4.6l.9-.8M3.5 21.5h10',
  eraser:
    'M8.5 20l-4.4-4.4a1.6 1.6 0 0 1 0-2.2l9.2-9.2a1.6 1.6 0 0 1 2.2 0l4.8 4.8a1.6 1.6 0 0 1 0 2.2L11.5 20M8.5 20H20M8.2 9.3l7 7',
  lasso:
    'M6.2 14.6C4.2 13.5 3 11.9 3 10c0-3.3 4-6 9-6s9 2.7 9 6-4 6-9 6c-.9 0-1.8-.1-2.6-.3M7.6 13.5a1.9 1.9 0 1 0 0 3.8 1.9 1.9 0 0 0 0-3.8M7.6 17.3c0 2-1.2 3.2-3.1 3.7',
  space: 'M4 3.5h16M4 20.5h16M12 7v10M9 9.7L12 7l3 2.7M9 14.3l3 2.7 3-2.7',
  ruler: 'M2.8 16.2L16.2 2.8l5 5L7.8 21.2zM6.4 12.6l2 2M9.6 9.4l2.8 2.8M12.8 6.2l2 2',
  keyboard:
    'M4.5 6h15a2 2 0 0 1 2 2v8.5a2 2 0 0 1-2 2h-15a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2M6 9.5h.5M9.8 9.5h.5M13.7 9.5h.5M17.5 9.5h.5M6 12.3h.5M9.8 12.3h.5M13.7 12.3h.5M17.5 12.3h.5M8 15.3h8',
  finger:
    'M10 14V7.5a1.5 1.5 0 0 1 3 0V12l4.4.9a2 2 0 0 1 1.6 2.2l-.6 4.2a2 2 0 0 1-2 1.7h-4.6a2 2 0 0 1-1.5-.7l-3.9-4.5a1.4 1.4 0 0 1 2-2l1.6 1.3M3 7c1.5-4.5 3.2-4.5 4-3s2.3-1.5 4.5-1',
};

interface ToolIconProps {
  name: keyof typeof DRAWINGS;
  active: boolean;
  /** The color that a pen or marker is filled with. */
  ink?: string;
}

export function ToolIcon({ name, active, ink }: ToolIconProps) {
  const palette = usePalette();
  return (
    <Svg width={24} height={24} viewBox="0 0 24 24">
      <Path
        d={DRAWINGS[name]}
        fill="none"
        stroke={active ? palette.accentText : palette.text}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {ink && <Circle cx={20} cy={20} r={3.5} fill={ink} stroke={palette.strongLine} />}
    </Svg>
  );
}
