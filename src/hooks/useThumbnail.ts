import { useEffect, useRef, useState } from 'react';
import { drawThumbnail } from '@/canvas/thumbnail';
import type { DocumentInfo } from '@/notebook/document/details';
import { pngUri } from '@/platform/pictures/pngUri';
import { useLibrary } from '@/store/library';
import { deviceLibrary, loadThumbnail } from '@/storage';

/** An image URI for the document's first sheet, or null until there is one. */
export function useThumbnail({
  id,
  updatedAt,
}: Pick<DocumentInfo, 'id' | 'updatedAt'>): string | null {
  const [shown, setShown] = useState<{ id: string; uri: string }>();
  const held = useRef<{ version: string; release(): void }>(null);
  useEffect(
    () => () => {
      held.current?.release();
      held.current = null;
    },
    [],
  );
  // The library stays mounted under the editor, where drawing its cards would only slow the pen.
  const hidden = useLibrary((library) => library.editing);
  useEffect(() => {
    if (hidden) return;
    const request = new AbortController();
    void loadThumbnail(deviceLibrary, {
      id,
      updatedAt,
      signal: request.signal,
      draw: drawThumbnail,
      show(thumbnail) {
        // The same picture under a new URI would blink.
        const version = `${id} ${thumbnail.updatedAt}`;
        if (held.current?.version === version) return;
        const { uri, release } = pngUri(thumbnail.png);
        held.current?.release();
        held.current = { version, release };
        setShown({ id, uri });
      },
    });
    return () => request.abort();
  }, [id, updatedAt, hidden]);
  return shown?.id === id ? shown.uri : null;
}
