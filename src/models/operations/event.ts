/** The events that the officer logs with one tap. */
export const QUICK_EVENT_KINDS = ['arrest', 'caution', 'search', 'find', 'ambulanceRequested'] as const;

export type QuickEventKind = (typeof QUICK_EVENT_KINDS)[number];

/** The events that the app logs. */
type SystemEventKind = 'arrivalUndone' | 'clockSetBack';

export interface OperationEvent {
  id: string;
  operationId: string;
  kind: QuickEventKind | SystemEventKind;
  occurredAt: string;
}
