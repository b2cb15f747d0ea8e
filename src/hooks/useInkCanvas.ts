import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { InkCanvas } from '@/canvas/inkCanvas';
import type { RulerPose } from '@/canvas/rulerPose';
import { createLiveValue } from '@/gestures/uiThread';
import { setPenDown } from '@/platform/scheduling/timeSlices';
import { fingerDrawOf, noticeFingerStroke, noticeStylus } from '@/store/fingerDraw';
import type { OpenDocument } from '@/storage';
import { useSettings } from '@/store/settings';
import { resetActiveTools, activeTool, useActiveTools, useToolChoices } from '@/store/tools';
import { restingPlace } from '@/viewport/camera/state';

function openCanvas(document: OpenDocument) {
  const ruler = createLiveValue<RulerPose>({ screenX: 0, screenY: 0, angle: 0, length: 0 });
  const canvas = new InkCanvas(document.draft, document.view, {
    newBlockId: randomUUID,
    tool: (eraserEnd) =>
      eraserEnd ? { name: 'eraser', mode: useToolChoices.getState().eraser } : activeTool(),
    ruler: () => (useActiveTools.getState().ruler ? ruler.get() : null),
    moveRuler: (pose) => ruler.set(pose),
    stylusSeen: noticeStylus,
    drawing: setPenDown,
    sheetAdded: () => void impactAsync(ImpactFeedbackStyle.Light),
    strokeDrawn(kind) {
      if (kind === 'touch') noticeFingerStroke();
      // Back to ink, so that the next tap dots an i and starts no text block.
      if (useActiveTools.getState().keyboard) useActiveTools.setState({ keyboard: false });
    },
  });
  canvas.contacts.penWasSeen = useSettings.getState().stylusSeen;
  return { canvas, ruler };
}

/** Runs a canvas on an open document, in step with the tools, the settings and storage. */
export function useInkCanvas(document: OpenDocument) {
  const [opened] = useState(() => openCanvas(document));
  const { canvas } = opened;
  const fingerDraw = useSettings(fingerDrawOf);
  useEffect(() => canvas.setFingerDraw(fingerDraw), [canvas, fingerDraw]);
  const followWriting = useSettings((settings) => settings.followWriting);
  useEffect(() => canvas.follower.setEnabled(followWriting), [canvas, followWriting]);

  useEffect(() => {
    const appState = AppState.addEventListener(
      'change',
      (status) => status !== 'active' && canvas.flush(),
    );
    const keyboard = document.view.keyboardMode;
    // Setting it unchanged would render the tools again.
    if (keyboard !== useActiveTools.getState().keyboard) useActiveTools.setState({ keyboard });
    canvas.setKeyboardMode(keyboard);
    const subscriptions = [
      useActiveTools.subscribe((tools, before) => {
        canvas.setKeyboardMode(tools.keyboard);
        if (tools.tool !== before.tool) canvas.editor.deselect();
        if (tools.keyboard === before.keyboard) return;
        document.saveView({ keyboardMode: tools.keyboard });
        if (tools.keyboard) canvas.typeInView();
      }),
      canvas.viewport.subscribe(() => {
        const state = canvas.viewport.state.get();
        if (!state.gesture && !state.frozen && state.layout.window.width > 0)
          document.saveView({ ...restingPlace(state), zoomLocked: state.options.zoomLocked });
      }),
    ];
    return () => {
      canvas.flush();
      appState.remove();
      for (const unsubscribe of subscriptions) unsubscribe();
      resetActiveTools();
    };
  }, [canvas, document]);
  return opened;
}
