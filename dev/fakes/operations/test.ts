import type { FakeContext } from '../fake-context';
import { createFakeAudioPlayer, createFakeAudioRecorder } from './audio';
import type { OperationFakes } from './fakes';
import { createFakeLocationProvider } from './location-provider';

/** Delivers a fix only when a test asks for one. */
export function createTestOperationFakes(context: FakeContext): OperationFakes {
  return {
    locationProvider: createFakeLocationProvider(context),
    audioRecorder: createFakeAudioRecorder(context),
    audioPlayer: createFakeAudioPlayer(context),
  };
}
