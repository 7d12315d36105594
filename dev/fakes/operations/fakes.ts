import type { OperationDependencies } from '@/api/operations/dependencies';

import type { FakeAudioRecorder } from './audio';
import type { FakeLocationProvider } from './location-provider';

export interface OperationFakes extends OperationDependencies {
  locationProvider: FakeLocationProvider;
  audioRecorder: FakeAudioRecorder;
}
