import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import { RestingScaleContext } from '@/components/viewport/Sharpened';
import { usePagePlacement } from '@/components/viewport/usePagePlacement';
import { useRestingScale } from '@/components/viewport/useRestingScale';
import { ViewportFrame } from '@/components/viewport/ViewportFrame';
import { ZoomControl } from '@/components/viewport/ZoomControl';
import { createViewport } from '@/gestures/viewport';
import { initialViewportState } from '@/viewport/camera/state';
import { FITTED_AT_START } from '@/viewport/camera/views';

interface ZoomableViewProps {
  contentWidth: number;
  /** `sheet` opens on the whole content, and `fit` on its full width. */
  opening?: 'sheet' | 'fit';
  testID: string;
  children: ReactNode;
}

/** Fills its parent with content that pinches and scrolls under the editor's own camera. */
export function ZoomableView({
  contentWidth,
  opening = 'sheet',
  testID,
  children,
}: ZoomableViewProps) {
  const { t } = useTranslation();
  const [viewport] = useState(() =>
    createViewport(
      initialViewportState(
        { content: { width: contentWidth, height: 100_000 }, bottomInset: 0 },
        { ...FITTED_AT_START, zoomMode: opening },
      ),
    ),
  );
  const [measured, setMeasured] = useState(false);
  const placement = usePagePlacement(viewport, 0, 0);
  const restingScale = useRestingScale(viewport);
  const measure = ({ nativeEvent }: LayoutChangeEvent) => {
    const { height } = nativeEvent.layout;
    if (height === 0) return;
    viewport.send({ type: 'setLayout', change: { content: { width: contentWidth, height } } });
    setMeasured(true);
  };
  return (
    <ViewportFrame
      viewport={viewport}
      testID={testID}
      controls={
        <View style={styles.corner}>
          <ZoomControl
            viewport={viewport}
            testID={`${testID}-zoom`}
            wholeLabel={t('common.zoom.wholePicture')}
          />
        </View>
      }
    >
      <Animated.View
        onLayout={measure}
        style={[styles.content, { width: contentWidth, opacity: measured ? 1 : 0 }, placement]}
      >
        <RestingScaleContext value={restingScale}>{children}</RestingScaleContext>
      </Animated.View>
    </ViewportFrame>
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
  corner: { position: 'absolute', top: 4, right: 16, flexDirection: 'row', alignItems: 'center' },
});
