import type { OperationRecord } from '@/models/operations/operation-record';

import type { TimelineEntry } from './timeline';

export interface OperationLog extends OperationRecord {
  timeline: TimelineEntry[];
}
