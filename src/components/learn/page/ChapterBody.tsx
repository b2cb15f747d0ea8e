import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shelves } from '@/book/contents';
import { places } from '@/book/places';
import type { Arrangement, Block, Chapter } from '@/book/types';
import { ArrangementSwitch } from '../diagram/ArrangementSwitch';
import { ModelEssayView } from '../diagram/ModelEssayView';
import { StructureDiagram } from '../diagram/StructureDiagram';
import { BookText, faces } from './BookText';
import { FigureView } from './FigureView';
import { Place } from './Place';
import { Prose } from './Prose';
import { EssayView, ReferenceList } from './SampleViews';
import { useSurface } from './surface';
import { textLength } from './textUnits';
import { useReadingColumn } from './useReadingColumn';
import { WorkedExampleView } from './WorkedExampleView';

/** Any block that is the same under every arrangement. */
const BlockView = memo(function BlockView({ block }: { block: Exclude<Block, { type: 'model' }> }) {
  switch (block.type) {
    case 'prose':
      return <Prose markdown={block.markdown} />;
    case 'figure':
      return <FigureView figure={block.figure} />;
    case 'example':
      return <WorkedExampleView example={block.example} />;
    case 'essay':
      return <EssayView essay={block.sample} />;
    case 'references':
      return <ReferenceList list={block.sample} />;
  }
});

/** A kind's title takes as little height as it can, to leave the first screen to its diagram. */
function ChapterTitle({ chapter }: { chapter: Chapter }) {
  const { t } = useTranslation();
  const { compact, short } = useSurface();
  const shelf = shelves.find(({ id }) => id === chapter.shelfId)!;
  const brief = compact && chapter.structure;
  return (
    <View>
      <BookText variant="eyebrow" color="muted" style={brief && short && styles.hidden}>
        {t('learn.chapter', { number: chapter.order })} · {shelf.title}
      </BookText>
      <View style={chapter.structure && styles.oneLine}>
        <BookText
          variant={!brief ? 'title' : short ? 'subheading' : 'heading'}
          headingLevel={1}
          style={[faces.serifStrong, styles.shrinking]}
        >
          {chapter.title}
        </BookText>
        {!brief && (
          <BookText variant="prose" color="muted" style={[faces.serifItalic, styles.shrinking]}>
            {chapter.summary}
          </BookText>
        )}
      </View>
    </View>
  );
}

interface ChapterBodyProps {
  chapter: Chapter;
  /** The one that a kind's diagram, model and prose follow. */
  arrangement?: Arrangement;
  /** Draws only what fills the first screen. */
  openingOnly?: boolean;
}

const OPENING_BLOCKS = 8;

const ChapterText = memo(function ChapterText({
  chapter,
  arrangement,
  openingOnly,
}: ChapterBodyProps) {
  const { structure } = chapter;
  const column = useReadingColumn();
  const blocks = chapter.blocks.filter(({ only }) => !only || only === arrangement?.id);
  const shown = openingOnly ? blocks.slice(0, structure ? 0 : OPENING_BLOCKS) : blocks;
  return shown.map((block) => (
    <Place key={block.place} name={block.place} style={column}>
      {block.type === 'model' ? (
        arrangement && <ModelEssayView structure={structure!} arrangement={arrangement} />
      ) : (
        <BlockView block={block} />
      )}
    </Place>
  ));
});

export const ChapterBody = memo(function ChapterBody({
  chapter,
  arrangement,
  openingOnly,
}: ChapterBodyProps) {
  const { structure } = chapter;
  const column = useReadingColumn();
  // The diagram is under the switch, so it changes first and the text a moment later.
  const followed = useDeferredValue(arrangement);
  return (
    <View testID="chapter-body" style={styles.body}>
      {structure && arrangement ? (
        <View style={styles.kind}>
          <Place name={places.opening} style={styles.kindOpening}>
            <ChapterTitle chapter={chapter} />
            <ArrangementSwitch arrangements={structure.arrangements} shown={arrangement} />
          </Place>
          <StructureDiagram structure={structure} arrangement={arrangement} />
        </View>
      ) : (
        <Place name={places.opening} style={[styles.opening, column]}>
          <ChapterTitle chapter={chapter} />
        </Place>
      )}
      <ChapterText chapter={chapter} arrangement={followed} openingOnly={openingOnly} />
    </View>
  );
});

const styles = StyleSheet.create({
  body: { alignSelf: 'center', width: '100%', maxWidth: textLength(1120), gap: 16 },
  opening: { paddingTop: 28, paddingBottom: 8 },
  kind: { gap: 6 },
  kindOpening: { gap: 8, paddingTop: 12 },
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 16 },
  hidden: { display: 'none' },
  shrinking: { maxWidth: '100%' },
});
