import {
  Children,
  cloneElement,
  createContext,
  isValidElement,
  useContext,
  type ReactNode,
} from 'react';
import { StyleSheet, Text } from 'react-native';
import { MARK_COLORS } from '@/book/figureColors';
import { markWords, type MarkedRun } from '@/book/search/words';

/** The stems of the words that a search found in this part of the page. */
export const MarkedStemsContext = createContext<string[] | undefined>(undefined);

export function MarkedRuns({ runs }: { runs: MarkedRun[] }) {
  return runs.map(({ text, stem }, index) =>
    stem ? (
      <Text key={index} testID="search-mark" style={styles.mark}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

function withMarks(words: ReactNode, stems: string[]): ReactNode {
  return Children.map(words, (child) => {
    if (typeof child === 'string') return <MarkedRuns runs={markWords(child, stems)} />;
    if (!isValidElement<{ children?: ReactNode }>(child) || !child.props.children) return child;
    return cloneElement(child, undefined, withMarks(child.props.children, stems));
  });
}

/** A text's children, with the found words marked at any depth. */
export function useMarked(words: ReactNode): ReactNode {
  const stems = useContext(MarkedStemsContext);
  return stems ? withMarks(words, stems) : words;
}

const styles = StyleSheet.create({
  mark: { ...MARK_COLORS, borderRadius: 3 },
});
