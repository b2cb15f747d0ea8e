import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { RestingScaleContext } from '@/components/viewport/Sharpened';
import { usePagePlacement } from '@/components/viewport/usePagePlacement';
import { useRestingScale } from '@/components/viewport/useRestingScale';
import { ViewportFrame } from '@/components/viewport/ViewportFrame';
import { ZoomControl } from '@/components/viewport/ZoomControl';
import { MovingView } from '@/gestures/MovingView';
import { createViewport } from '@/gestures/viewport';
import type { ViewportLayout } from '@/viewport/camera/layout';
import { initialViewportState } from '@/viewport/camera/state';
import { FITTED_AT_START } from '@/viewport/camera/views';

interface ZoomableViewProps extends Pick<ViewportLayout, 'pictureHeight' | 'gutter'> {
  contentWidth: number;
  /** Lays out the view and its zoom control, which must not cover it. */
  renderFrame: (view: ReactNode, zoomControl: ReactNode) => ReactNode;
  testID: string;
  children: ReactNode;
}

/** Content that pinches and scrolls under the editor's own camera. */
export function ZoomableView({
  contentWidth,
  pictureHeight,
  gutter,
  renderFrame,
  testID,
  children,
}: ZoomableViewProps) {
  const { t } = useTranslation();
  const [viewport] = useState(() =>
    createViewport(
      initialViewportState(
        {
          content: { width: contentWidth, height: 100_000 },
          pictureHeight,
          gutter,
          bottomInset: 0,
        },
        FITTED_AT_START,
      ),
    ),
  );
  const [measured, setMeasured] = useState(false);
  const place = usePagePlacement(0, 0);
  const restingScale = useRestingScale(viewport);
  const measure = ({ nativeEvent }: LayoutChangeEvent) => {
    const { height } = nativeEvent.layout;
    if (height === 0) return;
    viewport.send({ type: 'setLayout', change: { content: { width: contentWidth, height } } });
    setMeasured(true);
  };
  return renderFrame(
    <ViewportFrame viewport={viewport} testID={testID}>
      <MovingView
        follows={viewport.state}
        place={place}
        onLayout={measure}
        style={[styles.content, { width: contentWidth, opacity: measured ? 1 : 0 }]}
      >
        <RestingScaleContext value={restingScale}>{children}</RestingScaleContext>
      </MovingView>
    </ViewportFrame>,
    <ZoomControl
      viewport={viewport}
      testID={`${testID}-zoom`}
      wholeLabel={pictureHeight ? t('common.zoom.wholePicture') : undefined}
    />,
  );
}

const styles = StyleSheet.create({
  content: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: '0px 0px',
    pointerEvents: 'none',
  },
});
