'worklet';
import type { Box } from '@/geometry/box';
import type { ScreenPoint } from './camera';
import {
  restage,
  reveal,
  scrollBy,
  showSheet,
  showView,
  tick,
  zoomByFactor,
  zoomByStep,
} from './moves';
import type { Stage } from './stage';
import type { Pose, Steering, SteeringRules, Touch } from './steeringState';
import { penHovers, restHand, touchDown, touchesMove, touchUp } from './touches';
import type { ZoomMode } from './views';

type Command =
  | { type: 'showView'; mode: Exclude<ZoomMode, 'custom'>; about?: ScreenPoint }
  | { type: 'zoomByStep'; direction: 1 | -1; about?: ScreenPoint }
  | { type: 'zoomByFactor'; factor: number; about: ScreenPoint }
  | { type: 'scrollBy'; by: ScreenPoint }
  | { type: 'showSheet'; sheet: number }
  | { type: 'reveal'; region: Box };

export type SteeringEvent =
  | Command
  | { type: 'touchDown'; touch: Touch; time: number }
  | { type: 'touchesMove'; touches: Touch[]; time: number }
  | { type: 'touchUp' | 'touchCancel'; id: number; time: number }
  | { type: 'penNear'; time: number }
  /** The pose is the sender's, so that ink and page agree even across threads. */
  | { type: 'hold'; pose: Pose }
  | { type: 'letGo' }
  | { type: 'tick'; elapsed: number }
  | { type: 'restage'; change: Partial<Stage> }
  | { type: 'setRules'; change: Partial<SteeringRules> };

function obey(state: Steering, command: Command): Steering {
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
export function steer(state: Steering, event: SteeringEvent): Steering {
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
    case 'hold':
      return { ...restHand(state), ...event.pose, held: true, caughtGlide: false };
    case 'letGo': {
      const freed = { ...state, held: false, nextWindow: null };
      return state.nextWindow ? restage(freed, { window: state.nextWindow }) : freed;
    }
    case 'tick':
      return tick(state, event.elapsed);
    case 'restage':
      return state.held && event.change.window
        ? { ...state, nextWindow: event.change.window }
        : restage(state, event.change);
    case 'setRules':
      return { ...state, rules: { ...state.rules, ...event.change } };
    default:
      return state.held ? state : obey(state.grip ? restHand(state) : state, event);
  }
}
