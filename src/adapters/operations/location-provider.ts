import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationProvider } from '@/api/operations/location-provider';

import { toLocationAccess, toLocationFix } from './location-conversion';

const TASK_NAME = 'streifenbuch-location';

// iOS ignores timeInterval and Android requires both intervals to pass, so the tracker applies "5 s or 10 m" itself.
const UPDATE_OPTIONS = { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 };

export const locationProvider: LocationProvider = {
  async getAccess() {
    return toLocationAccess(await Location.getForegroundPermissionsAsync(), await Location.hasServicesEnabledAsync());
  },

  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
      (location) => listener(toLocationFix(location)),
    );
    return () => subscription.remove();
  },

  setBackgroundHandler(handler) {
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) =>
      // An error event has no locations. The tracker logs the interval without fixes as a gap.
      handler((data?.locations ?? []).map(toLocationFix)),
    );
  },

  startBackgroundUpdates({ title, body }) {
    return Location.startLocationUpdatesAsync(TASK_NAME, {
      ...UPDATE_OPTIONS,
      deferredUpdatesInterval: 3000,
      activityType: Location.ActivityType.OtherNavigation,
      // The native default is true, contrary to the documentation.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
    });
  },

  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
