import type { SqlConnection } from '@/api/database';
import type { RealtimeFeed } from '@/models/regions/realtime';

export interface PackOpener {
  /** Opens an existing file of the file store on a connection of its own. */
  openPackFile(path: string): Promise<SqlConnection>;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(receivedByteCount: number): void;
}

/** The static file host of the packs. */
export interface PackHost {
  /** Resolves with the parsed JSON of the index. */
  fetchIndex(): Promise<unknown>;
  /** Writes a file of the host to `path` in the file store. Rejects on abort, and may leave part of the file. */
  downloadFile(fileName: string, path: string, options: DownloadOptions): Promise<void>;
}

export interface RealtimeSource {
  /** Loads the whole feed and keeps the updates of `tripIds`, which do not leave the device. */
  fetchFeed(url: string, tripIds: ReadonlySet<string>): Promise<RealtimeFeed>;
}

export interface RegionDependencies {
  packOpener: PackOpener;
  /** Null if the build names no host. */
  packHost: PackHost | null;
  realtimeSource: RealtimeSource;
}
