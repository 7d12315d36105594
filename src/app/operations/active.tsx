import { useLocalSearchParams } from 'expo-router';

import { ActiveOperationScreen } from '@/components/operations/active/active-operation-screen';
import { parseAddressParameter } from '@/models/maps/address-parameter';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function ActiveOperationRoute() {
  const { nextAddress, nextTemplateId } = useLocalSearchParams<{ nextAddress?: string; nextTemplateId?: string }>();
  const address = parseAddressParameter(nextAddress);
  return <ActiveOperationScreen next={address && { address, templateId: nextTemplateId }} />;
}
