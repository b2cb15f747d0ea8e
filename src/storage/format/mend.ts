import { remove } from '@/notebook/document/commands';
import type { Draft } from '@/notebook/document/draft';
import { hasWords } from '@/notebook/document/marks';
import type { Steps } from '@/work/steps';

/** Drops the blocks that damage left with no words, and counts the sheets of what is left. */
export function* mending(draft: Draft): Steps {
  yield* draft.text.layOutInSteps();
  draft.perform(remove({ blocks: draft.blocks.filter((block) => !hasWords(block)) }));
  draft.countSheets();
}
