import { i18n } from '@/i18n';
import { deviceLibrary, scan, StorageError } from '@/storage';
import { loadLibrary } from '../library';
import { clearPersistedStores } from '../persistedStore';
import { useSettings } from '../settings';
import { matchSyncSetting } from '../sync';
import { done, failed, showOutcomeOf, startJob } from './dataJob';

/** Sync stops first, so that nothing is deleted from a cloud or returns. */
async function erase() {
  startJob('erase');
  const { syncEnabled } = useSettings.getState();
  useSettings.setState({ syncEnabled: false });
  await matchSyncSetting();
  await loadLibrary();
  await deviceLibrary.erase().catch(async (error: unknown) => {
    await scan(deviceLibrary);
    useSettings.setState({ syncEnabled });
    throw error;
  });
  await clearPersistedStores();
  return done(i18n.t('data.erased'));
}

const explain = (error: unknown) =>
  failed(i18n.t(error instanceof StorageError ? 'data.eraseElsewhere' : 'data.failed.erase'));

/** Erases this device alone. */
export const eraseEverything = () => showOutcomeOf(() => erase().catch(explain));
