import { FIRST_SUSPECT } from '@/models/operations/description';

import { startTestOperation } from '../../../../dev/testing/start-test-operation';
import { restartTestApp } from '../../../../dev/testing/test-app';

async function recordTenSeconds() {
  const app = await startTestOperation();
  await app.operations.recorder.startRecording(app.id, FIRST_SUSPECT);
  app.fakes.clock.advanceTime(10_000);
  return { ...app, getVersions: async () => (await app.getRecord()).subjects[0]?.versions };
}

it('saves the clip below the operation with a relative path', async () => {
  const { operations, fakes, id, getVersions } = await recordTenSeconds();

  await operations.recorder.stopRecording();

  const [{ path }] = await fakes.fileStore.listFiles(`operations/${id}`);
  expect(await getVersions()).toMatchObject([{ audio: { path, durationMs: 10_000, wasInterrupted: false } }]);
});

it('saves the typed draft in the same version', async () => {
  const { operations, getVersions } = await recordTenSeconds();
  operations.drafts.setDraft('description:suspect:1', {
    subject: FIRST_SUSPECT,
    content: { text: 'Glatze', attributes: {} },
  });

  await operations.recorder.stopRecording();

  expect(await getVersions()).toMatchObject([{ text: 'Glatze' }]);
});

it.each([
  ['a phone call', (fakes) => fakes.audioRecorder.interruptRecording()],
  ['the screen lock', (fakes) => fakes.appLifecycle.setInForeground(false)],
])('keeps the recorded part after %s', async (_name, interrupt) => {
  const { fakes, getVersions } = await recordTenSeconds();

  interrupt(fakes);
  await new Promise(setImmediate);

  expect(await getVersions()).toMatchObject([{ audio: { durationMs: 10_000, wasInterrupted: true } }]);
});

it('adds a recording to its subject after process death', async () => {
  const app = await startTestOperation();
  await app.operations.recorder.startRecording(app.id, { kind: 'vehicle', number: 1 });
  await app.operations.drafts.flushDrafts();
  app.fakes.clock.advanceTime(10_000);

  await restartTestApp(app);

  expect((await app.getRecord()).subjects).toMatchObject([
    { kind: 'vehicle', versions: [{ audio: { durationMs: 10_000, wasInterrupted: true } }] },
  ]);
});

it('saves a clip at the next launch that the database had refused', async () => {
  const app = await recordTenSeconds();
  app.fakes.conditions.setState({ database: 'failing' });
  await expect(app.operations.recorder.stopRecording()).rejects.toThrow();
  app.fakes.conditions.setState({ database: 'working' });

  await restartTestApp(app);

  const [{ path }] = await app.fakes.fileStore.listFiles(`operations/${app.id}`);
  expect(await app.getVersions()).toMatchObject([{ audio: { path, durationMs: 10_000 } }]);
});

it('reports an unplayable recording after process death', async () => {
  const app = await recordTenSeconds();
  app.fakes.audioRecorder.findUnfinishedRecording = async () => ({ uri: 'cache:///damaged', durationMs: 0 });

  const { services } = await restartTestApp(app);

  expect(services.operations.recorder.store.getState().hasLostClip).toBe(true);
  expect(await app.getVersions()).toBeUndefined();
});

it('does not add a saved recording again at the next launch', async () => {
  const app = await recordTenSeconds();
  await app.operations.recorder.stopRecording();

  await restartTestApp(app);

  expect(await app.getVersions()).toHaveLength(1);
});

it('saves a running recording when the operation ends', async () => {
  const { operations, id, getVersions } = await recordTenSeconds();

  await operations.endOperation(id);

  expect(await getVersions()).toMatchObject([{ audio: { durationMs: 10_000 } }]);
});

it.each([
  [{ isStorageFull: true }, { isStorageFull: false }],
  [{ database: 'failing' }, { database: 'working' }],
])('saves the clip on a second attempt after %j', async (failure, recovery) => {
  const { operations, fakes, getVersions } = await recordTenSeconds();
  fakes.conditions.setState(failure);
  await expect(operations.recorder.stopRecording()).rejects.toThrow();
  fakes.conditions.setState(recovery);

  await operations.recorder.stopRecording();

  expect(await getVersions()).toMatchObject([{ audio: { durationMs: 10_000 } }]);
});

it('refuses to start with full storage', async () => {
  const { operations, fakes, id } = await startTestOperation();
  fakes.conditions.setState({ isStorageFull: true });

  await expect(operations.recorder.startRecording(id, FIRST_SUSPECT)).rejects.toThrow('exceeds freeBytes');
});

it('does not start without the permission', async () => {
  const { operations, fakes, id } = await startTestOperation();
  fakes.conditions.setState({ microphonePermission: 'denied' });

  await operations.recorder.startRecording(id, FIRST_SUSPECT);

  expect(operations.recorder.store.getState()).toMatchObject({ permission: 'denied', recording: null });
});
