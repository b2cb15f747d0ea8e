import * as z from '@/schema/zod';
import { SORT_ORDERS } from '@/notebook/listing';
import { PAPERS } from '@/notebook/paper';
import { persistedStore } from './persistedStore';

export const useSettings = persistedStore(
  'settings',
  z.object({
    syncEnabled: z.catch(z.boolean(), false),
    defaultPaper: z.catch(z.enum(PAPERS), 'ruled'),
    fingerDraw: z.catch(z.boolean(), false),
    /** The writer has used the switch, so the app no longer sets `fingerDraw` itself. */
    fingerDrawChosen: z.catch(z.boolean(), false),
    stylusSeen: z.catch(z.boolean(), false),
    followWriting: z.catch(z.boolean(), false),
    lastSection: z.catch(z.nullable(z.enum(['learn', 'write'])), null),
    sortBy: z.catch(z.enum(SORT_ORDERS), 'modified'),
    homeScreenAdviceDismissed: z.catch(z.boolean(), false),
  }),
);
