import { applySplice, type Splice } from '../text/splice';
import type { TextBlock } from './marks';

export const isPlanLabel = ({ planLabel }: TextBlock) => planLabel !== undefined;

/**
 * Cuts a plan's name from its block, or its part up to the colon if the rest has been reworded.
 * The block takes typing like any other, and the writer's own words are never cut.
 */
export function labelRemoval({ text, planLabel = '' }: TextBlock): Splice {
  const name = [planLabel, planLabel.replace(/:.*/, ':')].find((one) => one && text.includes(one));
  if (!name) return { at: 0, cut: 0, text: '' };
  const at = text.indexOf(name);
  const rest = text.slice(at + name.length).trimStart();
  return { at, cut: text.length - at - rest.length, text: '' };
}

export function withoutPlanLabel(block: TextBlock): TextBlock {
  if (!isPlanLabel(block)) return block;
  return { ...block, text: applySplice(block.text, labelRemoval(block)) };
}
