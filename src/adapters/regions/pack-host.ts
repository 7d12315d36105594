import { DownloadTask, File } from 'expo-file-system';

import type { FileStore } from '@/api/files';
import type { PackHost } from '@/api/regions/dependencies';
import { PACK_INDEX_FILE_NAME } from '@/models/regions/pack-index';

export function createPackHost(baseUrl: string, fileStore: FileStore): PackHost {
  const getUrl = (fileName: string) => `${baseUrl.replace(/\/$/, '')}/${fileName}`;

  return {
    async fetchIndex() {
      const response = await fetch(getUrl(PACK_INDEX_FILE_NAME), { headers: { 'Cache-Control': 'no-cache' } });
      if (!response.ok) {
        throw new Error(`${response.url} answered with status ${response.status}`);
      }
      return response.json();
    },
    async downloadFile(fileName, path, { signal, onProgress }) {
      const file = new File(fileStore.getUri(path));
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      const task = new DownloadTask(getUrl(fileName), file, {
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      try {
        await task.downloadAsync();
      } finally {
        task.release();
      }
    },
  };
}
