import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { REPEAT_ARROW } from '@/book/drawingMeasures';
import type { Job, StructureRow } from '@/book/types';
import { BookText } from '../page/BookText';
import { useBookColors } from '../page/surface';

const GUTTER = 56;
const LINE = 6;
const MIDDLE = 23;

/** Numbers sit in discs of a fixed size, and every one is also given in text that grows. */
const numeral = { allowFontScaling: false, 'aria-hidden': true } as const;

/** One paragraph's stretch of the line that runs through the whole essay. */
export function Spine({ job }: { job: Job }) {
  return <View style={[styles.line, { backgroundColor: useBookColors()[job] }]} />;
}

export function SpineEnd({ job }: { job: Job }) {
  return <View style={[styles.buffer, { backgroundColor: useBookColors()[job] }]} />;
}

interface StopProps extends ViewProps {
  sign?: ReactNode;
}

/** Content beside the spine, with its sign on the line. */
export function Stop({ sign, children, style, ...view }: StopProps) {
  return (
    <View {...view} style={[styles.stop, style]}>
      <View aria-hidden style={styles.signPost}>
        {sign}
      </View>
      {children}
    </View>
  );
}

export function ParagraphSign({ row }: { row: StructureRow }) {
  const colors = useBookColors();
  return (
    <View aria-hidden style={[styles.clearing, { backgroundColor: colors.paper }]}>
      {row.repeats && (
        <Svg viewBox="-14.5 -14.5 29 29" width={46} height={46} style={styles.orbit}>
          <Path d={REPEAT_ARROW} fill="none" stroke={colors[row.job]} strokeWidth={1.2} />
        </Svg>
      )}
      <View
        style={[styles.disc, row.repeats && styles.orbited, { backgroundColor: colors[row.job] }]}
      >
        <BookText {...numeral} variant="subheading" color="paper" style={styles.paragraphNumeral}>
          {row.paragraphIndex}
        </BookText>
      </View>
    </View>
  );
}

export const MoveSign = memo(function MoveSign({ job, number }: { job: Job; number: number }) {
  const colors = useBookColors();
  return (
    <View style={[styles.ring, { borderColor: colors[job], backgroundColor: colors.paper }]}>
      <BookText {...numeral} variant="tag" color={job} style={styles.moveNumeral}>
        {number}
      </BookText>
    </View>
  );
});

/** A siding that leaves the line and comes to a dead end. */
export const MistakeSign = memo(function MistakeSign() {
  const colors = useBookColors();
  return (
    <Svg width={64} height={44} style={styles.siding}>
      <Path
        d="M5 2Q8 30 36 30"
        fill="none"
        stroke={colors.fault}
        strokeWidth={3}
        strokeDasharray={[5, 4]}
      />
      <Path
        d="M45 24l12 12M57 24l-12 12"
        stroke={colors.fault}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
});

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  line: { position: 'absolute', left: MIDDLE - LINE / 2, top: 20, bottom: 0, width: LINE },
  buffer: { marginLeft: MIDDLE - 13, width: 26, height: LINE, borderRadius: LINE / 2 },
  stop: { paddingLeft: GUTTER },
  signPost: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    top: 0,
    width: 2 * MIDDLE,
    alignItems: 'center',
  },
  clearing: { ...centred, width: 46, height: 46, borderRadius: 23 },
  orbit: { position: 'absolute', left: 0, top: 0 },
  disc: { ...centred, width: 38, height: 38, borderRadius: 19 },
  orbited: { width: 30, height: 30 },
  paragraphNumeral: { fontSize: 19, lineHeight: 24 },
  ring: { ...centred, width: 24, height: 24, borderRadius: 12, borderWidth: 2.5 },
  moveNumeral: { fontSize: 12, lineHeight: 16 },
  siding: { position: 'absolute', left: MIDDLE, top: -10 },
});
