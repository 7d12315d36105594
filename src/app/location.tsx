import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { NotFoundScreen } from '@/components/app/not-found-screen';
import { LocationScreen } from '@/components/maps/location/location-screen';
import { parseAddressParameter } from '@/models/maps/address-parameter';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function LocationRoute() {
  const parameters = useLocalSearchParams<{ address?: string; templateId?: string }>();
  const address = useMemo(() => parseAddressParameter(parameters.address), [parameters.address]);
  return address ? <LocationScreen address={address} templateId={parameters.templateId} /> : <NotFoundScreen />;
}
