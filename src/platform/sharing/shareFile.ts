import { saveFile } from './saveFile';
import { shareMenu } from './shareMenu';
import type { SharedFile } from './shareMenuContract';

/** Some browsers share no files, and the rest refuse once the tap is a few seconds old: they save. */
export async function shareFile(file: SharedFile): Promise<void> {
  if (!(await shareMenu.offer(file))) await saveFile({ ...file, chunks: [file.bytes] });
}
