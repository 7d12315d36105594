import Constants from 'expo-constants';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import type { SharedDependencies } from '@/api/dependencies';
import type { RandomSource } from '@/api/device';
import type { AppSwitcher, Billing, DeviceAuthentication, SettingsDependencies } from '@/api/settings/dependencies';
import { t } from '@/lib/i18n';

const deviceAuthentication: DeviceAuthentication = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  // The library's default label is English.
  authenticate: async (promptMessage) =>
    (await authenticateAsync({ promptMessage, cancelLabel: t('common.actions.cancel') })).success,
};

/** The app links no billing library, so it has no products to offer. */
const billing: Billing = {
  getProducts: async () => [],
  purchaseProduct: async (productId) => ({ productId, active: false, isPending: false }),
  restorePurchases: async () => [],
};

function createIosAppSwitcher(): AppSwitcher {
  let protection: Promise<void> | undefined;
  // Every native call would add the same observers again.
  return { hideContent: () => (protection ??= enableAppSwitcherProtectionAsync(1)) };
}

// Android has one flag for the app switcher and for screenshots. The library skips a key that it has seen.
function createAndroidAppSwitcher(random: RandomSource): AppSwitcher {
  return { hideContent: () => preventScreenCaptureAsync(random.createId()) };
}

export function createSettingsAdapters({ platform, random }: SharedDependencies): SettingsDependencies {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    deviceAuthentication,
    appSwitcher: platform === 'ios' ? createIosAppSwitcher() : createAndroidAppSwitcher(random),
    billing,
  };
}
