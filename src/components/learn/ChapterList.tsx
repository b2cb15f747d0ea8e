import { DrawerContentScrollView } from '@react-navigation/drawer';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { shelves } from '@/book/contents';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { usePalette } from '@/theme/usePalette';

/** Keeps a few earlier chapters in view above the open one. */
const HEADROOM = 280;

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
    <DrawerContentScrollView ref={scroller} testID="chapter-list">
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
      {shelves.flatMap((shelf) => [
        <Label key={shelf.title} variant="section" color="quietText" style={styles.shelf}>
          {shelf.title}
        </Label>,
        ...shelf.chapters.map(({ id, order, title }) => {
          const open = id === openId;
          return (
            <Tappable
              key={id}
              role="link"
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
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 12,
  },
  shelf: { padding: 12, paddingTop: 18, paddingBottom: 4 },
  entry: { justifyContent: 'center', paddingHorizontal: 12, paddingVertical: 8, borderRadius: 10 },
});
