import type { SqlExecutor, SqlReader } from '@/api/database';
import {
  type DescriptionSubject,
  type DescriptionVersion,
  isSameSubject,
  type SubjectKind,
  type SubjectRef,
} from '@/models/operations/description';

interface VersionRow {
  id: string;
  subject_kind: SubjectKind;
  subject_number: number;
  number: number;
  text: string;
  attributes_json: string;
  audio_path: string | null;
  audio_duration_ms: number;
  was_audio_interrupted: number;
  saved_at: string;
}

function toVersion(row: VersionRow): DescriptionVersion {
  return {
    id: row.id,
    number: row.number,
    text: row.text,
    attributes: JSON.parse(row.attributes_json),
    audio:
      row.audio_path === null
        ? null
        : { path: row.audio_path, durationMs: row.audio_duration_ms, wasInterrupted: row.was_audio_interrupted === 1 },
    savedAt: row.saved_at,
  };
}

/** Returns the suspects, then the vehicles, each by number. */
export async function findSubjects(reader: SqlReader, operationId: string): Promise<DescriptionSubject[]> {
  const rows = await reader.runQuery<VersionRow>(
    'SELECT * FROM description_versions WHERE operation_id = ? ORDER BY subject_kind, subject_number, number',
    [operationId],
  );
  const subjects: DescriptionSubject[] = [];
  for (const row of rows) {
    const subjectRef = { kind: row.subject_kind, number: row.subject_number };
    const previous = subjects.at(-1);
    if (previous !== undefined && isSameSubject(previous, subjectRef)) {
      previous.versions.push(toVersion(row));
    } else {
      subjects.push({ ...subjectRef, versions: [toVersion(row)] });
    }
  }
  return subjects;
}

export async function insertVersion(
  executor: SqlExecutor,
  operationId: string,
  subject: SubjectRef,
  version: DescriptionVersion,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO description_versions (id, operation_id, subject_kind, subject_number, number, text, attributes_json,
       audio_path, audio_duration_ms, was_audio_interrupted, saved_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      version.id,
      operationId,
      subject.kind,
      subject.number,
      version.number,
      version.text,
      JSON.stringify(version.attributes),
      version.audio?.path ?? null,
      Math.round(version.audio?.durationMs ?? 0),
      Number(version.audio?.wasInterrupted ?? false),
      version.savedAt,
    ],
  );
}

export async function deleteVersions(executor: SqlExecutor, operationId: string): Promise<void> {
  await executor.runStatement('DELETE FROM description_versions WHERE operation_id = ?', [operationId]);
}
