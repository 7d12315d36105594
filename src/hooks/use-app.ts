import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';

import type { Dependencies } from '@/api/dependencies';
import type { Services } from '@/services/create-services';
import type { ToastState } from '@/stores/toast-store';

export interface AppContextValue {
  dependencies: Dependencies;
  services: Services;
  toastStore: StoreApi<ToastState>;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null) {
    throw new Error('AppContext is null: render this component inside AppProviders');
  }
  return value;
}

export function useDependencies(): Dependencies {
  return useAppContext().dependencies;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useToastStore(): StoreApi<ToastState> {
  return useAppContext().toastStore;
}

export function useShowToast(): ToastState['showToast'] {
  return useToastStore().getState().showToast;
}
