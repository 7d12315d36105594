import type { SqlExecutor, SqlReader } from '@/api/database';
import type { SecondaryLocation } from '@/models/operations/operation';

export async function findSecondaryLocations(reader: SqlReader, operationId: string): Promise<SecondaryLocation[]> {
  const rows = await reader.runQuery<Omit<SecondaryLocation, 'address'> & { address: string }>(
    `SELECT id, operation_id AS operationId, address_json AS address, added_at AS addedAt
     FROM secondary_locations WHERE operation_id = ? ORDER BY added_at`,
    [operationId],
  );
  return rows.map((row) => ({ ...row, address: JSON.parse(row.address) }));
}

export async function insertSecondaryLocation(executor: SqlExecutor, location: SecondaryLocation): Promise<void> {
  await executor.runStatement(
    'INSERT INTO secondary_locations (id, operation_id, address_json, added_at) VALUES (?, ?, ?, ?)',
    [location.id, location.operationId, JSON.stringify(location.address), location.addedAt],
  );
}

export async function deleteSecondaryLocation(
  executor: SqlExecutor,
  operationId: string,
  locationId: string,
): Promise<void> {
  await executor.runStatement('DELETE FROM secondary_locations WHERE operation_id = ? AND id = ?', [
    operationId,
    locationId,
  ]);
}
