import type { SqlExecutor, SqlReader } from '@/api/database';
import type { LocationTemplate } from '@/models/templates/location-template';
import { findTemplateShapes } from '@/repositories/maps/shapes';

interface TemplateRow {
  id: string;
  name: string;
  addressJson: string;
  notes: string;
}

export async function findTemplates(database: SqlReader): Promise<LocationTemplate[]> {
  const rows = await database.runQuery<TemplateRow>(
    'SELECT id, name, address_json AS addressJson, notes FROM location_templates',
  );
  const templates = new Map<string | null, LocationTemplate>(
    rows.map(({ addressJson, ...fields }) => [
      fields.id,
      { ...fields, address: JSON.parse(addressJson), stagingPositions: [] },
    ]),
  );
  for (const { templateId, label, points } of await findTemplateShapes(database)) {
    templates.get(templateId)?.stagingPositions.push({ label, ...points[0] });
  }
  return [...templates.values()];
}

/** Writes the template's own row; its staging positions are rows of `map_shapes`. */
export async function saveTemplateRow(
  database: SqlExecutor,
  { id, name, address, notes }: LocationTemplate,
): Promise<void> {
  await database.runStatement(
    `INSERT INTO location_templates (id, name, address_json, notes) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, address_json = excluded.address_json, notes = excluded.notes`,
    [id, name, JSON.stringify(address), notes],
  );
}

export async function deleteTemplateRow(database: SqlExecutor, id: string): Promise<void> {
  await database.runStatement('DELETE FROM location_templates WHERE id = ?', [id]);
}
