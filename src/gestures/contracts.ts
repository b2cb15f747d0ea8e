import type { ReactNode } from 'react';
import type { ContactTracker } from '@/viewport/input/contactTracker';

export type OnUiThread = <Argument>(
  worklet: (argument: Argument) => void,
  argument: Argument,
) => void;

/** Actions by key, such as "PageDown", or "mod+z" with Ctrl or ⌘, or "mod+shift+z". */
export type UseShortcuts = (actions: Record<string, () => void>) => void;

/** A `PalmGuard` tracks what lands on the controls within it, so that they ignore a resting hand. */
export interface PalmGuardProps {
  contacts: ContactTracker;
  children: ReactNode;
}
