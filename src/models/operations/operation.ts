import type { AddressRef } from '@/models/addresses/address-ref';

type OperationStatus = 'draft' | 'enRoute' | 'onScene' | 'closed';

export type ArrivalMode = 'manual' | 'automatic';

/** An operation before its start. It is never stored. */
export interface OperationDraft {
  id: string;
  status: 'draft';
  createdAt: string;
  address: AddressRef;
  templateId: string | null;
}

/** The fields that stay editable after an operation is closed. Unknown values are empty strings. */
export interface OperationNotes {
  notes: string;
  fileRef: string;
  caseNumber: string;
}

export interface Offence {
  /** Such as "Raub"; empty when none was chosen. */
  reason: string;
  offenceAt: string | null;
}

export interface Operation extends Omit<OperationDraft, 'status'>, OperationNotes, Offence {
  status: Exclude<OperationStatus, 'draft'>;
  startedAt: string;
  arrivedAt: string | null;
  arrivalMode: ArrivalMode | null;
  /** False after an automatic arrival was undone. */
  isArrivalDetectionEnabled: boolean;
  endedAt: string | null;
  /** The driven distance. In the active operation's store, it is the value at the last change other than a fix. */
  distanceMeters: number;
}

/** A timed note ("Nachtrag"). It is the only way to correct a closed operation. */
export interface Addendum {
  id: string;
  operationId: string;
  text: string;
  addedAt: string;
}

export interface SecondaryLocation {
  id: string;
  operationId: string;
  address: AddressRef;
  addedAt: string;
}
