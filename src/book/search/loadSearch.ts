import { loadGlossary } from '../glossary';
import type { Findings } from './createSearch';

export type Search = (query: string) => Findings;

let search: Promise<Search> | undefined;

/** Reads the index on first use, and keeps it. */
export async function loadSearch(): Promise<Search> {
  const [{ createSearch }, { searchIndex }, glossary] = await Promise.all([
    import('./createSearch'),
    import('./searchIndex.generated'),
    loadGlossary(),
  ]);
  return (search ??= createSearch(searchIndex, glossary));
}
