import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import type { FilePicker, FileStore, Sharing } from '@/api/files';

export const filePicker: FilePicker = {
  async pickFile() {
    const result = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
    return result.canceled ? null : result.assets[0];
  },
};

export function createSharing(fileStore: FileStore): Sharing {
  return { shareFile: (path, mimeType) => shareAsync(fileStore.getUri(path), { mimeType }) };
}
