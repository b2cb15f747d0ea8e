import { scheduleOnUI } from 'react-native-worklets';
import type { OnUiThread } from './contracts';

export const onUiThread: OnUiThread = (worklet, argument) => scheduleOnUI(worklet, argument);
