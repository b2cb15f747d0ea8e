import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { shelves } from '@/book/contents';
import { headingsOf } from '@/book/headings';
import { places } from '@/book/places';
import type { Chapter } from '@/book/types';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { usePalette } from '@/theme/usePalette';

/** Shows that there are chapters above the open one, and leaves the rest to its sections. */
const HEADROOM = 110;

export interface ChapterListProps {
  openId: string;
  /** The place of the heading that is being read. */
  section?: string;
  onOpen: (chapterId: string) => void;
  onGoTo: (place: string) => void;
  onClose: () => void;
}

type SectionsProps = Pick<ChapterListProps, 'section' | 'onGoTo'> & { chapter: Chapter };

function Sections({ chapter, section, onGoTo }: SectionsProps) {
  const palette = usePalette();
  return headingsOf(chapter).map(({ heading, place }) => {
    const current = place === section;
    return (
      <Tappable
        key={place}
        aria-current={current}
        accessibilityState={{ selected: current }}
        testID="chapter-section"
        onPress={() => onGoTo(place)}
        style={[styles.section, { borderColor: current ? palette.accent : palette.line }]}
      >
        <Label
          variant="small"
          color={current ? 'accentText' : 'text'}
          style={current && styles.current}
        >
          {heading}
        </Label>
      </Tappable>
    );
  });
}

export function ChapterList({ openId, section, onOpen, onGoTo, onClose }: ChapterListProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const scroller = useRef<ScrollView>(null);
  return (
    <SafeAreaView edges={['top', 'right', 'bottom']} testID="chapter-list" style={styles.sheet}>
      <View style={styles.heading}>
        <Label variant="title" role="heading">
          {t('learn.chapters')}
        </Label>
        <IconButton
          icon="close"
          label={t('common.close')}
          testID="chapter-list-close"
          onPress={onClose}
        />
      </View>
      <ScrollView ref={scroller} contentContainerStyle={styles.entries}>
        {shelves.flatMap((shelf) => [
          <Label key={shelf.title} variant="section" color="quietText" style={styles.shelf}>
            {shelf.title}
          </Label>,
          ...shelf.chapters.map((chapter) => {
            const { id, order, title } = chapter;
            const open = id === openId;
            return (
              <Fragment key={id}>
                <Tappable
                  aria-current={open}
                  testID={`chapter-list-${id}`}
                  onPress={() => (open ? onGoTo(places.opening) : onOpen(id))}
                  onLayout={({ nativeEvent: { layout } }) => {
                    if (open)
                      scroller.current?.scrollTo({
                        y: Math.max(0, layout.y - HEADROOM),
                        animated: false,
                      });
                  }}
                  style={[styles.entry, open && { backgroundColor: palette.accentTint }]}
                >
                  <Label variant={open ? 'strong' : 'body'} color={open ? 'accentText' : 'text'}>
                    {t('learn.numberedTitle', { number: order, title })}
                  </Label>
                </Tappable>
                {open && <Sections chapter={chapter} section={section} onGoTo={onGoTo} />}
              </Fragment>
            );
          }),
        ])}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 8,
    paddingLeft: 24,
  },
  entries: { padding: 12, paddingTop: 0 },
  shelf: { padding: 12, paddingTop: 18, paddingBottom: 4 },
  entry: { justifyContent: 'center', paddingHorizontal: 12, paddingVertical: 8, borderRadius: 10 },
  section: {
    justifyContent: 'center',
    marginLeft: 20,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderLeftWidth: 2,
  },
  current: { fontWeight: '600' },
});
