import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { Operation } from '@/models/operations/operation';

const TONES = { enRoute: 'accent', onScene: 'success', closed: 'neutral' } as const;

export function StatusBadge({ status }: Pick<Operation, 'status'>) {
  const { t } = useTranslation();
  return <Badge label={t(`operations.status.${status}`)} tone={TONES[status]} />;
}
