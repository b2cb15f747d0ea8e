import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { MarkedStemsContext } from './marks';
import { useSurface } from './surface';

interface PlaceProps extends ViewProps {
  name: string;
}

/** A part of the page that a link can lead to, a bookmark can hold and a search can mark. */
export function Place({ name, ...view }: PlaceProps) {
  const { markPlace, marks } = useSurface();
  const mark = useMemo(() => markPlace?.(name), [markPlace, name]);
  return (
    <MarkedStemsContext value={marks?.places.includes(name) ? marks.stems : undefined}>
      <View collapsable={false} {...mark} {...view} />
    </MarkedStemsContext>
  );
}
