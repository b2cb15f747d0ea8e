import { useShallow } from 'zustand/shallow';
import type { IdentifiedDetails } from '@/notebook/document/details';
import { useLibrary } from '@/store/library';

/** Without its dates and its length, so that a save renders nothing under the pen. */
export function useDocumentDetails(id: string): IdentifiedDetails | undefined {
  return useLibrary(
    useShallow(({ documents }) => {
      const info = documents.find((document) => document.id === id);
      if (!info) return undefined;
      const { title, folderId, paper, pageColor } = info;
      return { id, title, folderId, paper, pageColor };
    }),
  );
}
