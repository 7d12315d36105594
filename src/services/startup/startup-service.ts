import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlReader } from '@/api/database';
import { TEMPORARY_DIRECTORY } from '@/api/files';
import { NewerDatabaseError } from '@/repositories/database/migrate-database';
import type { BackgroundService } from '@/services/service-context';

import { DatabaseKeyError } from './open-encrypted-database';
import { deleteOrphanFiles } from './orphan-files';
import type { TrackedFileStore } from './tracked-file-store';

export type StartupFailure = 'keyUnavailable' | 'newerDatabase' | 'unreadable';
type StartupStatus = 'opening' | 'ready' | StartupFailure;

export interface StartupService extends BackgroundService {
  store: StoreApi<{ status: StartupStatus }>;
}

function classifyFailure(error: unknown): StartupFailure {
  if (error instanceof DatabaseKeyError) {
    return 'keyUnavailable';
  }
  return error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadable';
}

export function createStartupService(
  { database, fileStore }: { database: SqlReader; fileStore: TrackedFileStore },
  services: BackgroundService[],
): StartupService {
  const store = createStore<{ status: StartupStatus }>(() => ({ status: 'opening' }));

  return {
    store,
    async start() {
      try {
        await database.runQuery('SELECT 1');
        await fileStore.deletePath(TEMPORARY_DIRECTORY);
      } catch (error) {
        store.setState({ status: classifyFailure(error) });
        return;
      }
      const startedServices = Promise.all(services.map((service) => service.start()));
      store.setState({ status: 'ready' });
      await startedServices;
      await deleteOrphanFiles(database, fileStore);
    },
    stop() {
      services.forEach((service) => service.stop());
    },
  };
}
