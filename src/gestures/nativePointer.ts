import { Platform, type NativePointerEvent, type PointerEvent } from 'react-native';
import type { ContactSample } from '@/viewport/input/contact';
import { FINGERTIP_SIZE } from '@/viewport/input/thresholds';

export interface NativePointer extends ContactSample {
  pressure: number;
  eraser: boolean;
}

/** Landings that a pointer surface has taken. They bubble on, but are on no control. */
export const surfaceLandings = new WeakSet<NativePointerEvent>();

export function nativePointer(
  { nativeEvent }: PointerEvent,
  phase: ContactSample['phase'],
): NativePointer {
  const { pointerId, pointerType, clientX, clientY, width, height, pressure } = nativeEvent;
  const size = Math.max(width, height);
  // Android's eraser has no type here. Nor has a contact that the hardware itself calls a palm.
  const eraser = pointerType === '' && size < FINGERTIP_SIZE;
  return {
    id: pointerId,
    kind: eraser || pointerType === 'pen' ? 'pen' : pointerType === 'mouse' ? 'mouse' : 'touch',
    phase,
    inWindow: { screenX: clientX, screenY: clientY },
    size,
    eraser,
    // Android reports a fixed pressure.
    pressure: Platform.OS === 'ios' && pointerType === 'pen' ? pressure : 0,
    time: Date.now(),
  };
}
