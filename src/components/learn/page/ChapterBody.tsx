import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shelves } from '@/book/contents';
import { arrangementOf } from '@/book/lookups';
import { places } from '@/book/places';
import type { Block, Chapter, Structure } from '@/book/types';
import { ModelEssayView } from '../diagram/ModelEssayView';
import { StructureDiagram } from '../diagram/StructureDiagram';
import { BookText, faces } from './BookText';
import { FigureView } from './FigureView';
import { Place } from './Place';
import { Prose } from './Prose';
import { EssayView, ReferenceList } from './SampleViews';
import { textLength } from './textUnits';
import { WorkedExampleView } from './WorkedExampleView';

// The book's build lets only a chapter with a structure place a model or a diagram.
function BlockView({ block, structure }: { block: Block; structure: Structure | null }) {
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
    case 'model':
      return <ModelEssayView structure={structure!} />;
    case 'diagram': {
      const arrangement = arrangementOf(structure!, block.arrangementId);
      return <StructureDiagram structure={structure!} arrangement={arrangement} />;
    }
  }
}

interface ChapterBodyProps {
  chapter: Chapter;
  /** Draws only what fills the first screen. */
  openingOnly?: boolean;
}

const OPENING_BLOCKS = 8;

export const ChapterBody = memo(function ChapterBody({ chapter, openingOnly }: ChapterBodyProps) {
  const { t } = useTranslation();
  const { structure, blocks } = chapter;
  const shelf = shelves.find(({ id }) => id === chapter.shelfId)!;
  const shown = openingOnly ? blocks.slice(0, structure ? 0 : OPENING_BLOCKS) : blocks;
  return (
    <View testID="chapter-body" style={styles.body}>
      <View style={[styles.opening, !structure && styles.column]}>
        <BookText variant="eyebrow" color="muted">
          {t('learn.chapter', { number: chapter.order })} · {shelf.title}
        </BookText>
        <BookText variant="title" headingLevel={1}>
          {chapter.title}
        </BookText>
        <BookText variant="prose" color="muted" style={faces.serifItalic}>
          {chapter.summary}
        </BookText>
      </View>
      {structure && (
        <StructureDiagram
          besideModel
          structure={structure}
          arrangement={structure.arrangements[0]}
        />
      )}
      {shown.map(
        (block, index) =>
          !(
            block.type === 'prose' &&
            block.only &&
            block.only !== structure?.arrangements[0].id
          ) && (
            <Place
              key={index}
              name={places.block(index)}
              style={block.type !== 'diagram' && styles.column}
            >
              <BlockView block={block} structure={structure} />
            </Place>
          ),
      )}
    </View>
  );
});

/** About seventy characters of the book's prose. Diagrams run wider. */
export const readingColumn = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: textLength(640),
} as const;

const styles = StyleSheet.create({
  body: { ...readingColumn, maxWidth: textLength(820), gap: 16, paddingTop: 28 },
  column: readingColumn,
  opening: { gap: 2, paddingBottom: 8 },
});
