import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Label } from '@/components/common/Label';
import { sizeInWords } from '@/i18n/sizeInWords';
import type { Persistence } from '@/platform/windows/windowsContract';
import {
  bytesStored,
  homeScreen,
  requestPersistence,
  useBackupHistory,
  useDataJob,
} from '@/store/backup';
import { loadLibrary, useLibrary } from '@/store/library';

const dates = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** A fact that is not yet known keeps its room, so that no button moves under a finger. */
const shownWhen = (known: boolean, testID: string) =>
  known ? { testID } : { 'aria-hidden': true, style: { opacity: 0 } };

/** Where writing is kept, how much of it there is, and when it was last backed up. */
export function StorageFacts() {
  const { t } = useTranslation();
  const documents = useLibrary((library) => library.documents);
  const ready = useLibrary((library) => library.status === 'ready');
  const busy = useDataJob((data) => data.job !== null);
  const lastBackupAt = useBackupHistory((history) => history.lastBackupAt);
  const [keeping, setKeeping] = useState<Persistence>();
  const [bytes, setBytes] = useState<number>();

  useEffect(() => {
    void loadLibrary();
    requestPersistence().then(setKeeping, () => setKeeping('evictable'));
  }, []);
  useEffect(() => {
    if (!busy) bytesStored().then(setBytes, () => setBytes(undefined));
  }, [documents, busy]);

  return (
    <>
      <Label testID="data-place">
        {t(Platform.OS === 'web' ? 'data.inBrowser' : 'data.onDevice')}
      </Label>
      {Platform.OS === 'web' && keeping !== 'device' && homeScreen() !== 'notAdded' && (
        <Label
          {...shownWhen(keeping !== undefined, 'data-keeping')}
          variant="small"
          color={keeping === 'persistent' ? 'quietText' : 'cautionText'}
        >
          {t(`data.keeping.${keeping ?? 'evictable'}`)}
        </Label>
      )}
      <Label
        {...shownWhen(ready && bytes !== undefined, 'data-size')}
        variant="small"
        color="quietText"
      >
        {t('data.size', { count: documents.length, size: sizeInWords(bytes ?? 0) })}
      </Label>
      <Label testID="data-last-backup" variant="small" color="quietText">
        {lastBackupAt === null
          ? t('data.neverBackedUp')
          : t('data.lastBackup', { date: dates.format(lastBackupAt) })}
      </Label>
    </>
  );
}
