export type SubjectKind = 'suspect' | 'vehicle';

/** The attributes of each kind of subject, in the order of the radio message. */
export const ATTRIBUTE_KEYS = {
  suspect: ['weapon', 'sex', 'age', 'height', 'build', 'hair', 'clothing', 'escapeMode', 'escapeDirection'],
  vehicle: ['vehicleType', 'make', 'color', 'licencePlate', 'escapeDirection'],
} as const;

export type AttributeKey = (typeof ATTRIBUTE_KEYS)[SubjectKind][number];

/** The chosen values as displayed ("schwarze Jacke"), so that a log keeps its wording when the chips change. */
export type DescriptionAttributes = Partial<Record<AttributeKey, string[]>>;

export interface DescriptionContent {
  text: string;
  attributes: DescriptionAttributes;
}

export interface AudioClip {
  /** Relative to the file store's root. */
  path: string;
  durationMs: number;
  /** True when a call, the screen lock or leaving the app ended the recording. */
  wasInterrupted: boolean;
}

/** Versions are appended and never changed. */
export interface DescriptionVersion extends DescriptionContent {
  id: string;
  /** Starts at 1 for each subject. */
  number: number;
  /** The clip that was recorded for this version; later versions do not repeat it. */
  audio: AudioClip | null;
  savedAt: string;
}

/** Identifies a subject within its operation: "Täter 2" is `{ kind: 'suspect', number: 2 }`. */
export interface SubjectRef {
  kind: SubjectKind;
  number: number;
}

/** A suspect or a getaway vehicle. It exists from its first version on. */
export interface DescriptionSubject extends SubjectRef {
  /** Oldest first; never empty. */
  versions: DescriptionVersion[];
}

export const FIRST_SUSPECT: SubjectRef = { kind: 'suspect', number: 1 };

export const EMPTY_DESCRIPTION: DescriptionContent = { text: '', attributes: {} };

export function isSameSubject(first: SubjectRef, second: SubjectRef): boolean {
  return first.kind === second.kind && first.number === second.number;
}

export function getLatestVersion(subject: DescriptionSubject): DescriptionVersion {
  return subject.versions[subject.versions.length - 1];
}

/** Trims all text, drops empty values and orders the attributes, so that equal contents have equal JSON. */
export function normalizeDescription(kind: SubjectKind, content: DescriptionContent): DescriptionContent {
  const attributes: DescriptionAttributes = {};
  for (const key of ATTRIBUTE_KEYS[kind]) {
    const values = (content.attributes[key] ?? []).map((value) => value.trim()).filter(Boolean);
    if (values.length > 0) {
      attributes[key] = values;
    }
  }
  return { text: content.text.trim(), attributes };
}

export function isSameDescription(kind: SubjectKind, first: DescriptionContent, second: DescriptionContent): boolean {
  return JSON.stringify(normalizeDescription(kind, first)) === JSON.stringify(normalizeDescription(kind, second));
}

/** Adds or removes `value`. With `isExclusive`, it replaces the other values of `key`. */
export function toggleAttribute(
  attributes: DescriptionAttributes,
  key: AttributeKey,
  value: string,
  isExclusive: boolean,
): DescriptionAttributes {
  const values = attributes[key] ?? [];
  const keptValues = isExclusive ? [] : values;
  const toggled = values.includes(value) ? values.filter((other) => other !== value) : [...keptValues, value];
  return { ...attributes, [key]: toggled };
}

/** Returns the weapons in the latest descriptions of all subjects, each once. */
export function getWeapons(subjects: readonly DescriptionSubject[]): string[] {
  return [...new Set(subjects.flatMap((subject) => getLatestVersion(subject).attributes.weapon ?? []))];
}

/** Returns the first suspect and every subject in `subjects`, each once: suspects before vehicles, by number. */
export function listSubjectRefs(subjects: readonly SubjectRef[]): SubjectRef[] {
  const all = [FIRST_SUSPECT, ...subjects];
  return all
    .filter((subject, index) => all.findIndex((other) => isSameSubject(other, subject)) === index)
    .map(({ kind, number }) => ({ kind, number }))
    .sort((first, second) => first.kind.localeCompare(second.kind) || first.number - second.number);
}

export function createNextSubjectRef(subjects: readonly SubjectRef[], kind: SubjectKind): SubjectRef {
  const numbers = subjects.filter((subject) => subject.kind === kind).map(({ number }) => number);
  return { kind, number: Math.max(0, ...numbers) + 1 };
}
