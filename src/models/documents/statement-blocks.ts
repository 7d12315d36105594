import { getBerlinDate } from '@/lib/berlin-time';
import { formatDate, formatDateTime } from '@/lib/format';
import { t } from '@/lib/i18n';

import { parseBirthDate } from './birth-date';
import type { PdfBlock, PdfField, PdfImage, TextBlock } from './pdf/blocks';
import { formatOfficerName, type Profile } from './profile';
import { formatWitnessName, getStatementStatus, type Statement, type StatementContent } from './statement';

export interface SignatureImages {
  witness: PdfImage | null;
  officer: PdfImage | null;
}

export const CAUTION_TOPICS = ['truth', 'refusalOfTestimony', 'refusalOfInformation', 'address'] as const;

function formatRelationship({ relationship, relationshipDetail }: StatementContent): string {
  if (relationship === null) return '';
  const label = t(`documents.statement.relationships.${relationship}`);
  return relationship === 'related' && relationshipDetail.trim() !== '' ? `${label}: ${relationshipDetail}` : label;
}

function buildPersonFields(content: StatementContent): PdfField[] {
  const birthDate = parseBirthDate(content.birthDate, getBerlinDate(content.startedAt));
  return [
    { label: t('documents.statement.fields.lastName'), value: content.lastName },
    { label: t('documents.statement.fields.firstNames'), value: content.firstNames },
    { label: t('documents.statement.fields.birthName'), value: content.birthName },
    { label: t('documents.statement.fields.birthDate'), value: birthDate ? formatDate(birthDate) : '' },
    { label: t('documents.statement.fields.occupation'), value: content.occupation },
    {
      label: t(`documents.statement.fields.${content.isServiceAddress ? 'serviceAddress' : 'address'}`),
      value: content.address,
    },
    { label: t('documents.statement.fields.relationship'), value: formatRelationship(content) },
  ];
}

function buildCautionBlocks({ cautionedAt }: StatementContent): TextBlock[] {
  if (cautionedAt === null) return [{ kind: 'paragraph', text: t('documents.statement.caution.missing') }];
  return [
    ...CAUTION_TOPICS.map((topic): TextBlock => ({
      kind: 'note',
      text: t(`documents.statement.caution.topics.${topic}`),
    })),
    { kind: 'paragraph', text: t('documents.statement.caution.given', { time: formatDateTime(cautionedAt) }) },
  ];
}

/** Returns what the witness reads and signs. The screen and the PDF show these same blocks. */
export function buildStatementTextBlocks(content: StatementContent, officer: Profile): TextBlock[] {
  const interviewFields = [
    { label: t('documents.statement.fields.subject'), value: content.subject },
    { label: t('documents.statement.fields.location'), value: content.location },
    { label: t('documents.statement.fields.startedAt'), value: formatDateTime(content.startedAt) },
    { label: t('documents.statement.fields.officer'), value: formatOfficerName(officer) },
    { label: t('documents.statement.fields.interpreter'), value: content.interpreter },
  ];
  return [
    { kind: 'fields', fields: interviewFields },
    { kind: 'heading', text: t('documents.statement.sections.person') },
    { kind: 'fields', fields: buildPersonFields(content) },
    { kind: 'heading', text: t('documents.statement.sections.caution') },
    ...buildCautionBlocks(content),
    { kind: 'heading', text: t('documents.statement.sections.text') },
    { kind: 'paragraph', text: content.statementText, keepWithNext: true },
  ];
}

/** Returns the approval formula. After a refusal it claims neither approval nor a signature. */
export function formatApproval(statement: Statement): string {
  const group = getStatementStatus(statement) === 'refused' ? 'refusals' : 'approvals';
  return t(`documents.statement.${group}.${statement.content.approval}`);
}

function buildAddendumBlocks({ addenda }: Statement): TextBlock[] {
  return addenda.flatMap(({ createdAt, text }): TextBlock[] => [
    { kind: 'heading', text: t('documents.statement.addendum.heading', { time: formatDateTime(createdAt) }) },
    { kind: 'note', text: t('documents.statement.addendum.note'), keepWithNext: true },
    { kind: 'paragraph', text },
  ]);
}

/** A draft gets blanks for the end time and the signatures, for signing on paper. */
export function buildStatementBlocks(statement: Statement, officer: Profile, images: SignatureImages): PdfBlock[] {
  const { content, signing } = statement;
  const closing = t('documents.statement.closedAt', {
    time: signing ? formatDateTime(signing.signedAt) : '_'.repeat(14),
  });
  const witnessSignature = {
    image: images.witness,
    remark: getStatementStatus(statement) === 'refused' ? t('documents.statement.status.refused') : '',
    label: `${formatWitnessName(content)}\n${t('documents.statement.witness')}`,
  };
  const officerSignature = {
    image: images.officer,
    label: `${formatOfficerName(officer)}\n${t('documents.statement.fields.officer')}`,
  };
  return [
    ...buildStatementTextBlocks(content, officer),
    { kind: 'heading', text: t('documents.statement.sections.approval') },
    { kind: 'paragraph', text: `${formatApproval(statement)}. ${closing}`, keepWithNext: true },
    { kind: 'signatures', signatures: [witnessSignature, officerSignature] },
    ...buildAddendumBlocks(statement),
  ];
}
