import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/hooks/use-app';
import { type ArchiveFilter, type ArchiveItem, groupByDay } from '@/models/archive/archive-filter';
import type { OperationLog } from '@/models/archive/operation-log';
import type { ArchiveCursor } from '@/repositories/archive/archive-queries';
import type { ArchivePage, Heatmap } from '@/services/archive';

function selectItems({ pages }: { pages: ArchivePage[] }): ArchiveItem[] {
  return groupByDay(pages.flatMap((page) => page.operations));
}

export function useArchiveItems(filter: ArchiveFilter): UseInfiniteQueryResult<ArchiveItem[]> {
  const { archive } = useServices();
  return useInfiniteQuery({
    queryKey: ['archive', 'operations', filter],
    queryFn: ({ pageParam }) => archive.findOperations(filter, pageParam),
    initialPageParam: null as ArchiveCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    placeholderData: keepPreviousData,
  });
}

export function useHeatmap(filter: ArchiveFilter): UseQueryResult<Heatmap> {
  const { archive } = useServices();
  return useQuery({
    queryKey: ['archive', 'heatmap', filter],
    queryFn: () => archive.getHeatmap(filter),
    placeholderData: keepPreviousData,
  });
}

export function useOperationLog(operationId: string): UseQueryResult<OperationLog | null> {
  const { archive } = useServices();
  return useQuery({ queryKey: ['archive', 'log', operationId], queryFn: () => archive.getOperationLog(operationId) });
}
