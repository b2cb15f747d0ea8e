'worklet';
import type { Box, PagePoint } from '@/geometry/box';
import type { Camera, ScreenPoint } from './camera';
import { stepCatchUp } from './catchUp';
import {
  reveal,
  scrollBy,
  showSheet,
  showView,
  slide,
  stopAnimation,
  tick,
  zoomByFactor,
  zoomByStep,
} from './commands';
import { freeze, unfreeze } from './freeze';
import { endGesture } from './gesture';
import type { ViewportLayout } from './layout';
import { setLayout } from './resize';
import type { Touch, TouchEvent, ViewportOptions, ViewportState } from './state';
import { pageTouched, touchDown, touchesJoin, touchesMove, touchLeaves } from './touches';
import type { ZoomMode } from './views';

type Command =
  | { type: 'showView'; mode: Exclude<ZoomMode, 'custom'>; about?: ScreenPoint }
  | { type: 'zoomByStep'; direction: 1 | -1; about?: ScreenPoint }
  | { type: 'zoomByFactor'; factor: number; about: ScreenPoint }
  | { type: 'scrollBy'; by: ScreenPoint }
  | { type: 'showSheet'; sheet: number }
  | { type: 'reveal'; region: Box };

export type ViewportEvent =
  | Command
  | { type: 'touchDown'; touch: Touch; time: number }
  | TouchEvent
  | { type: 'pageTouched' }
  /** The camera is the sender's, so that ink and page agree even across threads. */
  | { type: 'freeze'; camera: Camera }
  | { type: 'unfreeze' }
  | { type: 'setFocus'; focus: PagePoint }
  | { type: 'slide'; from: Camera; by: PagePoint }
  | { type: 'tick'; elapsed: number }
  | { type: 'setLayout'; change: Partial<ViewportLayout> }
  | { type: 'setOptions'; change: Partial<ViewportOptions> };

function applyCommand(state: ViewportState, command: Command): ViewportState {
  switch (command.type) {
    case 'showView':
      return showView(state, command.mode, command.about);
    case 'zoomByStep':
      return zoomByStep(state, command.direction, command.about);
    case 'zoomByFactor':
      return zoomByFactor(state, command.factor, command.about);
    case 'scrollBy':
      return scrollBy(state, command.by);
    case 'showSheet':
      return showSheet(state, command.sheet);
    case 'reveal':
      return reveal(state, command.region);
  }
}

function withoutGesture(state: ViewportState): ViewportState {
  const { gesture } = state;
  return gesture ? stopAnimation(endGesture({ ...state, fingers: [] }, gesture, Infinity)) : state;
}

/** Everything that moves the camera passes through here. An idle event returns `state` itself. */
export function reduceViewport(state: ViewportState, event: ViewportEvent): ViewportState {
  switch (event.type) {
    case 'touchDown':
      return touchDown(state, event.touch, event.time);
    case 'touchesJoin':
      return touchesJoin(state, event);
    case 'touchesMove':
      return touchesMove(state, event.touches, event.time);
    case 'touchUp':
    case 'touchCancel':
    case 'touchUndo':
      return touchLeaves(state, event);
    case 'pageTouched':
      return pageTouched(state);
    case 'freeze':
      return freeze(state, event.camera);
    case 'unfreeze':
      return unfreeze(state);
    case 'setFocus':
      return { ...state, focus: event.focus };
    case 'slide':
      return slide(state, event.from, event.by);
    case 'tick':
      return tick(stepCatchUp(state, event.elapsed), event.elapsed);
    case 'setLayout':
      return state.frozen && event.change.window
        ? { ...state, pendingWindow: event.change.window }
        : setLayout(state, event.change);
    case 'setOptions':
      return { ...state, options: { ...state.options, ...event.change } };
    default:
      return state.frozen ? state : applyCommand(withoutGesture(state), event);
  }
}
