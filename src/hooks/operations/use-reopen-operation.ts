import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-app';

/** Opens the active operation once after a launch, unless a link has opened another screen. */
export function useReopenOperation(): void {
  const { activeStore } = useServices().operations;
  const isReopenPending = useStore(activeStore, (state) => state.isReopenPending);
  const pathname = usePathname();

  useEffect(() => {
    if (isReopenPending && activeStore.getState().isReopenPending) {
      activeStore.setState({ isReopenPending: false });
      if (pathname === '/') {
        router.push('/operations/active');
      }
    }
  }, [isReopenPending, pathname, activeStore]);
}
