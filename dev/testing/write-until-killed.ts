// A child process of the process death test: it prints each acknowledged write, and kills itself at a given SQL call.
import { writeSync } from 'node:fs';

import type { DatabaseFile } from '@/api/database';

import { DEMO_ADDRESSES } from '../demo-region/locations';
import { createEncryptedDatabaseFile } from './encrypted-database-file';
import { createFakes, startTestApp } from './test-app';

const [databasePath, key, fatalCallIndex] = process.argv.slice(2);
const STDOUT = 1;

function killAtFatalCall(databaseFile: DatabaseFile): DatabaseFile {
  let callIndex = 0;

  function countCall<Result>(result: Result): Result {
    if (callIndex++ === Number(fatalCallIndex)) {
      process.kill(process.pid, 'SIGKILL');
    }
    return result;
  }

  return {
    ...databaseFile,
    async open(databaseKey) {
      const connection = await databaseFile.open(databaseKey);
      return {
        ...connection,
        runStatement: (sql, parameters) => countCall(connection.runStatement(sql, parameters)),
        runScript: (sql) => countCall(connection.runScript(sql)),
      };
    },
  };
}

async function writeOperations(): Promise<never> {
  const fakes = createFakes({ databaseFile: killAtFatalCall(createEncryptedDatabaseFile(databasePath)) });
  await fakes.keyStore.setKey(key);
  const { operations } = (await startTestApp(fakes)).services;
  const acknowledgeRow = (table: string, { id }: { id: string }) => writeSync(STDOUT, `${table} ${id}\n`);

  for (;;) {
    const operation =
      (await operations.getActiveOperation()) ??
      (await operations.startOperation({ address: DEMO_ADDRESSES.hauptstrasse12 }));
    acknowledgeRow('operations', operation);
    const vehicle = await operations.addVehicle(operation.id, `Peter ${fakes.random.createId().slice(0, 8)}`);
    acknowledgeRow('vehicle_deployments', vehicle);
    acknowledgeRow('vehicle_tasks', await operations.assignTask(operation.id, vehicle.id, 'Absperren'));
    await operations.endOperation(operation.id);
    acknowledgeRow('operation_addenda', await operations.addAddendum(operation.id, 'Nachtrag'));
  }
}

void writeOperations();
