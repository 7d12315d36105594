import type { SqlExecutor, SqlReader, SqlValue } from '@/api/database';
import type { MapShape } from '@/models/maps/map-shape';

type ShapeRow = Omit<MapShape, 'points'> & { pointsJson: string };

async function findShapes(database: SqlReader, condition: string, parameters: SqlValue[] = []): Promise<MapShape[]> {
  const rows = await database.runQuery<ShapeRow>(
    `SELECT id, operation_id AS operationId, template_id AS templateId, kind, label, color,
       points_json AS pointsJson, created_at AS createdAt
     FROM map_shapes WHERE ${condition} ORDER BY created_at, rowid`,
    parameters,
  );
  return rows.map(({ pointsJson, ...fields }) => ({ ...fields, points: JSON.parse(pointsJson) }));
}

export function findOperationShapes(database: SqlReader, operationId: string): Promise<MapShape[]> {
  return findShapes(database, 'operation_id = ?', [operationId]);
}

/** Returns the shapes of all templates. */
export function findTemplateShapes(database: SqlReader): Promise<MapShape[]> {
  return findShapes(database, 'template_id IS NOT NULL');
}

export function findPermanentMarkers(database: SqlReader): Promise<MapShape[]> {
  return findShapes(database, 'operation_id IS NULL AND template_id IS NULL');
}

/** Inserts `shape`, or updates the label, colour and points of the shape with its id. */
export async function saveShape(database: SqlExecutor, shape: MapShape): Promise<void> {
  const { id, operationId, templateId, kind, label, color, points, createdAt } = shape;
  const pointsJson = JSON.stringify(points.map(({ lat, lng }) => ({ lat, lng })));
  await database.runStatement(
    `INSERT INTO map_shapes (id, operation_id, template_id, kind, label, color, points_json, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET label = excluded.label, color = excluded.color, points_json = excluded.points_json`,
    [id, operationId, templateId, kind, label, color, pointsJson, createdAt],
  );
}

export async function deleteShape(database: SqlExecutor, id: string): Promise<void> {
  await database.runStatement('DELETE FROM map_shapes WHERE id = ?', [id]);
}

export async function deleteTemplateShapes(database: SqlExecutor, templateId: string): Promise<void> {
  await database.runStatement('DELETE FROM map_shapes WHERE template_id = ?', [templateId]);
}
