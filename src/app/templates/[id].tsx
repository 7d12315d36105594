import { useLocalSearchParams } from 'expo-router';

import { EditTemplateScreen } from '@/components/templates/edit-template-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function EditTemplateRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditTemplateScreen templateId={id} />;
}
