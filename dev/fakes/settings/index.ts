import {
  type Billing,
  type Purchase,
  type SettingsDependencies,
  SUPPORTER_PRODUCT_ID,
} from '@/api/settings/dependencies';

import { version } from '../../../package.json';
import { simulateRequest } from '../conditions';
import type { FakeContext } from '../fake-context';

export interface SettingsFakes extends SettingsDependencies {
  appSwitcher: SettingsDependencies['appSwitcher'] & { isContentHidden(): boolean };
}

function createFakeBilling({ conditions, deviceStorage }: FakeContext): Billing {
  function getPurchase(): Purchase {
    const status = deviceStorage.getItem('purchase');
    const isGranted = status === 'grants' || (status === 'pending' && conditions.getState().billing === 'grants');
    return { productId: SUPPORTER_PRODUCT_ID, active: isGranted, isPending: status === 'pending' && !isGranted };
  }

  return {
    async getProducts() {
      if (conditions.getState().billing === 'unavailable') {
        return [];
      }
      await simulateRequest(conditions);
      return [{ ...getPurchase(), priceText: '4,99 €' }];
    },
    async purchaseProduct() {
      await simulateRequest(conditions);
      deviceStorage.setItem('purchase', conditions.getState().billing);
      return getPurchase();
    },
    async restorePurchases() {
      await simulateRequest(conditions);
      return [getPurchase()];
    },
  };
}

export function createSettingsFakes(context: FakeContext): SettingsFakes {
  const { conditions } = context;
  let isContentHidden = false;
  return {
    appVersion: version,
    deviceAuthentication: {
      isAvailable: async () => conditions.getState().deviceAuthentication !== 'unavailable',
      authenticate: async () => conditions.getState().deviceAuthentication === 'succeeds',
    },
    appSwitcher: {
      async hideContent() {
        isContentHidden = true;
      },
      isContentHidden: () => isContentHidden,
    },
    billing: createFakeBilling(context),
  };
}
