import { insertOperation } from '@/repositories/operations/operations';
import { getAudioDirectory } from '@/services/operations/operation-files';

import type { FakeApp } from '../fake-app';
import { buildClosedOperation } from './operation-builders';

interface ArchiveSize {
  operationCount: number;
  pointsPerOperation: number;
  audioByteCount: number;
}

/** Adds closed operations, each with a track and an audio clip of its own bytes. */
export async function fillArchiveWithMedia({ fakes, services }: FakeApp, size: ArchiveSize): Promise<void> {
  await services.database.runTransaction(async (transaction) => {
    for (let index = 0; index < size.operationCount; index += 1) {
      const operation = buildClosedOperation({ id: `archived-${index}`, notes: `Notiz ${index}: "Київ" \\ 🚓` });
      const audioPath = `${getAudioDirectory(operation.id)}/clip.m4a`;
      await insertOperation(transaction, operation);
      await fakes.fileStore.writeBytes(
        audioPath,
        new Uint8Array(size.audioByteCount).map((_, offset) => offset * 31 + index),
      );
      await transaction.runStatement(
        `INSERT INTO description_versions (id, operation_id, subject_kind, subject_number, number, text, attributes_json,
           audio_path, audio_duration_ms, was_audio_interrupted, saved_at)
         VALUES (?, ?, 'suspect', 1, 1, 'rote Jacke', '{}', ?, 1000, 0, ?)`,
        [operation.id, operation.id, audioPath, operation.startedAt],
      );
      await transaction.runStatement(
        `WITH RECURSIVE points (position) AS (SELECT 1 UNION ALL SELECT position + 1 FROM points WHERE position < ?)
         INSERT INTO track_points (operation_id, timestamp_ms, lat, lng, accuracy_meters, speed_kmh)
         SELECT ?, ? + position * 5000, 53.5 + position / 7000.0, 9.9 + position / 3000.0, 5, nullif(position % 50, 0) FROM points`,
        [size.pointsPerOperation, operation.id, Date.parse(operation.startedAt)],
      );
    }
  });
}
