import { useQuery } from '@tanstack/react-query';

import { useTemplates } from '@/hooks/templates/use-templates';
import { useServices } from '@/hooks/use-app';
import { findSavedLocations, type SavedLocations } from '@/models/addresses/saved-locations';
import type { Coordinates } from '@/models/maps/coordinates';

/** Returns the templates and recent locations that match `text`, or the first of each while `text` is empty. */
export function useSavedLocations(text: string, origin: Coordinates | null): SavedLocations {
  const { addresses } = useServices();
  const { data: templates = [] } = useTemplates();
  const { data: recentLocations = [] } = useQuery({
    queryKey: ['addresses', 'recent'],
    queryFn: addresses.getRecentLocations,
  });
  return findSavedLocations(text, origin, templates, recentLocations);
}
