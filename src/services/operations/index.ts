import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AddressServices } from '@/services/addresses';
import type { BackgroundService, ServiceContext } from '@/services/service-context';
import type { TemplateServices } from '@/services/templates';

import { createDeletionService, type DeletionService } from './deletion-service';
import { createDescriptionService, type DescriptionService } from './description-service';
import { createDraftService, type DraftService } from './draft-service';
import { createLifecycleService, type LifecycleService } from './lifecycle-service';
import { createNoteService, type NoteService } from './note-service';
import { type ActiveOperationState, createOperationWriter, type RunLoggedWrite } from './operation-writer';
import { createPositionService, type PositionService } from './position-service';
import { createPreferenceStore, type PreferenceStore } from './preferences';
import { createQueryService, type QueryService } from './query-service';
import { createRecordingService, type RecordingService } from './recording-service';
import { createSceneService, type SceneService } from './scene-service';
import { createTrackingService, type TrackingService } from './tracking-service';
import { createVehicleService, type VehicleService } from './vehicle-service';

export interface OperationServices
  extends
    BackgroundService,
    LifecycleService,
    QueryService,
    VehicleService,
    DescriptionService,
    SceneService,
    NoteService,
    DeletionService {
  activeStore: StoreApi<ActiveOperationState>;
  preferences: PreferenceStore;
  position: PositionService;
  tracking: TrackingService;
  drafts: DraftService;
  recorder: RecordingService;
  /** Names the one player on the screen that may play a voice note. */
  playbackStore: StoreApi<{ playerId: string | null }>;
  /** For other domains that log rows of an operation. */
  runLoggedWrite: RunLoggedWrite;
}

export function createOperationServices(
  context: ServiceContext & { addresses: AddressServices; templates: TemplateServices },
): OperationServices {
  const preferences = createPreferenceStore(context.settingsStorage);
  const writer = createOperationWriter(context);
  const tracking = createTrackingService(context, writer, preferences);
  const position = createPositionService(context, tracking.recordFixes);
  const drafts = createDraftService(context);
  const descriptions = createDescriptionService(context, writer);
  const recorder = createRecordingService(context, descriptions, drafts);
  const notes = createNoteService(context, writer, drafts);
  const parts = { writer, position, tracking, drafts, recorder, descriptions, notes };
  const lifecycle = createLifecycleService(context, parts);

  return {
    ...lifecycle,
    ...descriptions,
    ...notes,
    ...createQueryService(context),
    ...createVehicleService(context, writer, preferences),
    ...createSceneService(context, writer),
    ...createDeletionService(context, parts),
    activeStore: writer.activeStore,
    runLoggedWrite: writer.runLoggedWrite,
    preferences,
    position,
    tracking,
    drafts,
    recorder,
    playbackStore: createStore<{ playerId: string | null }>(() => ({ playerId: null })),
    async start() {
      await Promise.all([lifecycle.restoreOperation(), position.start(), recorder.start()]);
      await recorder.recoverRecording();
    },
    stop() {
      position.stop();
      recorder.stop();
    },
  };
}
