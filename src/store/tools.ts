import * as z from '@/schema/zod';
import { create } from 'zustand';
import { INK_COLORS, type InkColor, type Nib } from '@/ink/stroke';
import type { Tool } from '@/notebook/editor/editor';
import { ERASER_MODES } from '@/notebook/tools/eraser';
import { persistedStore } from './persistedStore';

export const TOOL_NAMES = ['pen', 'marker', 'eraser', 'lasso', 'space'] as const;
export type NibSize = 'finest' | 'fine' | 'medium' | 'broad';

export const NIB_COLORS: Record<Nib, readonly InkColor[]> = {
  pen: ['default', 'blue', 'red', 'green', 'orange'],
  marker: ['yellow', 'blue', 'red', 'green', 'orange'],
};

const NIB_WIDTHS: Record<Nib, Partial<Record<NibSize, number>>> = {
  pen: { finest: 0.5, fine: 1, medium: 1.5, broad: 3 },
  marker: { fine: 8, medium: 14, broad: 20 },
};

export const sizesOf = (nib: Nib) => Object.keys(NIB_WIDTHS[nib]) as NibSize[];

const nibChoice = (nib: Nib, color: InkColor) =>
  z.catch(z.object({ color: z.enum(INK_COLORS), size: z.enum(sizesOf(nib)) }), {
    color,
    size: 'medium',
  });

export const useToolChoices = persistedStore(
  'tools',
  z.object({
    pen: nibChoice('pen', 'default'),
    marker: nibChoice('marker', 'yellow'),
    eraser: z.catch(z.enum(ERASER_MODES), 'stroke'),
  }),
);

const INITIAL_TOOLS = { tool: 'pen' as (typeof TOOL_NAMES)[number], ruler: false, keyboard: false };

/** What is in hand. Every document opens with the pen, never the eraser. */
export const useActiveTools = create(() => INITIAL_TOOLS);

export const resetActiveTools = () => useActiveTools.setState(INITIAL_TOOLS);

/** A stroke over typed text is meant to mark it, so the keyboard puts other tools away. */
export const switchKeyboard = (keyboard: boolean) =>
  useActiveTools.setState(({ tool }) => ({ keyboard, tool: tool === 'marker' ? tool : 'pen' }));

export function activeTool(): Tool {
  const { tool } = useActiveTools.getState();
  const choices = useToolChoices.getState();
  if (tool === 'lasso' || tool === 'space') return { name: tool };
  if (tool === 'eraser') return { name: 'eraser', mode: choices.eraser };
  const { color, size } = choices[tool];
  return { name: 'ink', style: { nib: tool, color, width: NIB_WIDTHS[tool][size]! } };
}
