import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Job, Move } from '@/book/types';
import { BookText, runIn } from '../page/BookText';
import { textLength } from '../page/textUnits';
import { MoveSign, Stop } from './spine';
import { TermTag } from './TermTag';

interface MoveStopProps {
  move: Move;
  number: number;
  job: Job;
  sampleOpening?: boolean;
}

/** One move on the spine: what it does, and words to begin it with. */
export function MoveStop({ move, number, job, sampleOpening }: MoveStopProps) {
  const { t } = useTranslation();
  const { name, term, detail, starter } = move;
  return (
    <Stop
      role="listitem"
      testID="row-move"
      sign={<MoveSign job={job} number={number} />}
      style={styles.move}
    >
      <View style={styles.names}>
        <BookText variant="strong" color={job} style={styles.name}>
          {name}
        </BookText>
        {term && (
          <TermTag job={job} solid={term === 'thesis statement'} testID="move-term">
            {t(`learn.moveTerms.${term}`)}
          </TermTag>
        )}
      </View>
      <View style={styles.words}>
        <BookText>{detail}</BookText>
        <BookText variant="starter" color="muted">
          <BookText variant="eyebrow" color="muted" style={runIn}>
            {t(sampleOpening ? 'learn.sampleOpening' : 'learn.starter')}
            {'\u2002'}
          </BookText>
          <BookText variant="starter" testID="row-starter">
            {starter.replaceAll(' …', '\u00a0…')}
          </BookText>
        </BookText>
      </View>
    </Stop>
  );
}

const styles = StyleSheet.create({
  move: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 12 },
  names: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textLength(190),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  name: { maxWidth: '100%' },
  words: { flexGrow: 100, flexShrink: 1, flexBasis: textLength(330) },
});
