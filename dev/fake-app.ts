import type { Services } from '@/services/create-services';

import type { Fakes } from './fakes/fakes';

/** The real services over fakes, in the preview and in tests alike. */
export interface FakeApp {
  fakes: Fakes;
  services: Services;
}
