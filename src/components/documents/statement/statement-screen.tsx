import { useTranslation } from 'react-i18next';

import { PendingScreen } from '@/components/documents/pending-screen';
import { useStatement } from '@/hooks/documents/use-documents';

import { SignedStatement } from './signed-statement';
import { StatementEditor } from './statement-editor';

interface StatementScreenProps {
  operationId: string;
  statementId: string;
}

export function StatementScreen({ operationId, statementId }: StatementScreenProps) {
  const { t } = useTranslation();
  const query = useStatement({ id: statementId, operationId });
  const statement = query.data;

  if (!statement) return <PendingScreen title={t('documents.statement.title')} query={query} />;
  return statement.signing ? (
    <SignedStatement statement={statement} signing={statement.signing} />
  ) : (
    <StatementEditor statement={statement} />
  );
}
