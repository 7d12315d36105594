import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-app';
import type { Operation } from '@/models/operations/operation';
import type { TrackPoint } from '@/models/operations/track';

/** The track of a closed operation never changes, so saving a note does not load it again. */
export function useTrack({ id, status }: Operation): UseQueryResult<TrackPoint[]> {
  const { operations } = useServices();
  return useQuery({
    queryKey: ['archive', 'track', id, status],
    queryFn: () => operations.getTrack(id),
    staleTime: status === 'closed' ? 'static' : 0,
    structuralSharing: false,
  });
}
