import type { SqlExecutor, SqlReader } from '@/api/database';
import { type AddressRef, addressRefSchema } from '@/models/addresses/address-ref';

const MAX_RECENT_LOCATION_COUNT = 20;

const getLocationKey = ({ label, lat, lng }: AddressRef) => `${label} ${lat.toFixed(4)} ${lng.toFixed(4)}`;

/** Returns the most recently used location first. */
export async function getRecentLocations(database: SqlReader): Promise<AddressRef[]> {
  const rows = await database.runQuery<{ address: string }>('SELECT address FROM recent_locations ORDER BY id DESC');
  return rows.map(({ address }) => addressRefSchema.parse(JSON.parse(address)));
}

/** Stores `address` without its details, which belong to one call and may name people. */
export async function insertRecentLocation(database: SqlExecutor, address: AddressRef): Promise<void> {
  await database.runStatement('INSERT OR REPLACE INTO recent_locations (location_key, address) VALUES (?, ?)', [
    getLocationKey(address),
    JSON.stringify({ ...address, detail: '' }),
  ]);
  await database.runStatement(
    'DELETE FROM recent_locations WHERE id NOT IN (SELECT id FROM recent_locations ORDER BY id DESC LIMIT ?)',
    [MAX_RECENT_LOCATION_COUNT],
  );
}

export async function deleteRecentLocation(database: SqlExecutor, address: AddressRef): Promise<void> {
  await database.runStatement('DELETE FROM recent_locations WHERE location_key = ?', [getLocationKey(address)]);
}

export async function deleteRecentLocations(database: SqlExecutor): Promise<void> {
  await database.runStatement('DELETE FROM recent_locations');
}
