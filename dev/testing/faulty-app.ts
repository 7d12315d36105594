import type { FakeApp } from '../fake-app';
import { createMemoryDatabaseFile } from './node-host';
import { createFakes, startTestApp } from './test-app';

const FILE_WRITES = ['writeBytes', 'appendBytes', 'importFile', 'copyFile', 'moveFile'] as const;

export interface FaultyApp {
  app: FakeApp;
  counter: { isActive: boolean; writeCount: number };
}

/** Starts an app whose SQL or file write with `failingIndex`, counted after the launch, rejects. */
export async function startFaultyApp(failingIndex: number): Promise<FaultyApp> {
  const counter = { isActive: false, writeCount: 0 };

  function countWrite<Inputs extends unknown[], Result>(write: (...inputs: Inputs) => Promise<Result>) {
    return (...inputs: Inputs): Promise<Result> =>
      counter.isActive && inputs[0] !== 'ROLLBACK' && counter.writeCount++ === failingIndex
        ? Promise.reject(new Error('disk I/O error'))
        : write(...inputs);
  }

  const databaseFile = createMemoryDatabaseFile();
  const fakes = createFakes({
    databaseFile: {
      ...databaseFile,
      async open(key) {
        const connection = await databaseFile.open(key);
        return {
          ...connection,
          runStatement: countWrite(connection.runStatement),
          runScript: countWrite(connection.runScript),
        };
      },
    },
  });
  for (const name of FILE_WRITES) {
    Object.assign(fakes.fileStore, { [name]: countWrite<never[], unknown>(fakes.fileStore[name]) });
  }
  const app = await startTestApp(fakes);
  counter.isActive = true;
  return { app, counter };
}
