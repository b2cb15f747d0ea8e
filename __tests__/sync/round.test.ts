import { FIRST_VIEW } from '@/notebook/document/details';
import { EditSession } from '@/storage/autosave/editSession';
import { saveIndex } from '@/storage/library/libraryIndex';
import { changeItem, createItem, deleteItem } from '@/storage/library/organize';
import { deleteForGood, restoreDocument, trashDocument } from '@/storage/library/trash';
import { syncRound } from '../../src/sync/round';
import { memoryCloud } from '../support/memoryCloud';
import { MemoryDisk } from '../support/memoryDisk';
import { deletedTexts, sit } from '../support/sittings';
import {
  backupBytes,
  draw,
  everythingIn,
  listed,
  newDocument,
  noPause,
  restoreBytes,
  titlesIn,
  type,
  write,
} from '../support/writer';

let cloud, disk: MemoryDisk, tablet, phone, id: string, now: number;

const sync = async (...libraries) => {
  for (const library of libraries) await syncRound(library, cloud, noPause);
};
const stateOn = (library) =>
  listed(library, true).documents.find((info) => info.id === id).syncState;
const say = (library, text: string) => write(library, id, (draft) => type(draft, text));
const textsOn = async (library) =>
  Object.fromEntries(
    (await everythingIn(library)).documents.map(({ title, text }) => [title, text[0]?.at(-1)]),
  );

beforeEach(async () => {
  [cloud, disk, now] = [memoryCloud(), new MemoryDisk(), 1000];
  tablet = await disk.launch(() => (now += 10));
  phone = await new MemoryDisk().launch(() => (now += 10));
  id = await newDocument(tablet, 'Essay');
  await say(tablet, 'first');
});

test('a document goes from local to pending to synced, and pending survives a restart', async () => {
  expect([listed(tablet).documents[0].syncState, stateOn(tablet)]).toEqual(['local', 'pending']);
  await sync(tablet);
  expect(stateOn(tablet)).toBe('synced');
  await write(tablet, id, (_, session) => session.saveView({ ...FIRST_VIEW, top: 9 }));
  expect(stateOn(tablet)).toBe('synced');
  await say(tablet, 'second');
  disk.kill();
  expect(stateOn(await disk.launch())).toBe('pending');
});

test('an edit made during an upload stays pending', async () => {
  const slow = {
    ...cloud,
    push: (...given) => say(tablet, 'meanwhile').then(() => cloud.push(...given)),
  };
  expect(await syncRound(tablet, slow, noPause)).toBe(false);
  expect(stateOn(tablet)).toBe('pending');
  await sync(tablet, phone);
  expect(await textsOn(phone)).toEqual({ Essay: 'meanwhile' });
});

describe('an upload whose answer was lost', () => {
  beforeEach(async () => {
    const deaf = {
      ...cloud,
      push: (...given) => cloud.push(...given).then(() => Promise.reject(new Error('Lost'))),
    };
    await expect(syncRound(tablet, deaf, noPause)).rejects.toThrow('Lost');
  });

  test('is no conflict, even after more edits', async () => {
    await say(tablet, 'second');
    await sync(tablet, phone);
    expect(await textsOn(phone)).toEqual({ Essay: 'second' });
  });

  test('is no conflict with the edits that another device made to it', async () => {
    for (const text of ['second', 'third']) {
      await sync(phone);
      await say(phone, text);
    }
    await sync(phone, tablet);
    expect(await textsOn(tablet)).toEqual({ Essay: 'third' });
  });

  test('stays deleted when another device deletes it', async () => {
    await sync(phone);
    await deleteItem(phone, id);
    await sync(phone, tablet, phone);
    expect([titlesIn(tablet), titlesIn(phone)]).toEqual([[], []]);
  });

  test('stays restored when both devices had deleted it', async () => {
    const backup = await backupBytes(tablet);
    await sync(phone);
    for (const library of [phone, tablet]) await deleteItem(library, id);
    await restoreBytes(tablet, backup);
    await sync(phone, tablet, phone);
    expect([titlesIn(tablet), titlesIn(phone)]).toEqual([['Essay'], ['Essay']]);
  });

  test('is kept beside the other when both devices went on to edit it', async () => {
    await say(tablet, 'older');
    await sync(phone);
    await say(phone, 'newer');
    await sync(phone, tablet);
    expect(await textsOn(tablet)).toEqual({ Essay: 'newer', 'Essay (conflict copy)': 'older' });
  });
});

test('a document that is restored while its delete is being uploaded stays restored', async () => {
  const backup = await backupBytes(tablet);
  await sync(tablet, phone);
  await deleteItem(tablet, id);
  const slow = {
    ...cloud,
    push: (...given) => restoreBytes(tablet, backup).then(() => cloud.push(...given)),
  };
  await syncRound(tablet, slow, noPause);
  await sync(tablet, phone);
  expect([titlesIn(tablet), titlesIn(phone)]).toEqual([['Essay'], ['Essay']]);
});

test('one backup restored on two devices is no conflict', async () => {
  await restoreBytes(phone, await backupBytes(tablet));
  await sync(tablet, phone, tablet);
  expect([titlesIn(tablet), titlesIn(phone)]).toEqual([['Essay'], ['Essay']]);
});

describe('once both devices have a document', () => {
  beforeEach(() => sync(tablet, phone));

  test('an ordinary edit is no conflict, even from a clock that is behind', async () => {
    now = 0;
    await say(phone, 'second');
    await sync(phone, tablet);
    expect(await textsOn(tablet)).toEqual({ Essay: 'second' });
  });

  test.each(['newer', 'older'])(
    'the newest wins and the older is kept once, when the %s syncs first',
    async (first) => {
      await say(tablet, 'older');
      await say(phone, 'newer');
      await (first === 'newer' ? sync(phone, tablet) : sync(tablet, phone));
      await sync(tablet, phone, tablet);
      for (const library of [tablet, phone]) {
        expect(await textsOn(library)).toEqual({
          Essay: 'newer',
          'Essay (conflict copy)': 'older',
        });
        expect(listed(library).documents.map(({ syncState }) => syncState)).toEqual([
          'synced',
          'synced',
        ]);
      }
    },
  );

  test('a conflict copy keeps within the title limit', async () => {
    await changeItem(tablet, id, { title: '😀'.repeat(120) });
    await say(phone, 'newer');
    await sync(phone, tablet);
    expect(titlesIn(tablet)).toEqual(['Essay', `${'😀'.repeat(104)} (conflict copy)`]);
  });

  test.each(['edit', 'delete'])(
    'an edit beats a later delete, when the %s syncs first',
    async (first) => {
      await say(phone, 'edited');
      await deleteItem(tablet, id);
      await (first === 'edit' ? sync(phone, tablet) : sync(tablet, phone, tablet));
      expect([await textsOn(tablet), await textsOn(phone)]).toEqual([
        { Essay: 'edited' },
        { Essay: 'edited' },
      ]);
    },
  );

  test('a delete spreads, stays, and for good leaves no writing; a restore undoes it', async () => {
    const backup = await backupBytes(phone);
    await deleteItem(phone, id);
    await sync(phone, tablet, phone, tablet);
    await deleteForGood(tablet, [id]);
    expect([titlesIn(tablet), titlesIn(phone), disk.holds('first')]).toEqual([[], [], false]);
    expect(Buffer.from(cloud.records.get(id).data).includes('Essay')).toBe(false);
    await restoreBytes(tablet, backup);
    await sync(tablet, phone);
    expect(await textsOn(phone)).toEqual({ Essay: 'first' });
  });

  test('only the fact of a deletion is sent, and it arrives in Recently deleted', async () => {
    await sit(tablet, id, (draft) => type(draft, 'second'));
    await sync(tablet, phone);
    const sent = () => Buffer.from(cloud.records.get(id).data).toString('latin1');
    expect(sent()).not.toMatch(/first|versions/);
    await trashDocument(tablet, id);
    await sync(tablet, phone);
    expect(sent()).not.toMatch(/Essay|first|second|block/);
    expect([titlesIn(phone), await deletedTexts(phone)]).toEqual([[], ['second']]);

    const { revision } = cloud.records.get(id);
    await deleteForGood(tablet, [id]);
    await sync(tablet, phone);
    expect([cloud.records.get(id).revision, await deletedTexts(phone)]).toEqual([
      revision,
      ['second'],
    ]);
    await restoreDocument(phone, id);
    await sync(phone, tablet);
    expect(await textsOn(tablet)).toEqual({ Essay: 'second' });
  });

  test('Undo during the upload of a deletion stands, and leaves nothing in Recently deleted', async () => {
    await trashDocument(tablet, id);
    const push = (...given) => restoreDocument(tablet, id).then(() => cloud.push(...given));
    await syncRound(tablet, { ...cloud, push }, noPause);
    await sync(phone, tablet, phone);
    for (const library of [tablet, phone])
      expect([await textsOn(library), await deletedTexts(library)]).toEqual([
        { Essay: 'first' },
        [],
      ]);
  });

  test.each([
    ['an edit', (library) => say(library, 'edited'), { Essay: 'edited' }],
    ['a deletion', (library) => deleteItem(library, id), {}],
  ])('%s that arrives leaves what is in Recently deleted', async (_, act, texts) => {
    await say(tablet, 'never sent');
    await trashDocument(tablet, id);
    await act(phone);
    await sync(phone, tablet, phone, tablet);
    expect([await textsOn(tablet), await deletedTexts(tablet)]).toEqual([texts, ['never sent']]);
  });

  test('it is not up to date while an item cannot be read, whatever the index says', async () => {
    await saveIndex(tablet);
    await say(tablet, 'second');
    disk.kill();
    disk.unreadable.add(`${id}/1.journal`);
    tablet = await disk.launch();
    expect(await syncRound(tablet, cloud, noPause)).toBe(false);
    disk.unreadable.clear();
    await sync(tablet, phone);
    expect([await syncRound(tablet, cloud, noPause), await textsOn(phone)]).toEqual([
      true,
      { Essay: 'second' },
    ]);
  });

  test('a document whose folder was deleted elsewhere is unfiled', async () => {
    const folderId = await createItem(tablet, { kind: 'folder', name: 'History' });
    await sync(tablet, phone);
    await changeItem(phone, id, { folderId });
    await deleteItem(tablet, folderId);
    await sync(tablet, phone);
    expect(listed(phone)).toMatchObject({ folders: [], documents: [{ id, folderId: null }] });
  });

  test('a pull waits for the editor to close, in the conflict state, and loses neither side', async () => {
    await say(phone, 'from the phone');
    await sync(phone);
    const session = await EditSession.open(tablet, id);
    type(session.draft, 'still typing');
    expect(await syncRound(tablet, cloud, noPause)).toBe(false);
    expect([stateOn(tablet), await textsOn(tablet)]).toEqual([
      'conflict',
      { Essay: 'still typing' },
    ]);
    await session.close();
    expect(await syncRound(tablet, cloud, noPause)).toBe(true);
    expect(await textsOn(tablet)).toEqual({
      Essay: 'still typing',
      'Essay (conflict copy)': 'from the phone',
    });
  });

  test('a record that found the disk full is pulled again', async () => {
    await say(phone, 'second');
    await sync(phone);
    disk.capacity = disk.used;
    expect(await syncRound(tablet, cloud, noPause)).toBe(false);
    disk.capacity = Infinity;
    await sync(tablet);
    expect(await textsOn(tablet)).toEqual({ Essay: 'second' });
  });

  test('a spoilt record changes nothing, holds up no other, and is never up to date', async () => {
    await say(phone, 'second');
    await newDocument(phone, 'Other');
    await sync(phone);
    cloud.records.get(id).data[60] ^= 1;
    expect(await syncRound(tablet, cloud, noPause)).toBe(false);
    expect(await textsOn(tablet)).toEqual({ Essay: 'first', Other: undefined });
  });

  test('a damaged copy never replaces the whole one in the cloud', async () => {
    await write(tablet, id, (draft) => draw(draft));
    await sync(tablet);
    const bytes = disk.stored.get(`${id}/1.journal`);
    bytes[Buffer.from(bytes).indexOf('first')] ^= 1;
    disk.kill();
    tablet = await disk.launch();
    await write(tablet, id, (draft) => draw(draft));
    await sync(tablet, phone);
    expect(await textsOn(phone)).toEqual({ Essay: undefined, 'Essay (conflict copy)': 'first' });
  });
});
