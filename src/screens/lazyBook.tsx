import { createElement, type ComponentType } from 'react';
import { NotLoaded } from '@/components/learn/lookup/NotLoaded';
import { useLoaded } from '@/hooks/useLoaded';

type BookParts = typeof import('./bookParts');

let loaded: BookParts | undefined;
const load = async () => (loaded = await import('./bookParts'));

/** Not React's `lazy`, which holds its fallback for 300 ms and never tries a failed load again. */
function onFirstUse<Props extends object>(pick: (parts: BookParts) => ComponentType<Props>) {
  return function BookPart(props: Props) {
    const { value: parts = loaded, ...loading } = useLoaded(load, !loaded);
    return parts ? createElement(pick(parts), props) : <NotLoaded {...loading} />;
  };
}

export const ChapterScreen = onFirstUse((parts) => parts.ChapterScreen);
export const GlossaryScreen = onFirstUse((parts) => parts.GlossaryScreen);
export const ShelvesScreen = onFirstUse((parts) => parts.ShelvesScreen);
export const StructurePanel = onFirstUse((parts) => parts.StructurePanel);
