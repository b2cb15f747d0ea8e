import { windows } from '@/platform/windows/windows';
import { deviceLibrary } from '@/storage';

export const requestPersistence = () => windows.requestPersistence();

export const homeScreen = () => windows.homeScreen();

export async function bytesStored(): Promise<number> {
  return (await deviceLibrary.files.list()).reduce((sum, { size }) => sum + size, 0);
}
