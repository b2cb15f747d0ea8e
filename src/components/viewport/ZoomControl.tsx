import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Label } from '@/components/common/Label';
import { MenuRow } from '@/components/common/MenuRow';
import { Dialog } from '@/components/common/dialogs/Dialog';
import { Tappable } from '@/components/common/Tappable';
import { useViewportValue } from '@/gestures/useViewportValue';
import type { Viewport } from '@/gestures/viewport';
import { usePalette } from '@/theme/usePalette';
import { Icon } from '@/components/common/Icon';
import type { ScreenPoint } from '@/viewport/camera/camera';
import { zoomByStep } from '@/viewport/camera/commands';
import type { ViewportState } from '@/viewport/camera/state';
import { LiveText } from './LiveText';

const VIEWS = [
  { mode: 'fit', icon: 'swap-horizontal' },
  { mode: 'actual', icon: 'scan-outline' },
  { mode: 'sheet', icon: 'document-outline' },
] as const;

const STEPS = {
  in: { direction: 1, icon: 'add' },
  out: { direction: -1, icon: 'remove' },
} as const;

interface ZoomControlProps {
  viewport: Viewport;
  testID: string;
  /** Left out where Fit shows the whole already. */
  wholeLabel?: string;
  /** The place to keep still, where the caller knows it better than the camera. */
  focus?: () => ScreenPoint | undefined;
  /** More rows for the end of the menu. */
  children?: ReactNode;
}

const percentageOf = ({ camera }: ViewportState) => `${Math.round(camera.scale * 100)}%`;

interface StepRowProps extends Pick<ZoomControlProps, 'viewport' | 'focus'> {
  way: keyof typeof STEPS;
}

function StepRow({ way, viewport, focus }: StepRowProps) {
  const { t } = useTranslation();
  const { direction, icon } = STEPS[way];
  const atLimit = useViewportValue(
    viewport,
    (state) => zoomByStep(state, direction) === state,
    false,
  );
  return (
    <MenuRow
      testID={`zoom-${way}`}
      repeatable
      icon={icon}
      label={t(`common.zoom.${way}`)}
      disabled={atLimit}
      onPress={() => viewport.send({ type: 'zoomByStep', direction, about: focus?.() })}
    />
  );
}

/** The live percentage, and the menu of views that it opens. */
export function ZoomControl({ viewport, testID, wholeLabel, focus, children }: ZoomControlProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  const zoomLocked = useViewportValue(viewport, (state) => state.options.zoomLocked, false);
  const current = useViewportValue(viewport, (state) => state.mode, 'fit');
  const views = VIEWS.flatMap(({ mode, icon }) => {
    const label = mode === 'sheet' ? wholeLabel : t(`common.zoom.${mode}`);
    return label ? [{ mode, icon, label }] : [];
  });
  return (
    <>
      <Tappable
        testID={testID}
        aria-label={t('common.zoom.title')}
        aria-haspopup="dialog"
        style={styles.button}
        onPress={() => setOpen(true)}
      >
        <View style={[styles.pill, { borderColor: palette.line, backgroundColor: palette.card }]}>
          <Label
            variant="small"
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            style={styles.percentage}
          >
            <LiveText viewport={viewport} read={percentageOf} />
          </Label>
        </View>
      </Tappable>
      {zoomLocked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={14} color="accentText" />
        </View>
      )}
      {open && (
        <Dialog title={t('common.zoom.title')} popoverTop={60} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t('common.zoom.view')}>
            {views.map(({ mode, icon, label }) => (
              <MenuRow
                key={mode}
                testID={`zoom-${mode}`}
                role="radio"
                icon={icon}
                label={label}
                ticked={mode === current}
                onPress={() => {
                  viewport.send({ type: 'showView', mode, about: focus?.() });
                  setOpen(false);
                }}
              />
            ))}
          </View>
          <View style={[styles.group, { borderColor: palette.line }]}>
            <StepRow way="in" viewport={viewport} focus={focus} />
            <StepRow way="out" viewport={viewport} focus={focus} />
            <MenuRow
              testID="zoom-lock"
              role="checkbox"
              icon="lock-closed-outline"
              label={t('common.zoom.lock')}
              ticked={zoomLocked}
              onPress={() =>
                viewport.send({ type: 'setOptions', change: { zoomLocked: !zoomLocked } })
              }
            />
            {children}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  // A fixed size, so that a changing number lays nothing else out again.
  pill: { width: 60, height: 34, justifyContent: 'center', borderWidth: 1, borderRadius: 17 },
  percentage: {
    textAlign: 'center',
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    // Kept apart, so that a browser neither lays out nor paints the toolbar again with it.
    ...Platform.select({
      web: {
        position: 'absolute',
        inset: 0,
        lineHeight: 32,
        contain: 'strict',
        willChange: 'transform',
      },
    }),
  },
  lock: { width: 0, left: -14, top: -14, pointerEvents: 'none' },
  group: { borderTopWidth: 1, paddingTop: 12 },
});
