import { restoreDocument } from '@/storage/library/trash';
import { listTrash } from '@/storage/library/trashListing';
import expected from '../fixtures/format-2-recovery/expected.json';
import { versionContents } from '../support/sittings';
import { storedLibrary } from '../support/storedLibrary';
import { everythingIn, pagesOf } from '../support/writer';

const { now, id, folderId, pages, versions } = expected;

// Of its three versions, one is whole pieces, one patches those, and one is still only in the log.
test.each(['with', 'without'])(
  'a stored deleted document is restored with its earlier versions, %s the index',
  async (index) => {
    const disk = storedLibrary('format-2-recovery');
    if (index === 'without') disk.stored.delete('index');
    const library = await disk.launch(() => now);
    expect(await listTrash(library)).toMatchObject([{ id, title: 'Rome', daysLeft: 27 }]);
    await restoreDocument(library, id);
    expect((await everythingIn(library)).documents).toMatchObject([{ folderId, ...pages }]);
    expect((await versionContents(library, id)).map(({ draft }) => pagesOf(draft))).toEqual(
      versions,
    );
  },
);
