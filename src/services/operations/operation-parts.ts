import type { DescriptionService } from './description-service';
import type { DraftService } from './draft-service';
import type { NoteService } from './note-service';
import type { OperationWriter } from './operation-writer';
import type { PositionService } from './position-service';
import type { RecordingService } from './recording-service';
import type { TrackingService } from './tracking-service';

/** The services that hold state of the active operation, and so take part in its start, end and deletion. */
export interface OperationParts {
  writer: OperationWriter;
  position: PositionService;
  tracking: TrackingService;
  drafts: DraftService;
  recorder: RecordingService;
  descriptions: DescriptionService;
  notes: NoteService;
}

/** Stops tracking and forgets the drafts once no operation is active. */
export async function releaseActiveOperation(parts: OperationParts): Promise<void> {
  const { writer, position, tracking, drafts, recorder } = parts;
  writer.activeStore.setState({ operation: null, isLoaded: true, isReopenPending: false });
  tracking.publishStatus(null);
  drafts.resetDrafts(null);
  recorder.store.setState({ hasLostClip: false });
  await position.releaseBackgroundUpdates('operation');
}
