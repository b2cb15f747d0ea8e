import { memo, useId } from 'react';
import { SvgXml } from 'react-native-svg';
import { colorFigure } from '@/book/figureMarkup';
import type { Figure } from '@/book/types';
import { PictureBoundary } from './PictureBoundary';
import { useBookColors } from './surface';

/** `SvgXml` would only log markup that it cannot parse, and draw nothing. */
function rethrow(error: Error) {
  throw error;
}

interface DrawingProps {
  figure: Figure;
}

/** A figure's picture, as large as fits in its parent. */
export const Drawing = memo(function Drawing({ figure }: DrawingProps) {
  const scope = useId().replace(/\W/g, '');
  const xml = colorFigure(figure.markup, useBookColors(), scope);
  return (
    <PictureBoundary description={figure.description}>
      <SvgXml xml={xml} width="100%" height="100%" onError={rethrow} />
    </PictureBoundary>
  );
});
