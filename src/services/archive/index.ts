import type { ArchiveFilter } from '@/models/archive/archive-filter';
import type { OperationLog } from '@/models/archive/operation-log';
import { listSearchEvents } from '@/models/archive/search-events';
import { buildTimeline } from '@/models/archive/timeline';
import type { Coordinates } from '@/models/maps/coordinates';
import type { Operation } from '@/models/operations/operation';
import {
  type ArchiveCursor,
  type Hotspot,
  selectHotspots,
  selectOperations,
  selectScenes,
} from '@/repositories/archive/archive-queries';
import { updateSearchIndex } from '@/repositories/archive/search-index';
import type { NavigationServices } from '@/services/navigation';
import type { OperationServices } from '@/services/operations';
import type { ServiceContext } from '@/services/service-context';

export const ARCHIVE_PAGE_SIZE = 40;
const HOTSPOT_COUNT = 5;

export interface ArchivePage {
  operations: Operation[];
  nextCursor: ArchiveCursor | null;
}

export interface Heatmap {
  /** One point for each matching operation. */
  scenes: Coordinates[];
  hotspots: Hotspot[];
}

export interface ArchiveServices {
  /** Returns one page of matches, newest first. */
  findOperations(filter: ArchiveFilter, cursor?: ArchiveCursor | null): Promise<ArchivePage>;
  getHeatmap(filter: ArchiveFilter): Promise<Heatmap>;
  getOperationLog(operationId: string): Promise<OperationLog | null>;
}

export function createArchiveServices(
  context: ServiceContext & { operations: OperationServices; navigation: NavigationServices },
): ArchiveServices {
  const { database } = context;

  async function prepareSearch({ text }: ArchiveFilter): Promise<void> {
    if (text !== '') await updateSearchIndex(database);
  }

  return {
    async findOperations(filter, cursor = null) {
      await prepareSearch(filter);
      const operations = await selectOperations(database, filter, cursor, ARCHIVE_PAGE_SIZE);
      const last = operations.at(ARCHIVE_PAGE_SIZE - 1);
      return { operations, nextCursor: last ? { startedAt: last.startedAt, id: last.id } : null };
    },

    async getHeatmap(filter) {
      await prepareSearch(filter);
      return {
        scenes: await selectScenes(database, filter),
        hotspots: await selectHotspots(database, filter, HOTSPOT_COUNT),
      };
    },

    async getOperationLog(operationId) {
      const record = await context.operations.getOperationRecord(operationId);
      if (!record) return null;
      const search = await context.navigation.getSearchLog(operationId);
      return { ...record, search, timeline: buildTimeline(record, listSearchEvents(search)) };
    },
  };
}
