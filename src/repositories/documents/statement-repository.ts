import type { SqlExecutor, SqlReader } from '@/api/database';
import type { Statement, StatementAddendum, StatementSigning } from '@/models/documents/statement';

type StatementRow = {
  id: string;
  operation_id: string;
  content_json: string;
  pdf_path: string | null;
} & (
  | { signed_at: null }
  | { signed_at: string; witness_signature_path: string | null; officer_signature_path: string; officer_json: string }
);

function toSigning(row: StatementRow): StatementSigning | null {
  if (row.signed_at === null) return null;
  return {
    signedAt: row.signed_at,
    witnessSignaturePath: row.witness_signature_path,
    officerSignaturePath: row.officer_signature_path,
    officer: JSON.parse(row.officer_json),
  };
}

/** Returns the operation's statements in the order of creation. */
export async function selectStatements(database: SqlReader, operationId: string): Promise<Statement[]> {
  const rows = await database.runQuery<StatementRow>('SELECT * FROM statements WHERE operation_id = ? ORDER BY rowid', [
    operationId,
  ]);
  if (rows.length === 0) return [];
  const addenda = await database.runQuery<StatementAddendum & { statementId: string }>(
    `SELECT id, statement_id AS statementId, text, created_at AS createdAt FROM statement_addenda
     WHERE statement_id IN (SELECT id FROM statements WHERE operation_id = ?) ORDER BY rowid`,
    [operationId],
  );
  return rows.map((row) => ({
    id: row.id,
    operationId: row.operation_id,
    content: JSON.parse(row.content_json),
    signing: toSigning(row),
    addenda: addenda
      .filter(({ statementId }) => statementId === row.id)
      .map(({ id, text, createdAt }) => ({ id, text, createdAt })),
    pdfPath: row.pdf_path,
  }));
}

/** Resolves with false, and changes nothing, when the statement is signed. */
export async function upsertStatementDraft(
  database: SqlExecutor,
  { id, operationId, content }: Pick<Statement, 'id' | 'operationId' | 'content'>,
): Promise<boolean> {
  const changeCount = await database.runStatement(
    `INSERT INTO statements (id, operation_id, content_json) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET content_json = excluded.content_json WHERE signed_at IS NULL`,
    [id, operationId, JSON.stringify(content)],
  );
  return changeCount > 0;
}

/** Also forgets the PDF of the draft, which lacks the signatures. */
export async function updateStatementSigning(
  database: SqlExecutor,
  id: string,
  signing: StatementSigning,
): Promise<void> {
  await database.runStatement(
    `UPDATE statements SET signed_at = ?, witness_signature_path = ?, officer_signature_path = ?, officer_json = ?,
       pdf_path = NULL
     WHERE id = ? AND signed_at IS NULL`,
    [signing.signedAt, signing.witnessSignaturePath, signing.officerSignaturePath, JSON.stringify(signing.officer), id],
  );
}

export async function updateStatementPdfPath(database: SqlExecutor, id: string, pdfPath: string): Promise<void> {
  await database.runStatement('UPDATE statements SET pdf_path = ? WHERE id = ?', [pdfPath, id]);
}

export async function insertAddendum(
  database: SqlExecutor,
  statementId: string,
  { id, text, createdAt }: StatementAddendum,
): Promise<void> {
  await database.runStatement(
    'INSERT INTO statement_addenda (id, statement_id, text, created_at) VALUES (?, ?, ?, ?)',
    [id, statementId, text, createdAt],
  );
}

export async function deleteStatementRow(database: SqlExecutor, id: string): Promise<void> {
  await database.runStatement('DELETE FROM statements WHERE id = ?', [id]);
}
