import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalmGuardedPress } from '@/gestures/usePalmGuard';
import { RAISED_SHADOW, SPACING, WIDE_WINDOW } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { ModalWindow } from './ModalWindow';
import { RevealingScrollView } from './RevealingScrollView';
import { withoutSecondTap } from '../secondTap';
import { ToastDock } from '../ToastHost';
import { useDragToClose } from './useDragToClose';

const WIDTHS = { card: 440, popover: 340, list: 720 };
export const TALLEST_DIALOG = 880;
/** The title is never cut and does not scroll, so it must leave room for what does. */
const TITLE_GROWTH = 1.5;

interface DialogProps {
  title: string;
  onClose: () => void;
  /** On a wide window, makes it a popover this far below the safe area, at the right. */
  popoverTop?: number;
  /** A tap outside then puts the keyboard away, and does not throw away what was typed. */
  holdsTyping?: boolean;
  /** Once given, the sheet leaves and then calls it: iOS presents nothing while a modal is leaving. */
  makeWayFor?: () => void;
  /** A list that scrolls by itself, under `children`. The dialog is wider for it. */
  list?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, or a card on a wide window. It is open while it is mounted. */
export function Dialog({
  title,
  onClose,
  popoverTop,
  holdsTyping,
  makeWayFor,
  list,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const wide = width >= WIDE_WINDOW;
  const { handlers, pulled } = useDragToClose(onClose);
  const popover = wide && popoverTop !== undefined;
  const backdropPress = usePalmGuardedPress(
    withoutSecondTap(holdsTyping ? Keyboard.dismiss : onClose),
  );
  const floating = {
    width: Math.min(
      WIDTHS[popover ? 'popover' : list ? 'list' : 'card'] * Math.max(1, fontScale),
      width - insets.left - insets.right - 2 * SPACING,
    ),
    marginBottom: Math.max(insets.bottom, SPACING),
  };
  const docked = { paddingBottom: insets.bottom, transform: [{ translateY: pulled }] };
  const reportsDismissal = Platform.OS === 'ios';
  useEffect(() => {
    if (!reportsDismissal) makeWayFor?.();
  }, [reportsDismissal, makeWayFor]);
  return (
    <ModalWindow
      visible={!(reportsDismissal && makeWayFor)}
      onDismiss={reportsDismissal ? makeWayFor : undefined}
      transparent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        testID="sheet-stage"
        style={[
          styles.stage,
          wide && styles.centredStage,
          popover ? styles.cornerStage : { backgroundColor: palette.scrim },
          { paddingTop: insets.top + (popover ? popoverTop : SPACING) },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="sheet-backdrop"
          style={[StyleSheet.absoluteFill, styles.unringed]}
          {...backdropPress}
        />
        <Animated.View
          testID="sheet-panel"
          style={[
            styles.panel,
            wide ? [styles.floating, floating] : docked,
            !!list && styles.tall,
            popover && { marginRight: insets.right + 12 },
            { backgroundColor: palette.card, borderColor: palette.line },
          ]}
        >
          <View {...(!wide && { ...handlers, testID: 'sheet-handle', style: styles.handle })}>
            {!wide && <View style={[styles.grip, { backgroundColor: palette.strongLine }]} />}
            <View style={styles.heading}>
              <Label
                variant="strong"
                role="heading"
                maxFontSizeMultiplier={TITLE_GROWTH}
                style={styles.headingText}
              >
                {title}
              </Label>
              <IconButton
                icon="close"
                label={t('common.close')}
                testID="sheet-close"
                onPress={onClose}
              />
            </View>
          </View>
          <RevealingScrollView
            keyboardShouldPersistTaps="handled"
            style={!!list && styles.aboveList}
            contentContainerStyle={styles.contents}
          >
            {children}
          </RevealingScrollView>
          {list}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastDock atTop />
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end' },
  centredStage: { justifyContent: 'center', alignItems: 'center' },
  cornerStage: { justifyContent: 'flex-start', alignItems: 'flex-end' },
  // A browser gives the backdrop the focus, and after typing would ring the whole window.
  unringed: { outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    boxShadow: RAISED_SHADOW,
  },
  tall: { maxHeight: TALLEST_DIALOG, overflow: 'hidden' },
  aboveList: { flexGrow: 0 },
  floating: { borderRadius: 16, borderWidth: 1 },
  // A browser would scroll, or select the title.
  handle: { touchAction: 'none', userSelect: 'none' } as ViewStyle,
  grip: { alignSelf: 'center', width: 40, height: 5, borderRadius: 3, marginTop: 8, opacity: 0.5 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING,
    paddingRight: 4,
    paddingTop: 4,
  },
  headingText: { flex: 1, minWidth: 0, paddingVertical: 8 },
  contents: { padding: SPACING, paddingTop: 4, gap: 12 },
});
