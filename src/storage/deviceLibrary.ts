import { files } from '@/platform/files/files';
import { timeSlices } from '@/platform/scheduling/timeSlices';
import { windows } from '@/platform/windows/windows';
import { Autosave } from './autosave/autosave';
import { Library } from './library/library';

/** The one library on this device. */
export const deviceLibrary = new Library(files, windows, { newPause: timeSlices });

export const autosave = new Autosave(deviceLibrary);
