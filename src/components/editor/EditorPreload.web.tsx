import { Suspense, use, useDeferredValue, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { create } from 'zustand';
import { FIRST_VIEW, type IdentifiedDetails } from '@/notebook/document/details';
import { Draft } from '@/notebook/document/draft';
import { Workspace } from './Workspace';

const BLANK: IdentifiedDetails = {
  id: '',
  title: '',
  folderId: null,
  paper: 'plain',
  pageColor: 'white',
};

const usePreloaded = create(() => false);

const unresolved = new Promise<null>(() => {});
/** Suspends for good, so that what is rendered before it is never mounted and runs no effect. */
const NeverReady = () => use(unresolved);

/**
 * Renders a blank editor once, at low priority, and throws it away. A browser compiles each
 * function at its first call, which would otherwise take half the time of mounting the first editor.
 */
export function EditorPreload() {
  const due = useDeferredValue(true, false);
  const done = usePreloaded();
  useEffect(() => {
    if (due) usePreloaded.setState(true);
  }, [due]);
  if (!due || done) return null;
  const document = { draft: new Draft(), view: FIRST_VIEW, saveView() {}, async close() {} };
  return (
    <ErrorBoundary fallback={null}>
      <Suspense>
        <Workspace document={document} info={BLANK} structure={() => null} onBack={() => {}} />
        <NeverReady />
      </Suspense>
    </ErrorBoundary>
  );
}
