import * as z from '@/schema/zod';
import { deviceLibrary } from '@/storage';
import { persistedStore } from '../persistedStore';

const TWO_WEEKS_MS = 14 * 24 * 60 * 60 * 1000;

const date = z.catch(z.nullable(z.number().check(z.gte(0), z.lte(8e15))), null);

export const useBackupHistory = persistedStore(
  'backups',
  z.object({
    lastBackupAt: date,
    /** All that was written before this is in some backup. */
    backedUpUntil: date,
    /** The first change after that. It is kept, since a document has only the date of its last. */
    changedSince: date,
    reminderDismissedAt: date,
  }),
);

type History = ReturnType<typeof useBackupHistory.getState>;

/** A date that has yet to come is from a wrong clock, and must not silence the reminder. */
const ifPast = (date: number | null, now: number) => (date !== null && date <= now ? date : 0);

/** Null if no document has changed since it was backed up. */
function firstChange(): number | null {
  const now = Date.now();
  const { backedUpUntil, changedSince } = useBackupHistory.getState();
  const isLater = (date: number) => date > ifPast(backedUpUntil, now);
  const dates = [...deviceLibrary.entries.values()]
    .flatMap(({ details, writtenAt }) =>
      details.kind === 'document' ? [details.createdAt, writtenAt] : [],
    )
    .filter(isLater);
  if (dates.length === 0) return null;
  return [...dates, changedSince ?? 0].filter(isLater).reduce((a, b) => Math.min(a, b), now);
}

export const isAllBackedUp = () => firstChange() === null;

export const noteChanges = () => useBackupHistory.setState({ changedSince: firstChange() });

export function noteAllBackedUp(backedUpUntil: number): void {
  useBackupHistory.setState({ backedUpUntil });
  noteChanges();
}

export function noteBackup(startedAt: number, { isComplete }: { isComplete: boolean }): void {
  useBackupHistory.setState({ lastBackupAt: startedAt });
  if (isComplete) noteAllBackedUp(startedAt);
}

/** Dismissing it starts the two weeks again. */
export function isReminderDue({ changedSince, reminderDismissedAt }: History): boolean {
  if (changedSince === null) return false;
  const now = Date.now();
  return now - Math.max(changedSince, ifPast(reminderDismissedAt, now)) >= TWO_WEEKS_MS;
}

export const dismissReminder = () => useBackupHistory.setState({ reminderDismissedAt: Date.now() });
