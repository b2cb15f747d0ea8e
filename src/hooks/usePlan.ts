import { randomUUID } from 'expo-crypto';
import { useCallback, useSyncExternalStore } from 'react';
import type { Editor } from '@/notebook/editor/editor';
import { isPlanLabel } from '@/notebook/document/planLabels';
import { addPlan, clearPlan, repeatPart, type PlanPart } from '@/notebook/editor/plan';

/** The paragraph names on an open page. Each change is one undo step. */
export function usePlan(editor: Editor) {
  const { draft } = editor;
  const subscribe = useCallback((listener: () => void) => draft.onEdit(listener), [draft]);
  return {
    onPage: useSyncExternalStore(subscribe, () => draft.blocks.some(isPlanLabel)),
    add: (parts: PlanPart[]) => editor.perform(addPlan(parts, randomUUID)),
    repeat: (parts: PlanPart[], index: number) =>
      editor.perform(repeatPart(parts, index, randomUUID())),
    clear: () => editor.perform(clearPlan),
  };
}
