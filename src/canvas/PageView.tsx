import { Canvas, Fill, Group, Picture, type SkImage } from '@shopify/react-native-skia';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, PixelRatio, StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Viewport } from '@/gestures/viewport';
import { PAGE_LOOKS } from '@/notebook/pageColors';
import { bitmaps } from './bitmaps';
import type { Frame, PageViewProps } from './pageViewContract';
import { pageOnScreen, pixelAligned } from './placement';
import {
  emptyPicture,
  overlayPicture,
  tilesPicture,
  type PinnedPicture,
} from './skia/skiaPictures';
import { usePageRenderer } from './tiles/usePageRenderer';

/** A replaced picture keeps tiles alive, and the UI thread may draw it for a frame or two more. */
const RETIRE_MS = 1000;

function retire(pinned: PinnedPicture): void {
  setTimeout(() => {
    if (AppState.currentState !== 'background') return pinned.picture.dispose();
    // No frames run in the background, so there the canvas may still name it, and would throw.
    const returning = AppState.addEventListener('change', () => {
      returning.remove();
      retire(pinned);
    });
  }, RETIRE_MS);
}

interface LayerProps {
  viewport: Viewport;
  pinned: SharedValue<PinnedPicture>;
}

function Layer({ viewport: { state }, pinned }: LayerProps) {
  const pixelRatio = PixelRatio.get();
  const picture = useDerivedValue(() => pinned.get().picture);
  const transform = useDerivedValue(() => {
    const { camera } = state.get();
    const { screenX, screenY } = pixelAligned(camera, pinned.get().origin, pixelRatio);
    return [{ translateX: screenX }, { translateY: screenY }, { scale: camera.scale }];
  });
  return (
    <Group transform={transform}>
      <Picture picture={picture} />
    </Group>
  );
}

interface SceneProps extends Pick<PageViewProps, 'deskColor' | 'pageColor'> {
  viewport: Viewport;
  tiles: SharedValue<PinnedPicture>;
  overlay: SharedValue<PinnedPicture>;
}

/** Skia records anew at each render, and the old recording holds its tiles until it is collected. */
const Scene = memo(function Scene({ viewport, tiles, overlay, deskColor, pageColor }: SceneProps) {
  const { state } = viewport;
  const pixelRatio = PixelRatio.get();
  const page = useDerivedValue(() => pageOnScreen(state.get(), pixelRatio));
  return (
    <Canvas style={styles.canvas}>
      <Fill color={deskColor} />
      <Group clip={page}>
        <Fill color={PAGE_LOOKS[pageColor].page} />
        <Layer viewport={viewport} pinned={tiles} />
      </Group>
      <Layer viewport={viewport} pinned={overlay} />
    </Canvas>
  );
});

/** The camera moves recorded pictures on the UI thread, whatever React Native's thread is doing. */
export function PageView(props: PageViewProps) {
  const { viewport } = props.source;
  const [nothing] = useState(emptyPicture);
  const tiles = useSharedValue(nothing);
  const overlay = useSharedValue(nothing);
  const shown = useRef({ frame: null as Frame<SkImage> | null, tiles: nothing, overlay: nothing });

  const replace = (layer: 'tiles' | 'overlay', next: PinnedPicture) => {
    const old = shown.current[layer];
    if (old !== nothing) retire(old);
    return (shown.current[layer] = next);
  };
  usePageRenderer(props, bitmaps, (frame) => {
    const last = shown.current.frame;
    shown.current.frame = frame;
    if (frame.levels !== last?.levels)
      tiles.set(replace('tiles', tilesPicture(frame.levels, viewport.state.get().camera.top)));
    if (frame.overlay === last?.overlay) return;
    if (frame.overlay?.paint !== last?.overlay?.paint)
      replace('overlay', frame.overlay ? overlayPicture(frame.overlay, frame.pageColor) : nothing);
    const { picture, origin } = shown.current.overlay;
    const { x, y } = frame.overlay?.shift ?? { x: 0, y: 0 };
    overlay.set({ picture, origin: { x: origin.x + x, y: origin.y + y } });
  });
  const retireLastPictures = useEffectEvent(() => {
    replace('tiles', nothing);
    replace('overlay', nothing);
    shown.current.frame = null;
  });
  useEffect(() => () => retireLastPictures(), []);

  return (
    <Scene
      viewport={viewport}
      tiles={tiles}
      overlay={overlay}
      deskColor={props.deskColor}
      pageColor={props.pageColor}
    />
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
});
