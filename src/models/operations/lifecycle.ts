import type { ArrivalMode, Operation, OperationDraft } from '@/models/operations/operation';

function assertStatus(operation: Operation, ...expectedStatuses: Operation['status'][]): void {
  if (!expectedStatuses.includes(operation.status)) {
    const expected = expectedStatuses.map((status) => `"${status}"`).join(' or ');
    throw new Error(`operation.status must be ${expected}, received "${operation.status}"`);
  }
}

/** Timestamps in UTC with milliseconds compare as strings. */
function getLaterTimestamp(first: string, second: string): string {
  return first > second ? first : second;
}

export function startOperation(draft: OperationDraft, startedAt: string): Operation {
  return {
    ...draft,
    status: 'enRoute',
    startedAt,
    arrivedAt: null,
    arrivalMode: null,
    isArrivalDetectionEnabled: true,
    endedAt: null,
    distanceMeters: 0,
    reason: '',
    offenceAt: null,
    notes: '',
    fileRef: '',
    caseNumber: '',
  };
}

export function recordArrival(operation: Operation, arrivedAt: string, arrivalMode: ArrivalMode): Operation {
  assertStatus(operation, 'enRoute');
  return { ...operation, status: 'onScene', arrivedAt: getLaterTimestamp(arrivedAt, operation.startedAt), arrivalMode };
}

/** Undoing an automatic arrival also turns the detection off, which would otherwise repeat it with the next fix. */
export function undoArrival(operation: Operation): Operation {
  assertStatus(operation, 'onScene');
  const isArrivalDetectionEnabled = operation.isArrivalDetectionEnabled && operation.arrivalMode === 'manual';
  return { ...operation, status: 'enRoute', arrivedAt: null, arrivalMode: null, isArrivalDetectionEnabled };
}

export function endOperation(operation: Operation, endedAt: string): Operation {
  assertStatus(operation, 'enRoute', 'onScene');
  const earliestEnd = operation.arrivedAt ?? operation.startedAt;
  return { ...operation, status: 'closed', endedAt: getLaterTimestamp(endedAt, earliestEnd) };
}

/** Subtracts whole seconds, so that a duration equals the difference of the two displayed times. */
function getDurationMs(from: string, to: string): number {
  const toWholeSeconds = (timestamp: string) => Math.floor(Date.parse(timestamp) / 1000);
  return (toWholeSeconds(to) - toWholeSeconds(from)) * 1000;
}

/** Returns null without an arrival. */
export function getTravelDurationMs({
  startedAt,
  arrivedAt,
}: Pick<Operation, 'startedAt' | 'arrivedAt'>): number | null {
  return arrivedAt === null ? null : getDurationMs(startedAt, arrivedAt);
}

/** Returns null while the operation is active. */
export function getOperationDurationMs({
  startedAt,
  endedAt,
}: Pick<Operation, 'startedAt' | 'endedAt'>): number | null {
  return endedAt === null ? null : getDurationMs(startedAt, endedAt);
}
