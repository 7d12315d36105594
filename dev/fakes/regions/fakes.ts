import type { PackHost, PackOpener, RealtimeSource, RegionDependencies } from '@/api/regions/dependencies';
import { PACK_INDEX_FILE_NAME } from '@/models/regions/pack-index';
import type { TripUpdate } from '@/models/regions/realtime';

import { simulateRequest } from '../conditions';
import type { FakeContext } from '../fake-context';

interface FakePackHost extends PackHost {
  /** Adds or replaces a file on the host, such as the index. */
  publishFile(fileName: string, bytes: Uint8Array): void;
}

export interface RegionFakes extends RegionDependencies {
  packHost: FakePackHost;
}

/** What differs between the browser and Node. */
interface RegionHost {
  openPackFile: PackOpener['openPackFile'];
  /** Reads a file that was not published through `publishFile`. */
  readHostFile(fileName: string): Promise<Uint8Array>;
  waitForNextChunk(): Promise<void>;
}

const DOWNLOAD_CHUNK_COUNT = 20;

/** In seconds. A trip without a delay is unknown to the feed. */
const DELAY_CYCLE = [120, 0, null, 0, 300, null, 60];

function createFakePackHost({ conditions, fileStore }: FakeContext, host: RegionHost): FakePackHost {
  const publishedFiles = new Map<string, Uint8Array>();

  async function requestFile(fileName: string): Promise<Uint8Array> {
    await simulateRequest(conditions);
    return publishedFiles.get(fileName) ?? host.readHostFile(fileName);
  }

  return {
    publishFile: (fileName, bytes) => publishedFiles.set(fileName, bytes),
    fetchIndex: async () => JSON.parse(new TextDecoder().decode(await requestFile(PACK_INDEX_FILE_NAME))),
    async downloadFile(fileName, path, { signal, onProgress }) {
      const abortion = new Promise<never>((_, reject) => {
        signal.addEventListener('abort', () => reject(new Error(`The download of "${fileName}" was aborted`)));
      });
      const bytes = await Promise.race([abortion, requestFile(fileName)]);
      const chunkLength = Math.ceil(bytes.length / DOWNLOAD_CHUNK_COUNT);
      for (let offset = 0; offset < bytes.length; offset += chunkLength) {
        await Promise.race([abortion, host.waitForNextChunk().then(() => simulateRequest(conditions))]);
        await fileStore.appendBytes(path, bytes.subarray(offset, offset + chunkLength));
        onProgress(Math.min(bytes.length, offset + chunkLength));
      }
    },
  };
}

function createTripUpdates(tripId: string): TripUpdate[] {
  const characterSum = [...tripId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const delaySeconds = DELAY_CYCLE[characterSum % DELAY_CYCLE.length];
  const isCancelled = characterSum % 23 === 0;
  return delaySeconds === null ? [] : [{ tripId, serviceDate: null, isCancelled, delaySeconds, stopUpdates: [] }];
}

function createFakeRealtimeSource({ conditions, clock }: FakeContext): RealtimeSource {
  return {
    async fetchFeed(_url, tripIds) {
      await simulateRequest(conditions);
      return { createdMs: clock.getNow().getTime(), tripUpdates: [...tripIds].flatMap(createTripUpdates) };
    },
  };
}

export function createRegionFakes(context: FakeContext, host: RegionHost): RegionFakes {
  return {
    packOpener: {
      openPackFile: host.openPackFile,
      computeSha256: async (bytes) =>
        new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>)),
    },
    packHost: createFakePackHost(context, host),
    realtimeSource: createFakeRealtimeSource(context),
  };
}
