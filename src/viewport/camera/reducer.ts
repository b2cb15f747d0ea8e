'worklet';
import type { Box } from '@/geometry/box';
import type { ScreenPoint } from './camera';
import {
  setLayout,
  reveal,
  scrollBy,
  showSheet,
  showView,
  tick,
  zoomByFactor,
  zoomByStep,
} from './commands';
import type { ViewportLayout } from './layout';
import type { CameraView, ViewportState, ViewportOptions, Touch } from './state';
import { penHovers, rejectTouches, touchDown, touchesMove, touchUp } from './touches';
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
  | { type: 'touchesMove'; touches: Touch[]; time: number }
  | { type: 'touchUp' | 'touchCancel'; id: number; time: number }
  | { type: 'penNear'; time: number }
  /** The view is the sender's, so that ink and page agree even across threads. */
  | { type: 'freeze'; view: CameraView }
  | { type: 'unfreeze' }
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

/** Everything that moves the camera passes through here. */
export function reduceViewport(state: ViewportState, event: ViewportEvent): ViewportState {
  switch (event.type) {
    case 'touchDown':
      // A finger whose lift was never reported must not stay on the page.
      return touchDown(touchUp(state, event.touch.id, event.time, true), event.touch, event.time);
    case 'touchesMove':
      return touchesMove(state, event.touches, event.time);
    case 'touchUp':
    case 'touchCancel':
      return touchUp(state, event.id, event.time, event.type === 'touchCancel');
    case 'penNear':
      return penHovers(state, event.time);
    case 'freeze':
      return { ...rejectTouches(state), ...event.view, frozen: true, stoppedFling: false };
    case 'unfreeze': {
      const freed = { ...state, frozen: false, pendingWindow: null };
      return state.pendingWindow ? setLayout(freed, { window: state.pendingWindow }) : freed;
    }
    case 'tick':
      return tick(state, event.elapsed);
    case 'setLayout':
      return state.frozen && event.change.window
        ? { ...state, pendingWindow: event.change.window }
        : setLayout(state, event.change);
    case 'setOptions':
      return { ...state, options: { ...state.options, ...event.change } };
    default:
      return state.frozen
        ? state
        : applyCommand(state.gesture ? rejectTouches(state) : state, event);
  }
}
