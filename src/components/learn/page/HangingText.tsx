import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sliceRuns, textOf } from '@/book/runs';
import { BookText } from './BookText';
import { StyledRuns, type StyledRunsProps } from './StyledRuns';
import { HANGING_INDENT } from './textUnits';

/** A device has no text indent, so an unseen copy finds where the first line ends. */
export function HangingText({ runs }: StyledRunsProps) {
  const [firstLineEnd, setFirstLineEnd] = useState(Infinity);
  const rest = sliceRuns(runs, firstLineEnd, Infinity);
  return (
    <View accessible aria-label={textOf(runs)}>
      <BookText
        aria-hidden
        variant="quoted"
        testID="hanging-measure"
        onTextLayout={({ nativeEvent: { lines } }) =>
          setFirstLineEnd(lines[0]?.text.length ?? Infinity)
        }
        style={styles.unseen}
      >
        <StyledRuns runs={runs} />
      </BookText>
      <BookText variant="quoted">
        <StyledRuns runs={sliceRuns(runs, 0, firstLineEnd)} />
      </BookText>
      {rest.length > 0 && (
        <BookText variant="quoted" style={styles.indented}>
          <StyledRuns runs={rest} />
        </BookText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', left: 0, right: 0, opacity: 0 },
  indented: { marginLeft: HANGING_INDENT },
});
