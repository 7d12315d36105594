import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-app';
import type { GuidanceState } from '@/services/navigation/guidance-service';
import type { NavigationPreferences } from '@/services/navigation/preferences';

export function useGuidance<Value>(selector: (state: GuidanceState) => Value): Value {
  return useStore(useServices().navigation.guidanceStore, selector);
}

export function useNavigationPreference(name: keyof NavigationPreferences): [boolean, (value: boolean) => void] {
  const { preferences } = useServices().navigation;
  return [useStore(preferences, (state) => state[name]), (value) => preferences.setState({ [name]: value })];
}

export function useIsLiveDisplayBlocked(): boolean {
  return useStore(useServices().navigation.liveDisplayStore, (state) => state.isBlocked);
}
