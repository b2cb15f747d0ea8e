import { getDocumentAsync } from 'expo-document-picker';
import type { PickFile } from './pickFileContract';

export const pickFile: PickFile = async (work) => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return work({
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  });
};
