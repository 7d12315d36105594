import type { RealtimeSource } from '@/api/regions/dependencies';
import { decodeRealtimeFeed } from '@/models/regions/realtime-decoding';

export const realtimeSource: RealtimeSource = {
  async fetchFeed(url, tripIds) {
    const response = await fetch(url);
    if (!response.ok) {
      throw new Error(`${url} answered with status ${response.status}`);
    }
    return decodeRealtimeFeed(new Uint8Array(await response.arrayBuffer()), tripIds);
  },
};
