import { acquireAudioSession } from '../audio-session';

let mockSession;

// Follows AudioModule.swift: both calls throw while a phone call holds the session.
jest.mock('expo-audio', () => {
  async function changeSession(changes) {
    if (mockSession.isInCall) throw new Error('Session activation failed');
    Object.assign(mockSession, changes);
  }
  return {
    setAudioModeAsync: ({ allowsRecording }) => changeSession({ allowsRecording }),
    setIsAudioActiveAsync: (isActive) => changeSession({ isActive }),
  };
});

beforeEach(() => {
  mockSession = { isInCall: false };
});

it('hands the audio back to other apps after a recording', async () => {
  const releaseSession = await acquireAudioSession('recording');

  await releaseSession();

  expect(mockSession).toMatchObject({ isActive: false, allowsRecording: false });
});

it('keeps recording when a playback ends', async () => {
  const releasePlayback = await acquireAudioSession('playback');
  const releaseRecording = await acquireAudioSession('recording');

  await releasePlayback();

  expect(mockSession).toMatchObject({ isActive: true, allowsRecording: true });
  await releaseRecording();
});

it('does not fail a recording that a call has interrupted', async () => {
  const releaseSession = await acquireAudioSession('recording');
  mockSession.isInCall = true;

  await expect(releaseSession()).resolves.toBeUndefined();
});

it('does not count a recording that could not start', async () => {
  mockSession.isInCall = true;
  await expect(acquireAudioSession('recording')).rejects.toThrow('Session activation failed');
  mockSession.isInCall = false;

  const releasePlayback = await acquireAudioSession('playback');
  await releasePlayback();

  expect(mockSession.isActive).toBe(false);
});
