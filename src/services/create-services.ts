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
import { createTemplateServices } from './templates';

export type Services = ReturnType<typeof createServices>;

/** Creates every service without touching the device. A domain can use the ones created before it. */
export function createServices(dependencies: ServiceDependencies) {
  const database = createQueuedDatabase(() => openEncryptedDatabase(dependencies));
  const dataChanges = createEmitter();
  const context = { ...dependencies, database, notifyDataChanged: dataChanges.emit };

  const regions = createRegionServices(context);
  const c1 = { ...context, regions };
  const addresses = createAddressServices(c1);
  const c2 = { ...c1, addresses };
  const templates = createTemplateServices(c2);
  const c3 = { ...c2, templates };
  const maps = createMapServices(c3);
  const c4 = { ...c3, maps };
  const operations = createOperationServices(c4);
  const c5 = { ...c4, operations };
  const navigation = createNavigationServices(c5);
  const c6 = { ...c5, navigation };
  const archive = createArchiveServices(c6);
  const c7 = { ...c6, archive };
  const documents = createDocumentServices(c7);
  const c8 = { ...c7, documents };
  const shifts = createShiftServices(c8);
  const c9 = { ...c8, shifts };
  const offences = createOffenceServices(c9);
  const backup = createBackupServices(c9);
  const settings = createSettingsServices(c9);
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
