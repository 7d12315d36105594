import { z } from 'zod';

export const backupScopeSchema = z.enum(['everything', 'calendar']);

export type BackupScope = z.infer<typeof backupScopeSchema>;

const manifestSchema = z.object({
  type: z.literal('manifest'),
  scope: backupScopeSchema,
  schemaVersion: z.int(),
  createdAt: z.iso.datetime(),
  settings: z.record(z.string(), z.string()),
});

/** A file record is followed by frames with the file's bytes. */
export const backupRecordSchema = z.discriminatedUnion('type', [
  manifestSchema,
  z.object({
    type: z.literal('rows'),
    tableName: z.string(),
    columnNames: z.array(z.string()),
    // SQLite's STRICT tables check the values.
    rows: z.array(z.custom<(string | number | null)[]>(Array.isArray)),
  }),
  z.object({
    type: z.literal('file'),
    path: z.string().regex(/^[\p{L}\p{N}_-]+(\/[\p{L}\p{N}_-]+)*(\.\w+)?$/u),
    byteCount: z.int().nonnegative(),
  }),
  z.object({ type: z.literal('end') }),
]);

export type BackupRecord = z.infer<typeof backupRecordSchema>;
export type BackupManifest = z.infer<typeof manifestSchema>;

export function isTableInScope(tableName: string, scope: BackupScope): boolean {
  return scope === 'everything' || /^(shift|allowance)/.test(tableName);
}
