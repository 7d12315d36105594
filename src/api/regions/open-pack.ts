import type { SqlReader } from '@/api/database';
import type { PackInfo } from '@/models/regions/pack-info';

/** An installed region pack. The object stays the same until the pack is replaced or deleted, so it can key a WeakMap. */
export interface OpenPack {
  info: PackInfo;
  database: SqlReader;
}
