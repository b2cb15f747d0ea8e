import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { shelves } from '@/book/contents';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { usePalette } from '@/theme/usePalette';

/** Keeps a few earlier chapters in view above the open one. */
const HEADROOM = 400;

interface ChapterListProps {
  openId: string;
  onOpen: (chapterId: string) => void;
  onClose: () => void;
}

export function ChapterList({ openId, onOpen, onClose }: ChapterListProps) {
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
          ...shelf.chapters.map(({ id, order, title }) => {
            const open = id === openId;
            return (
              <Tappable
                key={id}
                aria-current={open}
                testID={`chapter-list-${id}`}
                onPress={() => onOpen(id)}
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
});
