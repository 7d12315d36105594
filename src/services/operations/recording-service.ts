import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '@/api/device';
import type { RecordedFile, RunningRecording } from '@/api/operations/audio';
import type { Unsubscribe } from '@/lib/emitter';
import { StorageFullError, UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { createTaskQueue } from '@/lib/task-queue';
import type { SubjectRef } from '@/models/operations/description';
import { getDescriptionDraftKey } from '@/models/operations/drafts';
import type { BackgroundService, ServiceContext } from '@/services/service-context';
import { createPersistedStore } from '@/stores/create-persisted-store';

import type { DescriptionService } from './description-service';
import type { DraftService } from './draft-service';
import { getAudioDirectory } from './operation-files';

/** About five minutes at 128 kbit/s. */
const MIN_FREE_BYTE_COUNT = 5_000_000;

interface RecordingTarget {
  operationId: string;
  subject: SubjectRef;
}

interface RecordingState {
  permission: PermissionStatus;
  /** Set while the microphone is on. */
  recording: (RecordingTarget & { startedAtMs: number }) | null;
  /** True from a failed save until `stopRecording` succeeds. */
  hasUnsavedClip: boolean;
  /** True if process death left a recording that is unplayable, until the user has seen the notice. */
  hasLostClip: boolean;
}

export interface RecordingService extends BackgroundService {
  store: StoreApi<RecordingState>;
  /** Asks for the permission first, and does nothing if it is denied. */
  startRecording(operationId: string, subject: SubjectRef): Promise<void>;
  /** Saves the clip and the subject's draft as a new version. After a failure, a further call saves the same clip. */
  stopRecording(): Promise<void>;
  discardRecording(): Promise<void>;
  /** Saves the recording that process death interrupted. Call it once the drafts are loaded. */
  recoverRecording(): Promise<void>;
}

interface UnsavedClip extends RecordingTarget, RecordedFile {
  path: string;
  wasInterrupted: boolean;
}

export function createRecordingService(
  context: ServiceContext,
  descriptions: DescriptionService,
  drafts: DraftService,
): RecordingService {
  const { audioRecorder, fileStore } = context;
  const store = createStore<RecordingState>(() => ({
    permission: 'undetermined',
    recording: null,
    hasUnsavedClip: false,
    hasLostClip: false,
  }));
  // Not in the database, because a failing database is what keeps an imported clip from being saved.
  const importedClipStore = createPersistedStore(context.settingsStorage, 'imported-clip', {
    clip: null as UnsavedClip | null,
  });
  const enqueueTask = createTaskQueue();
  let running: (RecordingTarget & { handle: RunningRecording }) | null = null;
  let unsavedClip: UnsavedClip | null = null;
  let unsubscribeLifecycle: Unsubscribe | null = null;

  function createClip(target: RecordingTarget, file: RecordedFile, wasInterrupted: boolean): UnsavedClip {
    const path = `${getAudioDirectory(target.operationId)}/${context.random.createId()}.aac`;
    return { ...target, ...file, path, wasInterrupted };
  }

  async function finalizeFile(wasInterrupted: boolean): Promise<void> {
    if (running !== null) {
      const { handle, ...target } = running;
      running = null;
      store.setState({ recording: null });
      unsavedClip = createClip(target, await handle.stop(), wasInterrupted);
    }
  }

  async function saveClip(clip: UnsavedClip): Promise<void> {
    const { operationId, subject, uri, path, durationMs, wasInterrupted } = clip;
    if ((await fileStore.getByteCount(path)) === null) {
      await fileStore.importFile(uri, path);
    }
    importedClipStore.setState({ clip });
    const content = drafts.store.getState().drafts[getDescriptionDraftKey(subject)]?.content;
    await descriptions.saveDescription(operationId, subject, { content, audio: { path, durationMs, wasInterrupted } });
    importedClipStore.setState({ clip: null });
  }

  async function finishRecording(wasInterrupted: boolean): Promise<void> {
    try {
      await finalizeFile(wasInterrupted);
      if (unsavedClip !== null) {
        await saveClip(unsavedClip);
        unsavedClip = null;
      }
    } finally {
      store.setState({ hasUnsavedClip: unsavedClip !== null });
    }
  }

  function handleInterruption(): void {
    // `hasUnsavedClip` shows a failure.
    enqueueTask(() => finishRecording(true)).then(context.notifyDataChanged, () => undefined);
  }

  async function startRecording(operationId: string, subject: SubjectRef): Promise<void> {
    await finishRecording(false);
    const permission = await audioRecorder.requestPermission();
    store.setState({ permission });
    if (permission !== 'granted') {
      return;
    }
    const freeByteCount = await fileStore.getFreeByteCount();
    if (freeByteCount < MIN_FREE_BYTE_COUNT) {
      throw new StorageFullError(MIN_FREE_BYTE_COUNT, freeByteCount);
    }
    // Without this row, a recording could not be recovered after process death.
    await drafts.saveDraft(operationId, 'recordedSubject', subject);
    const handle = await audioRecorder.startRecording(handleInterruption).catch((cause) => {
      throw new UserError('audioRecorder.startRecording rejected', t('operations.errors.recordingFailed'), { cause });
    });
    running = { operationId, subject, handle };
    store.setState({ recording: { operationId, subject, startedAtMs: context.clock.getNow().getTime() } });
  }

  async function discardRecording(): Promise<void> {
    await finalizeFile(false);
    if (unsavedClip !== null) {
      await fileStore.deletePath(unsavedClip.path);
      await audioRecorder.deleteUnfinishedRecording();
      importedClipStore.setState({ clip: null });
      unsavedClip = null;
      store.setState({ hasUnsavedClip: false });
    }
  }

  async function recoverImportedClip(): Promise<void> {
    const { clip } = importedClipStore.getState();
    if (clip !== null) {
      await saveClip(clip).then(context.notifyDataChanged, () => store.setState({ hasLostClip: true }));
      importedClipStore.setState({ clip: null });
    }
  }

  async function recoverRecording(): Promise<void> {
    await recoverImportedClip();
    const file = await audioRecorder.findUnfinishedRecording();
    if (file === null) {
      return;
    }
    const { operationId, drafts: storedDrafts } = drafts.store.getState();
    const subject = storedDrafts.recordedSubject;
    if (operationId !== null && subject !== undefined && file.durationMs > 0) {
      unsavedClip = createClip({ operationId, subject }, file, true);
      // `hasUnsavedClip` shows a failure.
      await finishRecording(true).then(context.notifyDataChanged, () => undefined);
    } else {
      await audioRecorder.deleteUnfinishedRecording();
      store.setState({ hasLostClip: operationId !== null });
    }
  }

  async function refreshPermission(): Promise<void> {
    store.setState({ permission: await audioRecorder.getPermission() });
  }

  function handleLifecycleChange(isInForeground: boolean): void {
    if (isInForeground) {
      void refreshPermission();
    } else if (running !== null) {
      handleInterruption();
    }
  }

  return {
    store,
    startRecording: (operationId, subject) => enqueueTask(() => startRecording(operationId, subject)),
    stopRecording: () => enqueueTask(() => finishRecording(false)),
    discardRecording: () => enqueueTask(discardRecording),
    recoverRecording: () => enqueueTask(recoverRecording),
    start() {
      unsubscribeLifecycle = context.appLifecycle.subscribe(handleLifecycleChange);
      return refreshPermission();
    },
    stop: () => unsubscribeLifecycle?.(),
  };
}
