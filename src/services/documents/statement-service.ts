import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { createTaskQueue } from '@/lib/task-queue';
import { formatFullAddress } from '@/models/archive/address-text';
import type { PdfImage } from '@/models/documents/pdf/blocks';
import { identifiesOfficer } from '@/models/documents/profile';
import {
  renderSignaturePng,
  SIGNATURE_HEIGHT_PX,
  SIGNATURE_WIDTH_PX,
  type SignatureStroke,
} from '@/models/documents/signature';
import {
  completeStatementSchema,
  createStatementContent,
  formatWitnessName,
  MAX_STATEMENT_TEXT_LENGTH,
  type Statement,
  type StatementContent,
  statementContentSchema,
} from '@/models/documents/statement';
import { buildStatementBlocks } from '@/models/documents/statement-blocks';
import { selectProfile } from '@/repositories/documents/profile-repository';
import {
  deleteStatementRow,
  insertAddendum,
  selectStatements,
  updateStatementPdfPath,
  updateStatementSigning,
  upsertStatementDraft,
} from '@/repositories/documents/statement-repository';
import type { ServiceContext } from '@/services/service-context';

import { type DocumentRef, findOperation, getDocumentDirectory, requireOperation } from './document-ref';
import { exportPdf } from './pdf-export';

interface Signatures {
  /** Null when the witness refused to sign. */
  witness: SignatureStroke[] | null;
  officer: SignatureStroke[];
}

export interface StatementService {
  listStatements(operationId: string): Promise<Statement[]>;
  /** An unknown `ref.id` gives a prefilled draft that is stored by its first save. Null means an unknown operation. */
  openStatement(ref: DocumentRef): Promise<Statement | null>;
  saveStatementDraft(ref: DocumentRef, content: StatementContent): Promise<void>;
  signStatement(ref: DocumentRef, signatures: Signatures): Promise<void>;
  addStatementAddendum(ref: DocumentRef, text: string): Promise<void>;
  exportStatement(ref: DocumentRef): Promise<void>;
  deleteStatement(ref: DocumentRef): Promise<void>;
}

function createLockedError({ id }: DocumentRef): UserError {
  return new UserError(`The statement with id "${id}" is signed`, t('documents.statement.errors.locked'));
}

function assertComplete({ id, content }: Statement): void {
  const [issue] = completeStatementSchema.safeParse(content).error?.issues ?? [];
  if (issue) throw new UserError(`The statement with id "${id}" has an invalid ${issue.path.join('.')}`, issue.message);
}

export function createStatementService(context: ServiceContext): StatementService {
  const { database, fileStore, clock, random } = context;
  // A second signing must see the first one's result, or it would overwrite the signature files.
  const enqueueSigning = createTaskQueue();

  async function findStatement({ id, operationId }: DocumentRef): Promise<Statement | undefined> {
    return (await selectStatements(database, operationId)).find((statement) => statement.id === id);
  }

  async function requireStatement(ref: DocumentRef): Promise<Statement> {
    const statement = await findStatement(ref);
    if (!statement) throw new Error(`No statement has id "${ref.id}"`);
    return statement;
  }

  async function writeSignature(ref: DocumentRef, fileName: string, strokes: SignatureStroke[]): Promise<string> {
    const path = `${getDocumentDirectory(ref)}/${fileName}`;
    await fileStore.writeBytes(path, renderSignaturePng(strokes));
    return path;
  }

  async function readSignature(path: string | null | undefined): Promise<PdfImage | null> {
    if (!path) return null;
    const dataUri = `data:image/png;base64,${await fileStore.readBase64(path)}`;
    return { dataUri, widthPx: SIGNATURE_WIDTH_PX, heightPx: SIGNATURE_HEIGHT_PX };
  }

  async function signStatement(ref: DocumentRef, { witness, officer }: Signatures): Promise<void> {
    const statement = await requireStatement(ref);
    if (statement.signing) throw createLockedError(ref);
    assertComplete(statement);
    await updateStatementSigning(database, ref.id, {
      signedAt: clock.getNow().toISOString(),
      witnessSignaturePath: witness && (await writeSignature(ref, 'witness.png', witness)),
      officerSignaturePath: await writeSignature(ref, 'officer.png', officer),
      officer: await selectProfile(database),
    });
  }

  return {
    listStatements: (operationId) => selectStatements(database, operationId),

    async openStatement(ref) {
      const statement = await findStatement(ref);
      if (statement) return statement;
      const operation = await findOperation(context, ref.operationId);
      if (!operation) return null;
      const startedAt = clock.getNow().toISOString();
      const content = createStatementContent({
        startedAt,
        subject: operation.reason,
        location: formatFullAddress(operation.address),
      });
      return { ...ref, content, signing: null, addenda: [], pdfPath: null };
    },

    async saveStatementDraft(ref, content) {
      const isSaved = await upsertStatementDraft(database, { ...ref, content: statementContentSchema.parse(content) });
      if (!isSaved) throw createLockedError(ref);
    },

    signStatement: (ref, signatures) => enqueueSigning(() => signStatement(ref, signatures)),

    async addStatementAddendum(ref, text) {
      const trimmedText = text.trim();
      if (trimmedText === '' || trimmedText.length > MAX_STATEMENT_TEXT_LENGTH) {
        const message = `text.length must be from 1 to ${MAX_STATEMENT_TEXT_LENGTH}, received ${trimmedText.length}`;
        throw new UserError(message, t('documents.addendum.required'));
      }
      if (!(await requireStatement(ref)).signing) throw new Error(`The statement with id "${ref.id}" is a draft`);
      await insertAddendum(database, ref.id, {
        id: random.createId(),
        text: trimmedText,
        createdAt: clock.getNow().toISOString(),
      });
    },

    async exportStatement(ref) {
      const statement = await requireStatement(ref);
      assertComplete(statement);
      const operation = await requireOperation(context, ref.operationId);
      const officer = statement.signing?.officer ?? (await selectProfile(database));
      const images = {
        witness: await readSignature(statement.signing?.witnessSignaturePath),
        officer: await readSignature(statement.signing?.officerSignaturePath),
      };
      await exportPdf(context, {
        title: t('documents.statement.title'),
        subtitle: formatWitnessName(statement.content),
        fileName: `${t('documents.statement.title')} ${statement.content.lastName} ${operation.fileRef}`,
        references: operation,
        // A statement that was signed before the profile was filled in still gets a header.
        officer: identifiesOfficer(officer) ? officer : undefined,
        blocks: buildStatementBlocks(statement, officer, images),
        outputDirectory: getDocumentDirectory(ref),
        onStored: (path) => updateStatementPdfPath(database, ref.id, path),
      });
    },

    async deleteStatement(ref) {
      await deleteStatementRow(database, ref.id);
      await fileStore.deletePath(getDocumentDirectory(ref));
    },
  };
}
