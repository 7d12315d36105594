import { createServices } from '@/services/create-services';

import type { FakeApp } from '../fake-app';
import type { FakeHost } from '../fakes/fake-context';
import type { Fakes } from '../fakes/fakes';
import { createTestFakes } from './create-test-fakes';
import { createNodeHost } from './node-host';

/** 10:00:00 in Berlin, on a Sunday. */
export const TEST_START_TIME = '2027-01-10T09:00:00.000Z';

const runningApps = new Set<FakeApp>();

/** Creates fakes with a frozen clock, for tests that prepare them before the app starts. */
export function createFakes(host: Partial<FakeHost> = {}): Fakes {
  const fakes = createTestFakes({ ...createNodeHost(), ...host });
  fakes.clock.freezeTime(TEST_START_TIME);
  fakes.settingsStorage.setItem('first-run', JSON.stringify({ state: { isComplete: true }, version: 0 }));
  return fakes;
}

/** Starts the real services over real SQLite and fakes. Runs under Jest and plain Node. */
export async function startTestApp(fakes = createFakes()): Promise<FakeApp> {
  const app = { fakes, services: createServices(fakes) };
  runningApps.add(app);
  await app.services.startup.start();
  return app;
}

/** Simulates process death: new services over the same database, files and settings. */
export function restartTestApp(app: FakeApp): Promise<FakeApp> {
  app.services.startup.stop();
  return startTestApp(app.fakes);
}

export function stopTestApps(): void {
  runningApps.forEach((app) => app.services.startup.stop());
  runningApps.clear();
}

// Jest provides afterEach; tools call stopTestApps themselves.
(globalThis as { afterEach?(cleanUp: () => void): void }).afterEach?.(stopTestApps);
