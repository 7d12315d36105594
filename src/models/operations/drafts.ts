import type { Coordinates } from '@/models/maps/coordinates';
import type { MapShapeKind } from '@/models/maps/map-shape';
import type { DescriptionContent, SubjectKind, SubjectRef } from '@/models/operations/description';
import type { OperationNotes } from '@/models/operations/operation';

export const OPERATION_TABS = ['vehicles', 'drawing', 'description', 'notes', 'locations'] as const;
export type OperationTab = (typeof OPERATION_TABS)[number];

export type DrawingTool = Exclude<MapShapeKind, 'marker'>;

export interface ShapeDraft {
  kind: DrawingTool;
  points: Coordinates[];
  label: string;
}

/** The unsaved input of the active operation. It survives process death and is deleted when the operation ends. */
export interface OperationDrafts {
  tab?: OperationTab;
  callSign?: string;
  /** The vehicle whose tasks are open. */
  deploymentId?: string;
  [key: `task:${string}`]: string | undefined;
  shape?: ShapeDraft;
  /** The subject that is being edited. */
  subject?: SubjectRef;
  [key: `description:${SubjectKind}:${number}`]: DescriptionDraft | undefined;
  notes?: Partial<OperationNotes>;
}

export interface DescriptionDraft {
  subject: SubjectRef;
  content: DescriptionContent;
}

export function getDescriptionDraftKey({ kind, number }: SubjectRef): `description:${SubjectKind}:${number}` {
  return `description:${kind}:${number}`;
}

export function getDescriptionDrafts(drafts: OperationDrafts): DescriptionDraft[] {
  return Object.entries(drafts).flatMap(([key, draft]) => (key.startsWith('description:') && draft ? [draft] : []));
}
