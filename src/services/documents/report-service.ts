import { getBerlinDate } from '@/lib/berlin-time';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { OperationLog } from '@/models/archive/operation-log';
import { buildReport, type Report } from '@/models/archive/report';
import { findFastestPoint } from '@/models/archive/track-replay';
import type { SketchFeature } from '@/models/documents/pdf/blocks';
import { createProjection } from '@/models/documents/pdf/sketch-projection';
import { buildReportBlocks, listSketchFeatures } from '@/models/documents/report-blocks';
import { type BaseFeature, DETAIL_LEVELS } from '@/models/maps/base-tile';
import type { ArchiveServices } from '@/services/archive';
import { loadBaseMap } from '@/services/maps/base-map';
import type { OperationServices } from '@/services/operations';
import type { RegionServices } from '@/services/regions';
import type { ServiceContext } from '@/services/service-context';

import { getDocumentDirectory } from './document-ref';
import { exportPdf } from './pdf-export';

/** The least scale, in points per metre, for each of the first `DETAIL_LEVELS`. A smaller sketch has no base map. */
const MIN_SCALES = [0.3, 0.08, 0.02];

export interface ReportOptions {
  includesSpeeds: boolean;
}

export interface ReportService {
  /** Null means an unknown operation. */
  getReport(operationId: string, options: ReportOptions): Promise<Report | null>;
  exportReport(operationId: string, options: ReportOptions): Promise<void>;
}

export type ReportContext = ServiceContext & {
  regions: RegionServices;
  operations: OperationServices;
  archive: ArchiveServices;
};

async function loadBaseFeatures(regions: RegionServices, features: SketchFeature[]): Promise<BaseFeature[]> {
  if (features.length === 0) return [];
  const { bounds, pointsPerMeter } = createProjection(features);
  const levelIndex = MIN_SCALES.findIndex((minScale) => pointsPerMeter >= minScale);
  if (levelIndex === -1) return [];
  return (await loadBaseMap(await regions.getOpenPacks(), { level: DETAIL_LEVELS[levelIndex], bounds })).features;
}

export function createReportService(context: ReportContext): ReportService {
  const { archive, operations, regions } = context;

  async function loadReport(log: OperationLog, { includesSpeeds }: ReportOptions): Promise<Report> {
    return buildReport(log, includesSpeeds ? findFastestPoint(await operations.getTrack(log.operation.id)) : null);
  }

  return {
    async getReport(operationId, options) {
      const log = await archive.getOperationLog(operationId);
      return log && loadReport(log, options);
    },

    async exportReport(operationId, options) {
      const log = await archive.getOperationLog(operationId);
      if (!log) throw new Error(`No operation has operationId "${operationId}"`);
      const { operation } = log;
      const title = t('archive.report.title');
      const features = listSketchFeatures(log);
      await exportPdf(context, {
        title,
        subtitle: joinDetails(operation.reason, operation.address.label),
        fileName: `${title} ${getBerlinDate(operation.startedAt)} ${operation.fileRef || operation.address.label}`,
        references: operation,
        outputDirectory: getDocumentDirectory({ id: 'report', operationId }),
        blocks: buildReportBlocks(await loadReport(log, options), features, await loadBaseFeatures(regions, features)),
      });
    },
  };
}
