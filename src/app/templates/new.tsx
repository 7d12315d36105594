import { useLocalSearchParams } from 'expo-router';

import { TemplateFormScreen } from '@/components/templates/template-form-screen';
import { parseAddressParameter } from '@/models/maps/address-parameter';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function NewTemplateRoute() {
  const { address } = useLocalSearchParams<{ address?: string }>();
  return (
    <TemplateFormScreen
      initialValues={{ name: '', address: parseAddressParameter(address), notes: '', stagingPositions: [] }}
    />
  );
}
