import { Text } from 'react-native';
import type { StyledRun } from '@/book/types';
import { faces } from './BookText';
import { useMarked } from './marks';

const FACES = { em: faces.serifItalic, strong: faces.serifStrong };

export interface StyledRunsProps {
  runs: StyledRun[];
}

export function StyledRuns({ runs }: StyledRunsProps) {
  const words = runs.map(({ text, style }, index) =>
    style ? (
      <Text key={index} style={FACES[style]}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
  return useMarked(words);
}
