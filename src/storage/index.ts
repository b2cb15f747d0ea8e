// The only way into storage from the rest of the app. docs/formats.md describes what lies behind it.

export { autosave, deviceLibrary } from './deviceLibrary';
export type { OpenDocument } from './autosave/autosave';
export { reasonOf, StorageError, type StorageErrorReason } from './errors';

// The library and its documents
export type { Library, SaveFailure } from './library/library';
export { scan, sweep } from './library/libraryIndex';
export { duplicateItem } from './library/duplicate';
export { SearchCache } from './library/searchCache';
export { listingOf } from './library/listing';
export { changeItem, createItem, deleteItem } from './library/organize';
export { loadThumbnail } from './library/thumbnails';

// Recently deleted, and earlier versions
export { deleteForGood, restoreDocument, trashDocument, trashOf } from './library/trash';
export {
  bytesIn,
  deletedIdsIn,
  expireTrash,
  KEPT_DAYS,
  listTrash,
  type DeletedDocument,
} from './library/trashListing';
export {
  copyVersion,
  earlierVersions,
  type EarlierVersion,
  type VersionContent,
} from './versions/earlierVersions';

// Backups
export type { Progress } from './backup/backupFormat';
export { checkBackup } from './backup/readBackup';
export { noFindings, restore, type Findings, type Restored } from './backup/restore';
export {
  forgetUnfinishedRestore,
  hasUnfinishedRestore,
  isRefusal,
  markedAsRestoring,
} from './backup/restoreMark';
export { backupOf, backupOfItems, liveEntries } from './backup/writeBackup';

// Whole items, for sync
export { packItem } from './format/checkpoint';
export { copyOf, isLive, type Item } from './format/item';
export type { SyncMark } from './format/metadata';
export { unpackItem } from './format/unpack';
export type { Journal } from './journal/journal';
export { keepCopy, replaceItem } from './library/copies';
export { comparingWriting } from './library/sameWriting';
export { syncCursorOf, syncStateOf } from './library/syncState';
