import { createAddressRef } from '@/models/addresses/address-ref';
import type { Operation } from '@/models/operations/operation';

import { buildPack } from '../../tools/packs/build-pack';
import { installPack } from '../demo-data/install-pack';
import type { FakeApp } from '../fake-app';
import { buildStreetMap, createStreet, type MapPoint, toPosition } from './street-map';
import { createFakes, startTestApp } from './test-app';

/** From (0, 0), the route leads 600 m north and then 500 m east. Ringweg is the way round after a missed turn. */
const streets = [
  createStreet({ name: 'Hauptstraße' }, [0, -800], [0, 600], [0, 800]),
  createStreet({ name: 'Querweg' }, [-800, 600], [0, 600], [400, 600], [800, 600]),
  createStreet({ name: 'Ringweg' }, [0, 800], [400, 800], [400, 600]),
];

export const SCENE = createAddressRef({
  kind: 'address',
  label: 'Querweg 7',
  street: 'Querweg',
  detail: 'bei Müller',
  ...toPosition(500, 585),
});

/** Lets the services finish the work that a fix or a store change has started. */
export function flushTasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Starts the app like a release build, without an online router. */
export async function startGuidanceApp({ hasPack = true, hasOnlineRouter = false } = {}): Promise<FakeApp> {
  const fakes = createFakes();
  const app = await startTestApp(hasOnlineRouter ? fakes : { ...fakes, onlineRouter: null });
  const osm = buildStreetMap({ streets });
  if (hasPack) await installPack(app, buildPack({ id: 'test', name: 'Test', sources: { osm } }));
  return app;
}

export async function startOperationAt({ fakes, services }: FakeApp, position: MapPoint = [0, 0]): Promise<Operation> {
  const operation = await services.operations.startOperation({ address: SCENE });
  await flushTasks();
  await fakes.locationProvider.emitFix(toPosition(...position));
  await flushTasks();
  return operation;
}

/** Drives at 10 m a fix. */
export async function driveThrough({ fakes }: FakeApp, ...points: MapPoint[]): Promise<void> {
  await fakes.locationProvider.drive(
    points.map((point) => toPosition(...point)),
    36,
  );
  await flushTasks();
}
