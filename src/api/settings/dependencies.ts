export interface DeviceAuthentication {
  /** Resolves with true when the device has a passcode or biometrics. */
  isAvailable(): Promise<boolean>;
  /** Resolves with false when the user fails or cancels. */
  authenticate(prompt: string): Promise<boolean>;
}

export interface AppSwitcher {
  /** Call whenever the app enters the foreground: on Android, the protection belongs to the current activity. */
  hideContent(): Promise<void>;
}

export interface Purchase {
  productId: string;
  active: boolean;
  /** The store waits for payment or approval. */
  isPending: boolean;
}

export interface Product extends Purchase {
  /** Formatted by the store, such as "4,99 €". */
  priceText: string;
}

/** The app stores' billing. A refusal resolves with an inactive purchase; an unreachable store rejects. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchaseProduct(productId: string): Promise<Purchase>;
  restorePurchases(): Promise<Purchase[]>;
}

export const SUPPORTER_PRODUCT_ID = 'supporter';

export interface SettingsDependencies {
  appVersion: string;
  deviceAuthentication: DeviceAuthentication;
  appSwitcher: AppSwitcher;
  billing: Billing;
}
