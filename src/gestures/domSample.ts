import type { ContactSample } from '@/viewport/input/contact';

export function domSample(event: PointerEvent, phase: ContactSample['phase']): ContactSample {
  const { pointerId, pointerType, clientX, clientY, width, height, timeStamp } = event;
  return {
    id: pointerId,
    kind: pointerType === 'pen' || pointerType === 'touch' ? pointerType : 'mouse',
    phase,
    inWindow: { screenX: clientX, screenY: clientY },
    size: Math.max(width, height),
    time: timeStamp,
  };
}
