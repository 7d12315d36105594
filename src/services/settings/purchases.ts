import type { StoreApi } from 'zustand/vanilla';

import { type Product, type Purchase, SUPPORTER_PRODUCT_ID } from '@/api/settings/dependencies';
import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { runOnlineLookup } from '@/services/online-lookup';
import type { ServiceContext } from '@/services/service-context';
import { createPersistedStore } from '@/stores/create-persisted-store';

export interface PurchaseService {
  /** The last answer of the store, so that the colours are right without a connection. */
  store: StoreApi<{ areColorsLocked: boolean }>;
  /** Resolves with null when the store offers no product. */
  getSupporterProduct(): Promise<Product | null>;
  purchaseSupporterProduct(): Promise<Purchase>;
  /** Resolves with true when the store knows an earlier purchase. */
  restorePurchases(): Promise<boolean>;
}

function createUnreachableError(cause?: unknown): UserError {
  return new UserError('billing did not answer', t('settings.purchases.unreachable'), { cause });
}

async function askStore<Value>(request: () => Promise<Value>): Promise<Value> {
  const result = await runOnlineLookup(request);
  if (result.isOffline) {
    throw createUnreachableError();
  }
  return result.value;
}

function isSupporterProduct({ productId }: Purchase): boolean {
  return productId === SUPPORTER_PRODUCT_ID;
}

export function createPurchaseService({ billing, settingsStorage }: ServiceContext): PurchaseService {
  const store = createPersistedStore(settingsStorage, 'purchases', { areColorsLocked: false });

  return {
    store,
    async getSupporterProduct() {
      const product = (await askStore(() => billing.getProducts())).find(isSupporterProduct) ?? null;
      store.setState({ areColorsLocked: product !== null && !product.active });
      return product;
    },
    // No timeout: the store's own dialog waits for the user.
    purchaseSupporterProduct: () =>
      billing
        .purchaseProduct(SUPPORTER_PRODUCT_ID)
        .catch((cause: unknown) => Promise.reject(createUnreachableError(cause))),
    async restorePurchases() {
      const purchases = await askStore(() => billing.restorePurchases());
      return purchases.some((purchase) => isSupporterProduct(purchase) && purchase.active);
    },
  };
}
