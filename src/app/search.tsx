import { useLocalSearchParams } from 'expo-router';

import { AddressSearchScreen } from '@/components/addresses/address-search-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function AddressSearchRoute() {
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  return <AddressSearchScreen isOperationMode={mode === 'operation'} />;
}
