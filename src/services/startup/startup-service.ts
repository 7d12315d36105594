import { createStore, type StoreApi } from 'zustand/vanilla';

import { TEMPORARY_DIRECTORY } from '@/api/files';
import { NewerDatabaseError } from '@/repositories/database/migrate-database';
import type { BackgroundService, ServiceContext } from '@/services/service-context';

import { DatabaseKeyError } from './open-encrypted-database';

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
      try {
        await context.database.runQuery('SELECT 1');
        await context.fileStore.deletePath(TEMPORARY_DIRECTORY);
      } catch (error) {
        store.setState({ status: classifyFailure(error) });
        return;
      }
      const startedServices = Promise.all(services.map((service) => service.start()));
      store.setState({ status: 'ready' });
      await startedServices;
    },
    stop() {
      services.forEach((service) => service.stop());
    },
  };
}
