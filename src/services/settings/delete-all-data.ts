import type { QueuedDatabase } from '@/repositories/database/queued-database';
import type { BackgroundService, ServiceContext } from '@/services/service-context';

/** Returns the app to the state of a fresh install and restarts it. Works without a readable database. */
export async function deleteAllData(
  context: ServiceContext & { database: QueuedDatabase },
  startup: BackgroundService,
): Promise<void> {
  startup.stop();
  await context.locationProvider.stopBackgroundUpdates();
  await context.liveDisplay.endDisplay();
  await context.mapCache.clear();
  await context.fileStore.deletePath('');
  await context.fileStore.clearCache();
  // The file goes before its key: a file without a key would lead to the recovery screen.
  await context.database.close(async () => {
    await context.databaseFile.delete();
    await context.keyStore.deleteKey();
  });
  context.settingsStorage.clear();
  await context.appLifecycle.restartApp();
}
