import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { DRAWING_WIDTH } from '@/book/drawingMeasures';
import type { Arrangement } from '@/book/types';
import { Tappable } from '@/components/common/Tappable';
import { Sharpened } from '@/components/viewport/Sharpened';
import type { Box } from '@/geometry/box';
import type { LinkProps } from '../page/surface';
import { SilhouetteArt } from './SilhouetteArt';

const share = (part: number, whole: number): DimensionValue => `${(100 * part) / whole}%`;

interface SilhouetteMapProps {
  arrangement: Arrangement;
  lit?: number;
  linkTo?: (paragraph: number) => LinkProps;
}

/** The lettered silhouette at its parent's width, in which each paragraph can be tapped. */
export function SilhouetteMap({ arrangement, lit, linkTo }: SilhouetteMapProps) {
  const { t } = useTranslation();
  const { height, pieces } = arrangement.silhouette;
  const [pressed, setPressed] = useState<number>();
  const control = (number: number) => ({
    ...linkTo?.(number),
    onPressIn: () => setPressed(number),
    onPressOut: () => setPressed(undefined),
  });
  const over = ({ left, top, right, bottom }: Box) => ({
    left: share(left, DRAWING_WIDTH),
    top: share(top, height),
    width: share(right - left, DRAWING_WIDTH),
    height: share(bottom - top, height),
  });
  return (
    <View testID="silhouette" style={{ aspectRatio: DRAWING_WIDTH / height }}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Sharpened>
          <SilhouetteArt
            lettered
            raised={!!linkTo}
            arrangement={arrangement}
            lit={pressed ?? lit}
          />
        </Sharpened>
      </View>
      {linkTo &&
        arrangement.rows.map(({ paragraphIndex: number, role }, index) => (
          <Tappable
            key={number}
            testID={`silhouette-paragraph-${number}`}
            aria-label={t('learn.paragraphNamed', { number, role })}
            {...control(number)}
            style={[styles.target, over(pieces[index]!.tapBox)]}
          />
        ))}
      {linkTo &&
        pieces.map(({ tapPatches }, index) =>
          tapPatches.map((patch, at) => (
            <Tappable
              key={at}
              aria-hidden
              tabIndex={-1}
              testID={`silhouette-patch-${index + 1}`}
              {...control(index + 1)}
              style={[styles.patch, over(patch)]}
            />
          )),
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', borderRadius: 8 },
  patch: { position: 'absolute', minWidth: 0, minHeight: 0 },
});
