import { files } from '@/storage/files';
import { host } from '@/storage/host';
import { Library } from '@/storage/library';

/** The one library on this device. Screens reach it through the stores. */
export const deviceLibrary = new Library(files, host);
