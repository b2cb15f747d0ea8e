import { useCallback } from 'react';
import { deviceLibrary, listTrash } from '@/storage';
import { useLibrary } from '@/store/library';
import { useLoaded } from './useLoaded';

/** Recently deleted, or nothing until it has been read. */
export function useTrash() {
  const ids = useLibrary((library) => library.deletedIds);
  return useLoaded(useCallback(() => listTrash(deviceLibrary, ids), [ids])).value;
}
