import { randomUUID } from 'expo-crypto';
import { useCallback, useRef } from 'react';
import { i18n } from '@/i18n';
import type { DocumentView } from '@/notebook/document/details';
import { addPlan, type PlanPart } from '@/notebook/editor/plan';
import { reasonOf } from '@/storage';
import { createDocument, openDocument } from '@/store/library';
import { useSettings } from '@/store/settings';
import { showToast } from '@/store/toast';

interface Plan {
  title: string;
  parts: PlanPart[];
  view: Partial<DocumentView>;
}

async function createPlan({ title, parts, view }: Plan): Promise<string | undefined> {
  const paper = useSettings.getState().defaultPaper;
  const id = await createDocument({ title, folderId: null, paper, pageColor: 'black' });
  if (!id) return undefined;
  const document = await openDocument(id);
  document.draft.perform(addPlan(parts, randomUUID));
  document.saveView(view);
  await document.close();
  return id;
}

/** Makes a document that holds a plan. Asking again while one is being made does nothing. */
export function useStartPlan(onStarted: (documentId: string) => void) {
  const busy = useRef(false);
  return useCallback(
    async (plan: Plan) => {
      if (busy.current) return;
      busy.current = true;
      const id = await createPlan(plan).catch((error: unknown) =>
        showToast(i18n.t(`data.errors.${reasonOf(error)}`)),
      );
      busy.current = false;
      if (id) onStarted(id);
    },
    [onStarted],
  );
}
