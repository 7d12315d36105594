import type { SqlReader } from '@/api/database';
import { type PackInfo, packInfoSchema } from '@/models/regions/pack-info';

export async function readPackInfo(pack: SqlReader): Promise<PackInfo> {
  const [row] = await pack.runQuery<{ json: string }>('SELECT json FROM pack_info');
  return packInfoSchema.parse(JSON.parse(row.json));
}
