import type { BackgroundService } from '@/services/service-context';

import { createGuidanceService, type GuidanceService } from './guidance-service';
import { createLiveDisplayService, type LiveDisplayService } from './live-display-service';
import type { NavigationContext } from './navigation-context';
import { createPreferenceStore, type PreferenceStore } from './preferences';
import { createSearchService, type SearchService } from './search-service';
import { createSystemMapsFallback } from './system-maps-fallback';
import { createVoiceService } from './voice-service';

export interface NavigationServices extends BackgroundService, SearchService {
  preferences: PreferenceStore;
  guidanceStore: GuidanceService['store'];
  liveDisplayStore: LiveDisplayService['store'];
  setShiftDisplay: LiveDisplayService['setShiftDisplay'];
}

export function createNavigationServices(context: NavigationContext): NavigationServices {
  const preferences = createPreferenceStore(context.settingsStorage);
  const guidance = createGuidanceService(context);
  const liveDisplay = createLiveDisplayService(context, guidance.store, preferences);
  // Guidance starts last, so that the others see its first state.
  const backgroundServices = [
    createVoiceService(context, guidance.store, preferences),
    createSystemMapsFallback(context, guidance.store),
    liveDisplay,
    guidance,
  ];

  return {
    ...createSearchService(context),
    preferences,
    guidanceStore: guidance.store,
    liveDisplayStore: liveDisplay.store,
    setShiftDisplay: liveDisplay.setShiftDisplay,
    async start() {
      await Promise.all(backgroundServices.map((service) => service.start()));
    },
    stop: () => backgroundServices.forEach((service) => service.stop()),
  };
}
