/** Above the number of distinct queries of any one screen. */
export const MAX_CACHED_STATEMENT_COUNT = 64;

interface StatementDriver<Statement> {
  prepareStatement(sql: string): Statement | Promise<Statement>;
  finalizeStatement?(statement: Statement): Promise<void>;
}

export interface StatementCache<Statement> {
  /** `readRows` must read all rows, since an unfinished statement keeps its lock. Calls must not overlap. */
  runPrepared<Rows>(sql: string, readRows: (statement: Statement) => Rows | Promise<Rows>): Promise<Rows>;
  finalizeStatements(): Promise<void>;
}

/** Keeps the most recently used prepared statements of one connection. Preparing can take longer than the query. */
export function createStatementCache<Statement>({
  prepareStatement,
  finalizeStatement,
}: StatementDriver<Statement>): StatementCache<Statement> {
  const statements = new Map<string, Statement>();

  async function evictStatements(remainingCount: number): Promise<void> {
    for (const [sql, statement] of statements) {
      if (statements.size <= remainingCount) {
        return;
      }
      statements.delete(sql);
      await finalizeStatement?.(statement);
    }
  }

  return {
    async runPrepared(sql, readRows) {
      const statement = statements.get(sql) ?? (await prepareStatement(sql));
      // A Map iterates in insertion order, so inserting the statement again makes it the last to be evicted.
      statements.delete(sql);
      try {
        const rows = await readRows(statement);
        statements.set(sql, statement);
        await evictStatements(MAX_CACHED_STATEMENT_COUNT);
        return rows;
      } catch (error) {
        await finalizeStatement?.(statement);
        throw error;
      }
    },
    finalizeStatements: () => evictStatements(0),
  };
}
