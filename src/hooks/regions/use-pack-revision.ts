import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-app';

/** Changes whenever a pack is installed, replaced or deleted. It belongs in the key of every query that reads packs. */
export function usePackRevision(): number {
  return useStore(useServices().regions.packStore, (state) => state.revision);
}
