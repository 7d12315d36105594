import { act, renderHook } from '@testing-library/react-native';

import { AppProviders } from '@/components/app/app-providers';

import { startTestApp } from '../../../../dev/testing/test-app';
import { useAudioPlayback } from '../use-audio-playback';

const PATHS = ['operations/1/first.aac', 'operations/1/second.aac'];
const DURATION_MS = 3000;

async function renderPlayers() {
  const { fakes, services } = await startTestApp();
  for (const path of PATHS) {
    await fakes.fileStore.writeBytes(path, new TextEncoder().encode(String(DURATION_MS)));
  }
  jest.useFakeTimers();
  const { result } = renderHook(() => [useAudioPlayback(PATHS[0]), useAudioPlayback(PATHS[1])], {
    wrapper: ({ children }) => (
      <AppProviders dependencies={fakes} services={services}>
        {children}
      </AppProviders>
    ),
  });
  return {
    togglePlayer: (index) => act(async () => result.current[index].togglePlayback()),
    getPlayingStates: () => result.current.map(({ isPlaying }) => isPlaying),
  };
}

it('stops one voice note when another starts', async () => {
  const { togglePlayer, getPlayingStates } = await renderPlayers();
  await togglePlayer(0);

  await togglePlayer(1);

  expect(getPlayingStates()).toEqual([false, true]);
});

it('stops at the end of the voice note', async () => {
  const { togglePlayer, getPlayingStates } = await renderPlayers();
  await togglePlayer(0);
  expect(getPlayingStates()).toEqual([true, false]);

  await act(() => jest.advanceTimersByTimeAsync(DURATION_MS));

  expect(getPlayingStates()).toEqual([false, false]);
});
