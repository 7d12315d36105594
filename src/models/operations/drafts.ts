import type { Coordinates } from '@/models/maps/coordinates';
import { type MapShapeKind, MAX_SHAPE_POINT_COUNT, SHAPE_GEOMETRIES } from '@/models/maps/map-shape';
import {
  type DescriptionContent,
  type DescriptionSubject,
  EMPTY_DESCRIPTION,
  isSameDescription,
  isSameSubject,
  type SubjectKind,
  type SubjectRef,
} from '@/models/operations/description';
import type { OperationNotes } from '@/models/operations/operation';

export const OPERATION_TABS = ['vehicles', 'drawing', 'description', 'notes', 'locations'] as const;
export type OperationTab = (typeof OPERATION_TABS)[number];

export const DRAWING_TOOLS = ['cordon', 'searchArea', 'staging', 'cordonLine'] as const satisfies MapShapeKind[];

export interface ShapeDraft {
  kind: (typeof DRAWING_TOOLS)[number];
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
  /** The subject of the latest recording, to which it is added if the process dies before it is saved. */
  recordedSubject?: SubjectRef;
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

/** Returns the subjects whose draft differs from their latest version. */
export function findUnsavedSubjects(drafts: OperationDrafts, subjects: readonly DescriptionSubject[]): SubjectRef[] {
  return getDescriptionDrafts(drafts)
    .filter(({ subject, content }) => {
      const latest = subjects.find((saved) => isSameSubject(saved, subject))?.versions.at(-1);
      return !isSameDescription(subject.kind, latest ?? EMPTY_DESCRIPTION, content);
    })
    .map(({ subject }) => subject);
}

/** Whether ending the operation would discard a drawing or a typed task. Notes and descriptions are saved instead. */
export function hasUnfinishedEntry(drafts: OperationDrafts): boolean {
  const hasTask = Object.entries(drafts).some(([key, text]) => key.startsWith('task:') && text?.trim());
  return hasTask || (drafts.shape?.points.length ?? 0) > 0;
}

/** Appends `point`. For a staging position, it replaces the previous one. */
export function addDraftPoint(draft: ShapeDraft, point: Coordinates): ShapeDraft {
  const points = SHAPE_GEOMETRIES[draft.kind] === 'point' ? [point] : [...draft.points, point];
  return { ...draft, points: points.slice(0, MAX_SHAPE_POINT_COUNT) };
}
