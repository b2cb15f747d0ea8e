import * as z from '@/schema/zod';
import { shallow } from 'zustand/shallow';
import type { DocumentInfo } from '@/notebook/document/details';
import { correctionsFor } from '@/notebook/listing';
import { persistedStore } from './persistedStore';

/** Kept apart from the documents, since it may be today's clock that is wrong. */
export const useDateCorrections = persistedStore(
  'dates',
  z.object({ corrections: z.catch(z.record(z.string(), z.number()), {}) }),
);

export function correctFutureDates(documents: readonly DocumentInfo[]): void {
  const known = useDateCorrections.getState().corrections;
  const corrections = correctionsFor(documents, known, Date.now());
  if (!shallow(corrections, known)) useDateCorrections.setState({ corrections });
}
