import type { SqlExecutor, SqlReader } from '@/api/database';
import { EMPTY_PROFILE, type Profile } from '@/models/documents/profile';

export async function selectProfile(database: SqlReader): Promise<Profile> {
  const [row] = await database.runQuery<{ profile_json: string }>('SELECT profile_json FROM officer_profile');
  return row ? JSON.parse(row.profile_json) : EMPTY_PROFILE;
}

export async function upsertProfile(database: SqlExecutor, profile: Profile): Promise<void> {
  await database.runStatement('INSERT OR REPLACE INTO officer_profile (id, profile_json) VALUES (1, ?)', [
    JSON.stringify(profile),
  ]);
}
