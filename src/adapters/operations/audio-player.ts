import { createAudioPlayer } from 'expo-audio';

import type { AudioPlayer } from '@/api/operations/audio';

import { acquireAudioSession } from './audio-session';

// Without keepAudioSessionActive, iOS ends the session just after a clip, and with it a running recording.
const PLAYER_OPTIONS = { updateInterval: 250, keepAudioSessionActive: true };

export const audioPlayer: AudioPlayer = {
  async startPlayback(uri, listeners) {
    const releaseSession = await acquireAudioSession('playback');
    try {
      const player = createAudioPlayer(uri, PLAYER_OPTIONS);
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) {
          listeners.onError();
        } else if (status.didJustFinish) {
          listeners.onEnd();
        } else {
          listeners.onProgress(status.currentTime * 1000);
        }
      });
      player.play();
      return {
        stop() {
          subscription.remove();
          player.pause();
          player.remove();
          player.release();
          void releaseSession();
        },
      };
    } catch (error) {
      await releaseSession();
      throw error;
    }
  },
};
