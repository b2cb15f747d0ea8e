import { BookText } from './BookText';
import { StyledRuns, type StyledRunsProps } from './StyledRuns';
import { HANGING_INDENT } from './textUnits';

const hanging = { paddingLeft: HANGING_INDENT, textIndent: `-${HANGING_INDENT}` };

export function HangingText({ runs }: StyledRunsProps) {
  return (
    <BookText variant="quoted" style={hanging}>
      <StyledRuns runs={runs} />
    </BookText>
  );
}
