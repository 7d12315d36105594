import type { AudioPlayer, AudioRecorder } from './audio';
import type { LocationProvider } from './location-provider';

export interface OperationDependencies {
  locationProvider: LocationProvider;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
}
