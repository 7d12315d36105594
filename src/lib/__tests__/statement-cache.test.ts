import { createStatementCache, MAX_CACHED_STATEMENT_COUNT } from '@/lib/statement-cache';

async function runQueries(queries: string[]) {
  const prepared: string[] = [];
  const finalized: string[] = [];
  const cache = createStatementCache({
    prepareStatement(sql) {
      prepared.push(sql);
      return sql;
    },
    finalizeStatement: async (statement) => void finalized.push(statement),
  });
  for (const sql of queries) {
    await cache.runPrepared(sql, () => []);
  }
  return { cache, prepared, finalized };
}

it('prepares a repeated query once', async () => {
  const { prepared } = await runQueries(['SELECT 1', 'SELECT 2', 'SELECT 1']);

  expect(prepared).toEqual(['SELECT 1', 'SELECT 2']);
});

it('finalizes the least recently used statement when it is full', async () => {
  const queries = Array.from({ length: MAX_CACHED_STATEMENT_COUNT }, (_, index) => `SELECT ${index}`);

  const { finalized } = await runQueries([...queries, 'SELECT 0', 'SELECT NULL']);

  expect(finalized).toEqual(['SELECT 1']);
});

it('finalizes all statements on request', async () => {
  const { cache, finalized } = await runQueries(['SELECT 1', 'SELECT 2']);

  await cache.finalizeStatements();

  expect(finalized).toEqual(['SELECT 1', 'SELECT 2']);
});

it('finalizes a statement that failed', async () => {
  const { cache, finalized } = await runQueries(['SELECT 1']);

  await expect(cache.runPrepared('SELECT 1', () => Promise.reject(new Error('disk I/O error')))).rejects.toThrow(
    'disk',
  );

  expect(finalized).toEqual(['SELECT 1']);
});
