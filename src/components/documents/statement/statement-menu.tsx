import { DocumentMenu } from '@/components/documents/document-menu';
import type { MenuItem } from '@/components/documents/overflow-menu';
import { useServices } from '@/hooks/use-app';
import type { Statement } from '@/models/documents/statement';

interface StatementMenuProps {
  statement: Statement;
  leadingItems?: MenuItem[];
}

export function StatementMenu({ statement, leadingItems }: StatementMenuProps) {
  const { documents } = useServices();
  return (
    <DocumentMenu
      kind="statement"
      pdfPath={statement.pdfPath}
      leadingItems={leadingItems}
      deleteDocument={() => documents.deleteStatement(statement)}
    />
  );
}
