import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePackRevision } from '@/hooks/regions/use-pack-revision';
import { useServices } from '@/hooks/use-app';
import type { Position, PositionDescription } from '@/models/addresses/position-description';

/** Describes `position` from the region packs. The previous description stays while the next one loads. */
export function usePositionDescription(position: Position | null): UseQueryResult<PositionDescription | null> {
  const { addresses } = useServices();
  const point = position && { lat: position.lat, lng: position.lng, headingDegrees: position.headingDegrees ?? null };
  return useQuery({
    queryKey: ['addresses', 'position', usePackRevision(), point],
    queryFn: () => point && addresses.describePosition(point),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
