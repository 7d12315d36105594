import { TemplateListScreen } from '@/components/templates/template-list-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function TemplatesRoute() {
  return <TemplateListScreen />;
}
