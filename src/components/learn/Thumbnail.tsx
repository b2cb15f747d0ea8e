import { View, type StyleProp, type ViewStyle } from 'react-native';
import { findFigure } from '@/book/lookups';
import type { Chapter } from '@/book/types';
import { SilhouetteArt } from './diagram/SilhouetteArt';
import { Drawing } from './page/Drawing';

interface ThumbnailProps {
  chapter: Chapter;
  /** Gives it its size. */
  style: StyleProp<ViewStyle>;
}

export function Thumbnail({ chapter: { structure, blocks, thumbnail }, style }: ThumbnailProps) {
  const figure = findFigure(blocks, thumbnail);
  return (
    <View aria-hidden style={style}>
      {structure && <SilhouetteArt arrangement={structure.arrangements[0]} />}
      {figure && <Drawing figure={figure} />}
    </View>
  );
}
