import { HOUR_MS } from '@/lib/berlin-time';

import { driveThrough, flushTasks, startGuidanceApp, startOperationAt } from '../../../../dev/testing/guidance-app';
import { toPosition } from '../../../../dev/testing/street-map';
import { restartTestApp } from '../../../../dev/testing/test-app';

const getDisplay = (app) => app.fakes.liveDisplay.store.getState();

async function emitFixAfter(app, durationMs) {
  app.fakes.clock.advanceTime(durationMs);
  await app.fakes.locationProvider.emitFix(toPosition(0, 100));
  await flushTasks();
}

async function startOperationApp() {
  const app = await startGuidanceApp();
  return { app, operation: await startOperationAt(app) };
}

async function startShiftApp() {
  const app = await startGuidanceApp();
  await app.services.operations.position.requestBackgroundUpdates('shift');
  app.services.navigation.setShiftDisplay({ title: 'Nachtdienst · bis 06:00' });
  await emitFixAfter(app, 0);
  await emitFixAfter(app, 10_000);
  return app;
}

afterEach(() => jest.useRealTimers());

it('shows the next turn, the arrival time and the address', async () => {
  expect(getDisplay((await startOperationApp()).app).content).toMatchObject({
    title: '600 m · Rechts abbiegen',
    subtitle: 'Querweg',
    footer: 'Ankunft ca. 10:03 Uhr · Querweg 7',
  });
});

it('never shows the details of the address or the reason', async () => {
  const { app, operation } = await startOperationApp();

  await app.services.operations.updateOffence(operation.id, { reason: 'Raub' });
  await app.services.operations.recordArrival(operation.id);
  await flushTasks();

  expect(JSON.stringify(getDisplay(app).content)).not.toMatch(/Müller|Raub/);
});

it('hides the address as soon as the setting changes', async () => {
  const { app } = await startOperationApp();

  app.services.navigation.preferences.setState({ isAddressHidden: true });
  await flushTasks();

  expect(JSON.stringify(getDisplay(app).content)).not.toContain('Querweg');
});

it('sends at most one update in 10 s between two turns', async () => {
  const { app } = await startOperationApp();
  const initialCount = getDisplay(app).updateCount;

  await driveThrough(app, [0, 0], [0, 500]);

  expect(getDisplay(app).updateCount - initialCount).toBe(5);
});

it('turns stale 90 s after the last update', async () => {
  const { app } = await startOperationApp();

  expect(getDisplay(app).staleAtMs - app.fakes.clock.getNow().getTime()).toBe(90_000);
});

it('reattaches after a restart instead of starting a second display', async () => {
  const { app } = await startOperationApp();

  await emitFixAfter(await restartTestApp(app), 1000);

  expect(getDisplay(app)).toMatchObject({ startCount: 1, content: { title: '500 m · Rechts abbiegen' } });
});

it('is removed when the operation ends', async () => {
  const { app, operation } = await startOperationApp();

  await app.services.operations.endOperation(operation.id);
  await flushTasks();

  expect(getDisplay(app).content).toBeNull();
});

it('removes a display that an earlier process left behind', async () => {
  const app = await startShiftApp();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

  await restartTestApp(app);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getDisplay(app).content).toBeNull();
});

it('reports that the system refuses the display, and keeps guiding', async () => {
  const app = await startGuidanceApp();
  app.fakes.conditions.setState({ notificationPermission: 'denied' });

  await startOperationAt(app);

  expect(app.services.navigation.liveDisplayStore.getState().isBlocked).toBe(true);
  expect(app.services.navigation.guidanceStore.getState().status).toBe('guiding');
});

describe('during a shift', () => {
  it('shows the current address', async () => {
    expect(getDisplay(await startShiftApp()).content).toMatchObject({
      title: expect.stringContaining('Hauptstraße'),
      subtitle: 'Eigener Standort',
      footer: 'Nachtdienst · bis 06:00',
    });
  });

  it('returns to the shift after an operation', async () => {
    const app = await startShiftApp();
    const operation = await startOperationAt(app);

    await app.services.operations.endOperation(operation.id);
    await flushTasks();

    expect(getDisplay(app).content.symbol).toBe('shift');
  });

  it('asks to open the app after 7.5 hours in the background', async () => {
    const app = await startShiftApp();
    app.fakes.appLifecycle.setInForeground(false);

    await emitFixAfter(app, 7.5 * HOUR_MS);

    expect(getDisplay(app).content.footer).toBe('App öffnen, damit die Anzeige weiterläuft');
  });

  it('renews the display when the app returns to the foreground', async () => {
    const app = await startShiftApp();
    app.fakes.appLifecycle.setInForeground(false);
    await emitFixAfter(app, 7.5 * HOUR_MS);

    app.fakes.appLifecycle.setInForeground(true);
    await flushTasks();

    expect(getDisplay(app)).toMatchObject({ startCount: 2, content: { footer: 'Nachtdienst · bis 06:00' } });
  });
});
