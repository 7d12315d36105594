import { type Profile, profileSchema } from '@/models/documents/profile';
import { selectProfile, upsertProfile } from '@/repositories/documents/profile-repository';
import type { BackgroundService } from '@/services/service-context';

import { exportPdf, type PdfRequest, sharePdf } from './pdf-export';
import { createPhotoFolderService, type PhotoFolderService } from './photo-folder-service';
import { createReportService, type ReportContext, type ReportService } from './report-service';
import { createStatementService, type StatementService } from './statement-service';

export interface DocumentServices extends BackgroundService, StatementService, PhotoFolderService, ReportService {
  getProfile(): Promise<Profile>;
  saveProfile(profile: Profile): Promise<void>;
  exportPdf(request: PdfRequest): Promise<void>;
  /** Shares the `pdfPath` of an earlier export. */
  sharePdf(path: string): Promise<void>;
}

export function createDocumentServices(context: ReportContext): DocumentServices {
  const photoFolders = createPhotoFolderService(context);
  return {
    ...createStatementService(context),
    ...photoFolders,
    ...createReportService(context),
    getProfile: () => selectProfile(context.database),
    saveProfile: async (profile) => upsertProfile(context.database, profileSchema.parse(profile)),
    exportPdf: (request) => exportPdf(context, request),
    sharePdf: (path) => sharePdf(context, path),
    // No screen is open to report a failure, and the photo folder shows which photos it holds.
    start: () => photoFolders.recoverPendingPhotos().catch(() => undefined),
    stop() {},
  };
}
