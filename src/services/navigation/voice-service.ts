import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/lib/emitter';
import { type Announcement, findDueAnnouncement } from '@/models/navigation/guidance/announcements';
import { buildVoicePrompt } from '@/models/navigation/guidance/instructions';
import type { BackgroundService } from '@/services/service-context';

import type { GuidanceState } from './guidance-service';
import type { NavigationContext } from './navigation-context';
import type { PreferenceStore } from './preferences';

/** Fixes can arrive late and in batches; a prompt for an older one would describe a junction already passed. */
const MAX_PROMPT_DELAY_MS = 6000;

/** Speaks each due announcement, unless the voice is muted or the microphone is recording. */
export function createVoiceService(
  { speech, clock, operations }: NavigationContext,
  guidanceStore: StoreApi<GuidanceState>,
  preferences: PreferenceStore,
): BackgroundService {
  const recordingStore = operations.recorder.store;
  let lastAnnouncement: Announcement | null = null;
  let subscriptions: Unsubscribe[] = [];

  const isSilenced = () => preferences.getState().isVoiceMuted || recordingStore.getState().recording !== null;

  // The panel shows every instruction, so a missing voice needs no message.
  const ignoreSpeechError = () => undefined;

  function announceStep(): void {
    const { status, guidance } = guidanceStore.getState();
    if (status !== 'guiding' || guidance === null || isSilenced()) return;
    const { step, fix, progress } = guidance;
    if (progress.deviationCount > 0 || clock.getNow().getTime() - fix.timestampMs > MAX_PROMPT_DELAY_MS) return;
    const announcement = findDueAnnouncement(step, fix.speedKmh, lastAnnouncement);
    if (announcement === null) return;
    lastAnnouncement = announcement;
    speech.speakText(buildVoicePrompt(announcement, step.followingManoeuvre)).catch(ignoreSpeechError);
  }

  function stopIfSilenced(): void {
    if (isSilenced()) speech.stopSpeaking().catch(ignoreSpeechError);
  }

  return {
    async start() {
      subscriptions = [
        guidanceStore.subscribe(announceStep),
        preferences.subscribe(stopIfSilenced),
        recordingStore.subscribe(stopIfSilenced),
      ];
    },
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
