import { create } from 'zustand';
import type { Marks } from '@/notebook/document/marks';

/** What the lasso copied. It is kept in memory only, since a system's clipboard may leave the device. */
export const useClipboard = create<{ marks: Marks | null }>(() => ({ marks: null }));
