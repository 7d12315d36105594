import type { ServiceDependencies } from '@/api/dependencies';
import { createEmitter } from '@/lib/emitter';
import { createQueuedDatabase } from '@/repositories/database/queued-database';

import { createAddressServices } from './addresses';
import { createArchiveServices } from './archive';
import { createBackupServices } from './backup';
import { createDocumentServices } from './documents';
import { createMapServices } from './maps';
import { createNavigationServices } from './navigation';
import { createOffenceServices } from './offences';
import { createOperationServices } from './operations';
import { createRegionServices } from './regions';
import { createSettingsServices } from './settings';
import { deleteAllData } from './settings/delete-all-data';
import { createShiftServices } from './shifts';
import { openEncryptedDatabase } from './startup/open-encrypted-database';
import { createStartupService } from './startup/startup-service';
import { trackWrittenPaths } from './startup/tracked-file-store';
import { createTemplateServices } from './templates';

export type Services = ReturnType<typeof createServices>;

/** Creates every service without touching the device. */
export function createServices(dependencies: ServiceDependencies) {
  const database = createQueuedDatabase(() => openEncryptedDatabase(dependencies));
  const dataChanges = createEmitter();
  const fileStore = trackWrittenPaths(dependencies.fileStore);
  const context = { ...dependencies, database, fileStore, notifyDataChanged: dataChanges.emit };

  const regions = createRegionServices(context);
  const addresses = createAddressServices({ ...context, regions });
  const templates = createTemplateServices(context);
  const maps = createMapServices({ ...context, regions });
  const operations = createOperationServices({ ...context, addresses, templates });
  const navigation = createNavigationServices({ ...context, regions, addresses, operations });
  const archive = createArchiveServices({ ...context, operations, navigation });
  const documents = createDocumentServices({ ...context, regions, operations, archive });
  const shifts = createShiftServices({ ...context, operations, navigation, documents });
  const offences = createOffenceServices(context);
  const backup = createBackupServices({ ...context, operations });
  const settings = createSettingsServices({ ...context, operations });
  const startup = createStartupService(context, [settings.appLock, regions, operations, navigation, documents, shifts]);

  return {
    database,
    dataChanges,
    startup,
    regions,
    addresses,
    templates,
    maps,
    operations,
    navigation,
    archive,
    documents,
    shifts,
    offences,
    backup,
    settings,
    deleteAllData: () => deleteAllData(context, startup),
  };
}
