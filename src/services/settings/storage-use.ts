import { REGION_DIRECTORY, TEMPORARY_DIRECTORY } from '@/api/files';
import { getDatabaseByteCount } from '@/repositories/database/schema-catalog';
import type { ServiceContext } from '@/services/service-context';

export const STORAGE_CATEGORIES = ['database', 'media', 'pdfs', 'regions', 'temporary'] as const;

type StorageCategory = (typeof STORAGE_CATEGORIES)[number];

export interface StorageUse {
  byteCounts: Record<StorageCategory, number>;
  freeByteCount: number;
}

function getCategory(path: string): StorageCategory {
  if (path.startsWith(`${REGION_DIRECTORY}/`)) {
    return 'regions';
  }
  if (path.startsWith(`${TEMPORARY_DIRECTORY}/`)) {
    return 'temporary';
  }
  return path.endsWith('.pdf') ? 'pdfs' : 'media';
}

export async function measureStorageUse({ database, fileStore }: ServiceContext): Promise<StorageUse> {
  const byteCounts = { database: await getDatabaseByteCount(database), media: 0, pdfs: 0, regions: 0, temporary: 0 };
  for (const { path, byteCount } of await fileStore.listFiles('')) {
    byteCounts[getCategory(path)] += byteCount;
  }
  return { byteCounts, freeByteCount: await fileStore.getFreeByteCount() };
}
