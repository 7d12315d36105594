import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { NotFoundScreen } from '@/components/app/not-found-screen';
import { DeparturesScreen } from '@/components/regions/departures/departures-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

const parametersSchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lng: z.coerce.number().min(-180).max(180),
  since: z.iso.datetime({ offset: true }).optional().catch(undefined),
  label: z.string().optional(),
});

export default function DeparturesRoute() {
  const { data } = parametersSchema.safeParse(useLocalSearchParams());
  return data ? (
    <DeparturesScreen point={{ lat: data.lat, lng: data.lng }} label={data.label} offenceTime={data.since} />
  ) : (
    <NotFoundScreen />
  );
}
