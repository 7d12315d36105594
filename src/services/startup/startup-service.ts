import { createStore, type StoreApi } from 'zustand/vanilla';

import { type StoredFile, TEMPORARY_DIRECTORY } from '@/api/files';
import { NewerDatabaseError } from '@/repositories/database/migrate-database';
import type { BackgroundService, ServiceContext } from '@/services/service-context';

import { DatabaseKeyError } from './open-encrypted-database';
import { deleteOrphanFiles } from './orphan-files';

export type StartupFailure = 'keyUnavailable' | 'newerDatabase' | 'unreadable';
export type StartupStatus = 'opening' | 'ready' | StartupFailure;

export interface StartupService extends BackgroundService {
  store: StoreApi<{ status: StartupStatus }>;
}

function classifyFailure(error: unknown): StartupFailure {
  if (error instanceof DatabaseKeyError) {
    return 'keyUnavailable';
  }
  return error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadable';
}

export function createStartupService(context: ServiceContext, services: BackgroundService[]): StartupService {
  const store = createStore<{ status: StartupStatus }>(() => ({ status: 'opening' }));

  return {
    store,
    async start() {
      let filesAtLaunch: StoredFile[];
      try {
        await context.database.runQuery('SELECT 1');
        await context.fileStore.deletePath(TEMPORARY_DIRECTORY);
        // Listed before any screen can write, so that a file whose row is about to follow is not among them.
        filesAtLaunch = await context.fileStore.listFiles('');
      } catch (error) {
        store.setState({ status: classifyFailure(error) });
        return;
      }
      const startedServices = Promise.all(services.map((service) => service.start()));
      store.setState({ status: 'ready' });
      await Promise.all([startedServices, deleteOrphanFiles(context, filesAtLaunch)]);
    },
    stop() {
      services.forEach((service) => service.stop());
    },
  };
}
