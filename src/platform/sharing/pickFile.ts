import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { PickFile } from './pickFileContract';

/** iOS hands over a copy in a temporary folder, where no writing may stay. Android, the original. */
const TEMPORARY_COPY = /^file:.*\/tmp\/[^/]+-Inbox\//;

export const pickFile: PickFile = async (work) => {
  const picked = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  if (!picked) return null;
  const file = new File(picked.uri);
  try {
    return await work({
      size: file.size,
      async read(offset, length) {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
    });
  } finally {
    if (TEMPORARY_COPY.test(picked.uri)) file.delete();
  }
};
