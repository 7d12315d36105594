import type { SearchLog } from '@/models/navigation/search-area/search';
import type { OperationRecord } from '@/models/operations/operation-record';

import type { TimelineEntry } from './timeline';

export interface OperationLog extends OperationRecord {
  search: SearchLog;
  timeline: TimelineEntry[];
}
