import {
  driveThrough,
  flushTasks,
  SCENE,
  startGuidanceApp,
  startOperationAt,
} from '../../../../dev/testing/guidance-app';
import { toPosition } from '../../../../dev/testing/street-map';
import { restartTestApp } from '../../../../dev/testing/test-app';

const getState = (app) => app.services.navigation.guidanceStore.getState();
const getSpokenTexts = (app) => app.fakes.speech.store.getState().spokenTexts;

async function startGuidedOperation() {
  const app = await startGuidanceApp();
  return { app, operation: await startOperationAt(app) };
}

afterEach(() => jest.useRealTimers());

describe('guidance', () => {
  it('shows the first manoeuvre after the first fix', async () => {
    const { app } = await startGuidedOperation();

    expect(getState(app).guidance.step.manoeuvre).toMatchObject({ type: 'right', roadName: 'Querweg' });
  });

  it('reroutes within three fixes of a missed turn', async () => {
    const { app } = await startGuidedOperation();
    await driveThrough(app, [0, 0], [0, 600]);

    for (const northMeters of [610, 620, 630]) {
      app.fakes.clock.advanceTime(1000);
      await app.fakes.locationProvider.emitFix({ ...toPosition(0, northMeters), speedKmh: 36, headingDegrees: 0 });
      await flushTasks();
    }

    expect(getState(app).guidance.route.points[0].lat).toBeGreaterThan(toPosition(0, 605).lat);
  });

  it('ignores an inaccurate fix', async () => {
    const { app } = await startGuidedOperation();
    const { guidance } = getState(app);

    await app.fakes.locationProvider.emitFix({ ...toPosition(400, 0), accuracyMeters: 800 });

    expect(getState(app).guidance).toBe(guidance);
  });

  it('ends with the automatic arrival', async () => {
    const { app } = await startGuidedOperation();

    await driveThrough(app, [0, 0], [0, 600], [500, 600]);

    expect(getState(app)).toEqual({ status: 'idle', guidance: null });
  });

  it('resumes after a restart', async () => {
    const restarted = await restartTestApp((await startGuidedOperation()).app);

    await driveThrough(restarted, [0, 100], [0, 200]);

    expect(getState(restarted).guidance.step.manoeuvreDistanceMeters).toBeCloseTo(400, -1);
  });

  it('keeps the screen awake until the arrival', async () => {
    const { app, operation } = await startGuidedOperation();
    const wasAwakeEnRoute = app.fakes.wakeLock.store.getState().isAwake;

    await app.services.operations.recordArrival(operation.id);

    expect([wasAwakeEnRoute, app.fakes.wakeLock.store.getState().isAwake]).toEqual([true, false]);
  });
});

describe('voice', () => {
  it('announces each manoeuvre ahead and at the junction', async () => {
    const { app } = await startGuidedOperation();

    await driveThrough(app, [0, 0], [0, 600], [100, 600]);

    expect(getSpokenTexts(app)).toEqual([
      'In 600 Metern: Rechts abbiegen auf Querweg',
      'In 300 Metern: Rechts abbiegen auf Querweg',
      'Rechts abbiegen auf Querweg',
      'In 500 Metern: Einsatzort rechts',
    ]);
  });

  it('stops the current prompt when muted', async () => {
    const { app } = await startGuidedOperation();

    app.services.navigation.preferences.setState({ isVoiceMuted: true });

    expect(app.fakes.speech.store.getState().isSpeaking).toBe(false);
  });

  it('stays muted after a restart', async () => {
    const app = await startGuidanceApp();
    app.services.navigation.preferences.setState({ isVoiceMuted: true });

    await startOperationAt(await restartTestApp(app));

    expect(getSpokenTexts(app)).toEqual([]);
  });

  it('stays silent while the microphone records', async () => {
    const { app, operation } = await startGuidedOperation();
    await app.services.operations.recorder.startRecording(operation.id, { kind: 'suspect', number: 1 });

    await driveThrough(app, [0, 0], [0, 590]);

    expect(getSpokenTexts(app)).toHaveLength(1);
  });
});

describe('system maps', () => {
  const mapsUrl = `https://maps.apple.com/?daddr=${SCENE.lat.toFixed(6)},${SCENE.lng.toFixed(6)}&dirflg=d`;

  it('stay closed while a route exists', async () => {
    expect((await startGuidedOperation()).app.fakes.links.openedUrls).toEqual([]);
  });

  it('open without a pack', async () => {
    const app = await startGuidanceApp({ hasPack: false });

    await startOperationAt(app);

    expect([getState(app).status, app.fakes.links.openedUrls]).toEqual(['noPack', [mapsUrl]]);
  });

  it('open without the location permission', async () => {
    const app = await startGuidanceApp();
    app.fakes.conditions.setState({ locationPermission: 'denied' });

    await startOperationAt(app);

    expect([getState(app).status, app.fakes.links.openedUrls]).toEqual(['noPermission', [mapsUrl]]);
  });

  it('open once, not again after a restart', async () => {
    const app = await startGuidanceApp({ hasPack: false });
    await startOperationAt(app);

    await driveThrough(await restartTestApp(app), [0, 0], [0, 300]);

    expect(app.fakes.links.openedUrls).toHaveLength(1);
  });

  it('stay closed for an officer who is already near the scene', async () => {
    const app = await startGuidanceApp({ hasPack: false });

    await startOperationAt(app, [400, 600]);

    expect(app.fakes.links.openedUrls).toEqual([]);
  });

  it('give way to guidance once the vehicle enters the pack', async () => {
    const app = await startGuidanceApp();
    await startOperationAt(app, [0, -900]);

    await driveThrough(app, [0, -900], [0, -500]);

    expect(getState(app).status).toBe('guiding');
  });
});

describe('online router', () => {
  async function startWithNetwork(network) {
    const app = await startGuidanceApp({ hasPack: false, hasOnlineRouter: true });
    app.fakes.conditions.setState({ network });
    await startOperationAt(app);
    return app;
  }

  it('supplies the route where no pack does', async () => {
    expect(getState(await startWithNetwork('online')).guidance.step.manoeuvre.roadName).toBe('Musterstraße');
  });

  it('falls back to the system maps when it refuses', async () => {
    expect((await startWithNetwork('offline')).fakes.links.openedUrls).toHaveLength(1);
  });

  it('falls back to the system maps after 8 s without an answer', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    const app = await startWithNetwork('hanging');
    const statusBeforeTimeout = getState(app).status;

    await jest.advanceTimersByTimeAsync(8000);

    expect([statusBeforeTimeout, getState(app).status]).toEqual(['calculating', 'noPack']);
  });
});
