export { backUp, sendEditableCopy } from './backUp';
export { dismissOutcome, useDataJob, whileSettingsShown } from './dataJob';
export { eraseEverything } from './erase';
export { dismissReminder, isReminderDue, useBackupHistory } from './history';
export { reportUnfinishedRestore, restoreBackup } from './restoreBackup';
export { bytesStored, homeScreen, requestPersistence } from './storageFacts';
