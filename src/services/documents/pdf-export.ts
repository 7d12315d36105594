import type { FontFile } from '@/api/documents/dependencies';
import { TEMPORARY_DIRECTORY } from '@/api/files';
import { isStorageFullError, StorageFullError, UserError } from '@/lib/errors';
import { buildFileName } from '@/lib/file-name';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { applyTimeout } from '@/lib/timeout';
import type { PdfBlock, PdfDocument } from '@/models/documents/pdf/blocks';
import { layOutDocument } from '@/models/documents/pdf/document-layout';
import { readGlyphWidths } from '@/models/documents/pdf/font-metrics';
import { renderHtml } from '@/models/documents/pdf/html-rendering';
import { formatSenderLines, type Profile } from '@/models/documents/profile';
import { selectProfile } from '@/repositories/documents/profile-repository';
import type { ServiceContext } from '@/services/service-context';

/** A web view that the system kills for its memory use never settles its promise. */
const PRINT_TIMEOUT_MS = 90_000;

export interface PdfRequest {
  title: string;
  subtitle?: string;
  /** Any text; it becomes a safe file name with the extension ".pdf". */
  fileName: string;
  blocks: PdfBlock[];
  /** The header shows a file reference, or a blank for one, when this is set. */
  references?: { fileRef: string; caseNumber: string };
  /** Replaces the current profile in the header. */
  officer?: Profile;
  /** Where the PDF is kept, so that deleting its operation deletes it too. Defaults to the temporary directory. */
  outputDirectory?: string;
  /** Called with the finished file's path, before the share sheet opens. */
  onStored?(path: string): Promise<void>;
}

function buildReferences({ references }: PdfRequest): PdfDocument['references'] {
  if (!references) return [];
  const fileRef = { label: t('documents.pdf.fileRef'), value: references.fileRef.trim() || '_'.repeat(22) };
  return references.caseNumber
    ? [fileRef, { label: t('documents.pdf.caseNumber'), value: references.caseNumber }]
    : [fileRef];
}

function renderRequest(request: PdfRequest, officer: Profile, regular: FontFile, bold: FontFile): string {
  const document: PdfDocument = {
    title: request.title,
    subtitle: request.subtitle ?? '',
    senderLines: formatSenderLines(officer),
    references: buildReferences(request),
    footerText: joinDetails(request.title, request.subtitle),
    formatPageNumber: (pageNumber, pageCount) => t('documents.pdf.pageNumber', { pageNumber, pageCount }),
    blocks: request.blocks,
  };
  const pages = layOutDocument(document, {
    regular: readGlyphWidths(regular.bytes),
    bold: readGlyphWidths(bold.bytes),
  });
  return renderHtml(request.title, pages, { regular: regular.base64, bold: bold.base64 });
}

async function printRequest(context: ServiceContext, request: PdfRequest, path: string): Promise<void> {
  const { database, fileStore, pdfPrinter } = context;
  const officer = request.officer ?? (await selectProfile(database));
  const html = renderRequest(request, officer, await pdfPrinter.loadFont('regular'), await pdfPrinter.loadFont('bold'));

  // The printer reports no full disk. A PDF is smaller than its HTML, whose images and fonts are base64.
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount < html.length) throw new StorageFullError(html.length, freeByteCount);

  await fileStore.importFile(await applyTimeout(pdfPrinter.printHtml(html), PRINT_TIMEOUT_MS), path);
  if (!(await fileStore.getByteCount(path))) throw new Error(`The printer wrote an empty file to path "${path}"`);
}

/** Prints `request` in the shared A4 layout and opens the share sheet. A failure leaves no partial file. */
export async function exportPdf(context: ServiceContext, request: PdfRequest): Promise<void> {
  const partialPath = `${TEMPORARY_DIRECTORY}/${context.random.createId()}`;
  const path = `${request.outputDirectory ?? TEMPORARY_DIRECTORY}/${buildFileName(request.fileName, 'pdf')}`;
  try {
    await printRequest(context, request, partialPath);
    await context.fileStore.moveFile(partialPath, path);
    await request.onStored?.(path);
  } catch (cause) {
    await context.fileStore.deletePath(partialPath);
    const userMessage = t(isStorageFullError(cause) ? 'documents.pdf.storageFull' : 'documents.pdf.printFailed');
    throw new UserError('The PDF export failed', userMessage, { cause });
  }
  await sharePdf(context, path);
}

export function sharePdf({ sharing }: ServiceContext, path: string): Promise<void> {
  return sharing.shareFile(path, 'application/pdf');
}
