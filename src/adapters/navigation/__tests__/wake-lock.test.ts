import { createEmitter } from '@/lib/emitter';

import { createWakeLock } from '../wake-lock';

let mockActivity;
const mockTags = new Set();

// Follows ExpoKeepAwakeManager.kt: both calls need an activity, and only the first tag sets its flag.
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    if (mockActivity === null) throw new Error('The current activity is no longer available');
    mockActivity.isScreenAwake ||= mockTags.size === 0;
    mockTags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (mockActivity === null) throw new Error('The current activity is no longer available');
    if (mockTags.delete(tag)) mockActivity.isScreenAwake = false;
  },
}));

let lifecycle;
let wakeLock;

beforeEach(() => {
  mockTags.clear();
  mockActivity = { isScreenAwake: false };
  lifecycle = createEmitter();
  wakeLock = createWakeLock(lifecycle);
});

async function openNewActivity() {
  mockActivity = { isScreenAwake: false };
  lifecycle.emit(true);
  await new Promise(setImmediate);
}

it('lets the screen dim after a release', async () => {
  await wakeLock.setScreenAwake(true);

  await wakeLock.setScreenAwake(false);

  expect(mockActivity.isScreenAwake).toBe(false);
});

it('keeps the screen of a new activity awake', async () => {
  await wakeLock.setScreenAwake(true);

  await openNewActivity();

  expect(mockActivity.isScreenAwake).toBe(true);
});

it('applies a request from a background launch once the app is opened', async () => {
  mockActivity = null;
  await expect(wakeLock.setScreenAwake(true)).rejects.toThrow('activity');

  await openNewActivity();

  expect(mockActivity.isScreenAwake).toBe(true);
});
