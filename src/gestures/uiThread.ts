import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { CreateLiveValue, OnAppThread, OnUiThread } from './contracts';

export const createLiveValue: CreateLiveValue = makeMutable;
export const onUiThread: OnUiThread = (worklet, argument) => scheduleOnUI(worklet, argument);
export const onAppThread: OnAppThread = scheduleOnRN;
