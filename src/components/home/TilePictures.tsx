import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { figureColors } from '@/book/figureColors';
import { useScheme } from '@/theme/usePalette';

const FRAME = { width: '100%', height: '100%', viewBox: '0 0 240 200' };

const PARAGRAPHS = [
  { job: 'claim', x: 62, y: 22, width: 128, height: 28 },
  { job: 'support', x: 62, y: 57, width: 128, height: 36 },
  { job: 'turn', x: 86, y: 100, width: 118, height: 36 },
  { job: 'close', x: 62, y: 143, width: 128, height: 36 },
] as const;

export function LearnPicture() {
  const colors = figureColors[useScheme()];
  return (
    <Svg {...FRAME}>
      <Path d="M42 36V161" stroke={colors.muted} strokeWidth={1.5} />
      {PARAGRAPHS.map(({ job, x, y, width, height }) => (
        <G key={job} stroke={colors[job]} strokeWidth={1.5} strokeLinecap="round">
          <Path d={`M42 ${y + height / 2}H${x}`} />
          <Circle cx={42} cy={y + height / 2} r={5} fill={colors[job]} />
          <Rect {...{ x, y, width, height }} rx={6} fill={colors[`${job}-tint`]} />
          <Path
            d={`M${x + 18} ${y + 10}H${x + width - 10}m0 8H${x + 10}${height > 30 ? 'm0 8h58' : ''}`}
            strokeWidth={2}
            opacity={0.55}
          />
        </G>
      ))}
    </Svg>
  );
}

const RULES = [52, 74, 96, 118, 140, 162].map((y) => `M58 ${y}H182`).join('');
/** “hello”, “a little”, “tale”, in a joined hand. */
const HANDWRITING =
  'M70 51c5-6 9-17 6-17s-4 10-5 17c2-5 4-8 7-8s-1 8 4 8c4 0 8-7 5-8s-4 8 2 8c5 0 9-17 6-17s-4 17 2 17c5 0 9-17 6-17s-4 17 1 17c2 0 3-2 4-4m4-4c-5 0-6 8-1 8s6-8 1-8c1 2 4 3 7 1' +
  'M78 66c-5-2-9 7-3 7 3 0 4-7 4-7s-1 8 4 7M95 73c5-4 9-17 6-17s-4 17 1 17c3 0 4-5 5-8-1 4-1 8 2 8s5-8 6-14c-1 7-2 14 2 14s5-8 6-14c-1 7-2 14 2 14 5 0 9-17 6-17s-4 17 2 17c4 0 8-7 5-8s-4 9 5 7M108 61v.3M111 63h16' +
  'M70 95c3-2 5-8 6-14-1 7-2 14 2 14 2 0 3-2 4-4m7-3c-5-2-9 7-3 7 3 0 4-7 4-7s-1 7 3 7c5 0 9-17 6-17s-4 17 2 17c4 0 8-7 5-8s-4 9 5 7M72 85h8';

export function WritePicture() {
  const { turn } = figureColors.dark;
  return (
    <Svg {...FRAME}>
      <Rect x={58} y={20} width={124} height={160} rx={5} fill="#000" stroke="#4b5563" />
      <Path d={RULES} stroke="#343b47" />
      <G fill="none" strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round">
        <Path d={HANDWRITING} stroke="#fff" />
        <Path
          d="M112 54c-30 1-30 25 5 26 40 1 44-26 8-28-6 0-12 0-17 1M138 84c4 16-4 30-19 38m3-8-4 8 9 1"
          stroke={turn}
        />
      </G>
      <G transform="rotate(40 132 150)">
        <Path d="M132 150l-5-15h10z" fill="#cbd5e1" />
        <Rect x={127} y={45} width={10} height={90} rx={2} fill="#3b82f6" />
      </G>
    </Svg>
  );
}
