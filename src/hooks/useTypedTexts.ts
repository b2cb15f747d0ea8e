import { useEffect, useState } from 'react';
import type { TypedText } from '@/notebook/search';
import { useLibrary } from '@/store/library';
import { readTypedTexts } from '@/store/librarySearch';

/** Each document's typed text, read again whenever the library changes while it is `wanted`. */
export function useTypedTexts(wanted: boolean): ReadonlyMap<string, TypedText> | undefined {
  const [texts, setTexts] = useState<ReadonlyMap<string, TypedText>>();
  if (!wanted && texts) setTexts(undefined);
  const documents = useLibrary(({ status, editing, documents }) =>
    wanted && status === 'ready' && !editing ? documents : null,
  );
  useEffect(() => {
    if (!documents) return;
    const request = new AbortController();
    readTypedTexts(request.signal).then(setTexts, () => {});
    return () => request.abort();
  }, [documents]);
  return texts;
}
