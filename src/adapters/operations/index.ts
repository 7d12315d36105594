import type { SharedDependencies } from '@/api/dependencies';
import type { OperationDependencies } from '@/api/operations/dependencies';

import { audioPlayer } from './audio-player';
import { createAudioRecorder } from './audio-recorder';
import { locationProvider } from './location-provider';

export function createOperationAdapters(shared: SharedDependencies): OperationDependencies {
  return { locationProvider, audioRecorder: createAudioRecorder(shared.settingsStorage), audioPlayer };
}
