import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDependencies, useServices, useShowToast } from '@/hooks/use-app';
import { type Command, useCommand } from '@/hooks/use-command';
import type { InstalledPack } from '@/models/regions/installed-pack';
import type { PackIndexEntry } from '@/models/regions/pack-index';
import type { PackInfo } from '@/models/regions/pack-info';
import type { OnlineResult } from '@/services/online-lookup';
import type { PackTask } from '@/services/regions/pack-manager';

export function useInstalledPacks(): UseQueryResult<{ packs: InstalledPack[]; freeByteCount: number }> {
  const { regions } = useServices();
  const { fileStore } = useDependencies();
  return useQuery({
    queryKey: ['regions', 'installed'],
    queryFn: async () => ({
      packs: await regions.listInstalledPacks(),
      freeByteCount: await fileStore.getFreeByteCount(),
    }),
  });
}

/** Loads the host's list once each time the screen opens. The data is null if the build names no host. */
export function usePackOffers(): UseQueryResult<OnlineResult<PackIndexEntry[]> | null> {
  const { regions } = useServices();
  return useQuery({ queryKey: ['regions', 'offers'], queryFn: regions.fetchOffers, staleTime: 'static', gcTime: 0 });
}

export function usePackTask(key: string): PackTask | undefined {
  return useStore(useServices().regions.taskStore, (tasks) => tasks[key]);
}

/** A failure stays until the user has seen it and leaves the screen. */
export function useClearFailuresOnUnmount(): void {
  const { clearFailedTasks } = useServices().regions;
  useEffect(() => clearFailedTasks, [clearFailedTasks]);
}

function usePackCommand<Input>(
  execute: (input: Input) => Promise<PackInfo | null>,
  successKey: 'installedToast' | 'verified',
): Command<Input> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCommand(execute, {
    onSuccess: (info) => info && showToast({ message: t(`regions.packs.${successKey}`, { name: info.name }) }),
  });
}

export function useDownloadPack(): Command<PackIndexEntry> {
  return usePackCommand(useServices().regions.downloadPack, 'installedToast');
}

export function useImportPack(): Command<void> {
  return usePackCommand<void>(useServices().regions.importPack, 'installedToast');
}

export function useVerifyPack(): Command<InstalledPack> {
  return usePackCommand(useServices().regions.verifyPack, 'verified');
}

export function useDeletePack(): Command<string> {
  return useCommand(useServices().regions.deletePack);
}
