import { useEffect } from 'react';
import { View } from 'react-native';
import type { DragAreaProps } from './contracts';
import { useDomDrag } from './useDomDrag';

const cancel = (event: Event) => event.preventDefault();

export function DragArea({ drag, ...view }: DragAreaProps) {
  const area = useDomDrag('none', drag);
  // In Chromium a quick drag would start an unseen fling, which takes the next tap.
  useEffect(() => area.current!.addEventListener('touchmove', cancel, { passive: false }), [area]);
  return <View {...view} ref={area} />;
}
