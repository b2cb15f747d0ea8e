import { createStore } from 'zustand';
import type { CreateLiveValue, OnAppThread, OnUiThread } from './contracts';

// A browser has one thread, so it needs neither Reanimated nor Worklets.
export const createLiveValue: CreateLiveValue = (initial) => {
  const { getState, setState, subscribe } = createStore(() => initial);
  return { get: getState, set: (value) => setState(value, true), subscribe };
};
export const onUiThread: OnUiThread = (worklet, argument) => worklet(argument);
export const onAppThread: OnAppThread = (task) => queueMicrotask(task);
