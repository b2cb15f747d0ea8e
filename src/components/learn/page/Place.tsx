import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSurface } from './surface';

interface PlaceProps extends ViewProps {
  name: string;
}

/** A part of the page that a link can lead to and a bookmark can hold. */
export function Place({ name, ...view }: PlaceProps) {
  const { markPlace } = useSurface();
  const mark = useMemo(() => markPlace?.(name), [markPlace, name]);
  return <View collapsable={false} {...mark} {...view} />;
}
