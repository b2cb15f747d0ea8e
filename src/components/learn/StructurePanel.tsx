import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { findChapter, kindChapters } from '@/book/contents';
import { findArrangement } from '@/book/lookups';
import type { Bookmark } from '@/book/places';
import type { Chapter, Structure } from '@/book/types';
import { Chip } from '@/components/common/Chip';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { useCardStyle } from '@/components/common/useCardStyle';
import { SPACING } from '@/theme/metrics';
import { StructureDiagram } from './diagram/StructureDiagram';
import { SurfaceContext, useBookColors } from './page/surface';
import { textLength } from './page/textUnits';
import { Thumbnail } from './Thumbnail';
import { usePlaces } from './reader/usePlaces';

interface KindChooserProps {
  chosenId: string | null;
  onChoose: (chapterId: string) => void;
}

function KindChooser({ chosenId, onChoose }: KindChooserProps) {
  const { t } = useTranslation();
  const card = useCardStyle();
  const chosenCard = { borderColor: useBookColors().claim };
  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={styles.contents}>
      <Label variant="section" color="quietText">
        {t('learn.essayKind')}
      </Label>
      <View role="radiogroup" aria-label={t('learn.essayKind')} style={styles.kinds}>
        {kindChapters.map((chapter) => (
          <Tappable
            key={chapter.id}
            role="radio"
            aria-label={chapter.title}
            aria-checked={chapter.id === chosenId}
            testID={`panel-kind-${chapter.id}`}
            onPress={() => onChoose(chapter.id)}
            style={[card, styles.kind, chapter.id === chosenId && chosenCard]}
          >
            <Thumbnail chapter={chapter} style={styles.thumbnail} />
            <Label variant="small" style={styles.kindName}>
              {chapter.title}
            </Label>
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}

/** By kind, until the app closes: on a phone the panel must be shut to write each paragraph. */
const leftOff = new Map<string, { shownId: string; bookmark?: Bookmark }>();

interface KindDiagramsProps {
  chapter: Chapter;
  structure: Structure;
  onChangeKind: () => void;
}

function KindDiagrams({ chapter, structure, onChangeKind }: KindDiagramsProps) {
  const { t } = useTranslation();
  const { arrangements } = structure;
  const [opening] = useState(() => leftOff.get(chapter.id));
  const [shownId, setShownId] = useState(opening?.shownId ?? arrangements[0].id);
  const {
    scrollProps,
    scroll: { contentRef },
    markPlace,
    linkToPlace,
  } = usePlaces(opening?.bookmark, (bookmark) => leftOff.set(chapter.id, { shownId, bookmark }));
  const show = (id: string) => {
    setShownId(id);
    leftOff.set(chapter.id, { shownId: id });
  };
  const surface = useMemo(() => ({ markPlace, linkToPlace }), [markPlace, linkToPlace]);
  return (
    <ScrollView nestedScrollEnabled {...scrollProps}>
      <View ref={contentRef} collapsable={false} style={styles.contents}>
        <View style={styles.chosenKind}>
          <Label variant="strong">{chapter.title}</Label>
          <Chip label={t('learn.changeKind')} testID="panel-change-kind" onPress={onChangeKind} />
        </View>
        <ChoiceChips
          label={t('learn.arrangement')}
          testID="panel-arrangement"
          choices={arrangements.map(({ id }) => id)}
          nameOf={(id) => findArrangement(chapter, id)!.name}
          value={shownId}
          onChange={show}
        />
        <SurfaceContext value={surface}>
          <StructureDiagram
            structure={structure}
            arrangement={findArrangement(chapter, shownId)!}
          />
        </SurfaceContext>
      </View>
    </ScrollView>
  );
}

interface StructurePanelProps {
  /** A chapter's id. Anything but one of the nine kinds shows the chooser. */
  kindId: string | null;
  onChooseKind: (chapterId: string) => void;
}

/** Any kind's diagrams, to read beside a draft. It fills its parent. */
export function StructurePanel({ kindId, onChooseKind }: StructurePanelProps) {
  const [choosing, setChoosing] = useState(false);
  const backgroundColor = useBookColors().paper;
  const chapter = findChapter(kindId);
  const choose = (chapterId: string) => {
    setChoosing(false);
    onChooseKind(chapterId);
  };
  return (
    <View testID="structure-panel" style={[styles.panel, { backgroundColor }]}>
      {chapter?.structure && !choosing ? (
        <KindDiagrams
          key={chapter.id}
          chapter={chapter}
          structure={chapter.structure}
          onChangeKind={() => setChoosing(true)}
        />
      ) : (
        <KindChooser chosenId={kindId} onChoose={choose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  contents: { padding: SPACING, gap: 8 },
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  kind: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textLength(110),
    alignItems: 'center',
    gap: 6,
    padding: 10,
  },
  thumbnail: { width: 80, height: 72 },
  kindName: { textAlign: 'center' },
  chosenKind: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
