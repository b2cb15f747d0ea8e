import { i18n } from '@/i18n';
import { pickFile } from '@/platform/sharing/pickFile';
import type { IncomingFile } from '@/platform/sharing/pickFileContract';
import {
  checkBackup,
  deviceLibrary,
  hasUnfinishedRestore,
  isRefusal,
  markedAsRestoring,
  noFindings,
  restore,
  type Findings,
  type Restored,
} from '@/storage';
import { loadLibrary } from '../library';
import { done, failed, showOutcomeOf, startJob, useDataJob, type Outcome } from './dataJob';
import { isAllBackedUp, noteAllBackedUp } from './history';
import { explain, naming, whatToDo } from './messages';

const unfinished = (message: string): Outcome => ({ ...failed(message), unfinished: true });

function describe(restored: Restored, { harmed, mayLackOthers }: Findings): Outcome {
  const added = (['documents', 'folders', 'copies'] as const)
    .filter((kind) => restored[kind] > 0)
    .map((kind) => i18n.t(`data.restored.${kind}`, { count: restored[kind] }));
  const losses = (['partial', 'missing', 'wholeHere'] as const).flatMap((kind) =>
    naming(
      kind,
      harmed.filter(({ harm }) => harm === kind).map(({ title }) => title),
    ),
  );
  if (mayLackOthers) losses.push(i18n.t('data.restored.mayLackOthers'));
  if (losses.length === 0) return done(added.join(' ') || i18n.t('data.restored.nothing'));
  return failed([[...added, i18n.t('data.restored.damagedFile')].join(' '), ...losses].join('\n'));
}

function describeStop(error: unknown, { handled, documentCount }: Findings): Outcome {
  const where = documentCount
    ? i18n.t('data.stopped.after', { handled, count: documentCount })
    : i18n.t('data.stopped.partway');
  return unfinished(`${where} ${whatToDo(error, 'restore')}`);
}

async function restoreFrom(file: IncomingFile): Promise<Outcome> {
  const progress = startJob('restore');
  await checkBackup(file);
  await loadLibrary();
  const [startedAt, wasAllBackedUp] = [Date.now(), isAllBackedUp()];
  const findings = noFindings();
  try {
    const restored = await markedAsRestoring(deviceLibrary, () =>
      restore(deviceLibrary, file, progress, findings),
    );
    const outcome = describe(restored, findings);
    // What has just come out of a sound backup needs no other.
    if (wasAllBackedUp && !outcome.failed) noteAllBackedUp(startedAt);
    return outcome;
  } catch (error) {
    if (isRefusal(error)) throw error;
    return describeStop(error, findings);
  }
}

export const restoreBackup = () =>
  showOutcomeOf(() =>
    pickFile(restoreFrom).catch((error: unknown) => failed(explain(error, 'read'))),
  );

/** Tells of a restore that a failure or a kill stopped, unless there is something newer to tell. */
export async function reportUnfinishedRestore(): Promise<void> {
  if (!(await hasUnfinishedRestore(deviceLibrary).catch(() => false))) return;
  const { job, outcome } = useDataJob.getState();
  if (!job && !outcome)
    useDataJob.setState({ outcome: unfinished(i18n.t('data.stopped.earlier')) });
}
