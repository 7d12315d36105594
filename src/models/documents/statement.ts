import { z } from 'zod';

import { getBerlinDate } from '@/lib/berlin-time';
import { t } from '@/lib/i18n';

import { parseBirthDate } from './birth-date';
import type { Profile } from './profile';

export const MAX_STATEMENT_FIELD_LENGTH = 200;
/** About 30 printed pages. */
export const MAX_STATEMENT_TEXT_LENGTH = 100_000;

export const RELATIONSHIPS = ['unrelated', 'related'] as const;
export const APPROVALS = ['selfRead', 'readAloud', 'translated'] as const;

const fieldSchema = z.string().max(MAX_STATEMENT_FIELD_LENGTH);

/** What a draft may hold: the text as typed, complete or not. */
export const statementContentSchema = z.object({
  lastName: fieldSchema,
  firstNames: fieldSchema,
  birthName: fieldSchema,
  birthDate: fieldSchema,
  occupation: fieldSchema,
  address: fieldSchema,
  /** True when `address` is an address for service instead of the home address (§ 68 (2) StPO). */
  isServiceAddress: z.boolean(),
  /** The relationship to the accused; null until the witness was asked. */
  relationship: z.enum(RELATIONSHIPS).nullable(),
  relationshipDetail: fieldSchema,
  location: fieldSchema,
  startedAt: z.iso.datetime(),
  subject: fieldSchema,
  interpreter: fieldSchema,
  /** When the officer confirmed the caution. */
  cautionedAt: z.iso.datetime().nullable(),
  statementText: z.string().max(MAX_STATEMENT_TEXT_LENGTH),
  approval: z.enum(APPROVALS),
});

export type StatementContent = z.infer<typeof statementContentSchema>;

/** What signing and printing require. */
export const completeStatementSchema = statementContentSchema.superRefine((content, context) => {
  const addIssue = (field: keyof StatementContent, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });
  if (content.lastName.trim() === '') addIssue('lastName', t('documents.statement.errors.nameRequired'));
  if (content.birthDate.trim() !== '' && parseBirthDate(content.birthDate, getBerlinDate(content.startedAt)) === null) {
    addIssue('birthDate', t('documents.statement.errors.invalidBirthDate'));
  }
  if (content.statementText.trim() === '') addIssue('statementText', t('documents.statement.errors.textRequired'));
});

export interface StatementSigning {
  signedAt: string;
  /** Null when the witness refused to sign. */
  witnessSignaturePath: string | null;
  officerSignaturePath: string;
  /** The profile at the time of signing. */
  officer: Profile;
}

export interface StatementAddendum {
  id: string;
  text: string;
  createdAt: string;
}

export interface Statement {
  id: string;
  operationId: string;
  content: StatementContent;
  /** Null for a draft. Signing locks `content`. */
  signing: StatementSigning | null;
  addenda: StatementAddendum[];
  pdfPath: string | null;
}

export type StatementStatus = 'draft' | 'signed' | 'refused';

export function getStatementStatus({ signing }: Statement): StatementStatus {
  if (!signing) return 'draft';
  return signing.witnessSignaturePath ? 'signed' : 'refused';
}

export function createStatementContent(
  defaults: Pick<StatementContent, 'startedAt'> & Partial<StatementContent>,
): StatementContent {
  return {
    lastName: '',
    firstNames: '',
    birthName: '',
    birthDate: '',
    occupation: '',
    address: '',
    isServiceAddress: false,
    relationship: null,
    relationshipDetail: '',
    location: '',
    subject: '',
    interpreter: '',
    cautionedAt: null,
    statementText: '',
    approval: 'selfRead',
    ...defaults,
  };
}

/** Returns "Ayşe Yılmaz". */
export function formatWitnessName({ firstNames, lastName }: StatementContent): string {
  return `${firstNames.trim()} ${lastName.trim()}`.trim();
}
