import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-app';
import type { LocationTemplate } from '@/models/templates/location-template';

export function useTemplates(): UseQueryResult<LocationTemplate[]> {
  const { templates } = useServices();
  return useQuery({ queryKey: ['templates'], queryFn: () => templates.getTemplates() });
}
