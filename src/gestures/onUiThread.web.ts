import type { OnUiThread } from './contracts';

// A browser has one thread, and Worklets would delay the call by a frame.
export const onUiThread: OnUiThread = (worklet, argument) => worklet(argument);
