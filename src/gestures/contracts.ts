import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import type { ScreenPoint } from '@/viewport/camera/camera';
import type { ContactTracker } from '@/viewport/input/contactTracker';

export type OnUiThread = <Argument>(
  worklet: (argument: Argument) => void,
  argument: Argument,
) => void;

/** A worklet, which runs `task` soon on React Native's thread. */
export type OnAppThread = (task: () => void) => void;

/** Changes with no render, and both threads can read it. */
export interface LiveValue<Value> {
  get(): Value;
  set(value: Value): void;
  /** Only in a browser. On a device Reanimated follows the value. */
  subscribe?(listener: () => void): () => void;
}

export type CreateLiveValue = <Value>(initial: Value) => LiveValue<Value>;

export interface Placement extends ScreenPoint {
  scale?: number;
  /** In radians. */
  angle?: number;
  opacity?: number;
}

/** A `MovingView` is placed anew at each change of a value, with no render. */
export interface MovingViewProps<Value> extends ViewProps {
  follows: LiveValue<Value>;
  /** A worklet. */
  place: (value: Value) => Placement;
}

export interface Drag {
  start(): void;
  /** Measured from the landing, in the window, so the area may move with the pointer. */
  move(by: ScreenPoint): void;
  end(): void;
}

export interface DragAreaProps extends ViewProps {
  drag: Drag;
}

/** Actions by key, such as "PageDown", or "mod+z" with Ctrl or ⌘, or "mod+shift+z". */
export type UseShortcuts = (actions: Record<string, () => void>) => void;

/** A `PalmGuard` tracks what lands on the controls within it, so that they ignore a resting hand. */
export interface PalmGuardProps {
  contacts: ContactTracker;
  children: ReactNode;
}
