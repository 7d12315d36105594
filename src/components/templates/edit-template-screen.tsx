import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState, QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { TemplateFormScreen } from '@/components/templates/template-form-screen';
import { useTemplates } from '@/hooks/templates/use-templates';
import type { LocationTemplate } from '@/models/templates/location-template';

interface EditTemplateScreenProps {
  templateId: string;
}

export function EditTemplateScreen({ templateId }: EditTemplateScreenProps) {
  const { t } = useTranslation();
  const query = useTemplates();
  // The form keeps the first loaded value, so that it stays on screen while a deletion navigates back.
  const [template, setTemplate] = useState<LocationTemplate | null>(null);
  const loadedTemplate = query.data?.find(({ id }) => id === templateId);
  if (template === null && loadedTemplate) {
    setTemplate(loadedTemplate);
  }

  return template ? (
    <TemplateFormScreen templateId={template.id} initialValues={template} />
  ) : (
    <Screen title={t('templates.edit')}>
      <QueryState query={query}>{() => <NotFoundState />}</QueryState>
    </Screen>
  );
}
