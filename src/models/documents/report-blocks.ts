import { t } from '@/lib/i18n';
import { statusColors } from '@/lib/theme/colors';
import type { OperationLog } from '@/models/archive/operation-log';
import type { Report } from '@/models/archive/report';
import type { BaseFeature } from '@/models/maps/base-tile';
import { type MapShape, type MapShapeKind, SHAPE_GEOMETRIES } from '@/models/maps/map-shape';

import type { PdfBlock, SketchFeature } from './pdf/blocks';

const SHAPE_COLORS: Record<MapShapeKind, string> = {
  cordon: statusColors.incident,
  cordonLine: statusColors.incident,
  searchArea: statusColors.searchArea,
  staging: statusColors.staging,
  marker: statusColors.closed,
};

function formatLabel(kind: string, name: string): string {
  return name ? `${kind}: ${name}` : kind;
}

function toSketchFeature({ kind, label, points, color }: MapShape): SketchFeature {
  return {
    geometry: SHAPE_GEOMETRIES[kind],
    points,
    color: color ?? SHAPE_COLORS[kind],
    isDashed: kind === 'searchArea',
    label: formatLabel(t(`operations.drawing.tools.${kind}`), label),
  };
}

/** Returns the scene and the drawings, or nothing for an operation without drawings. */
export function listSketchFeatures({ operation: { address }, shapes }: OperationLog): SketchFeature[] {
  if (shapes.length === 0) return [];
  const label = formatLabel(t('archive.fields.location'), address.label);
  return [
    { geometry: 'point', points: [address], color: statusColors.incident, label },
    ...shapes.map(toSketchFeature),
  ];
}

function buildSketchBlocks(features: SketchFeature[], baseMap: BaseFeature[]): PdfBlock[] {
  if (features.length === 0) return [];
  const attribution = baseMap.length > 0 ? t('archive.report.attribution') : '';
  return [
    { kind: 'heading', text: t('archive.report.sketch') },
    { kind: 'note', text: `${t('archive.report.sketchNote')} ${attribution}`, keepWithNext: true },
    { kind: 'sketch', features, baseMap },
  ];
}

export function buildReportBlocks(
  { fields, rows, notes }: Report,
  features: SketchFeature[],
  baseMap: BaseFeature[],
): PdfBlock[] {
  const columns = [
    { title: t('archive.report.time'), weight: 18 },
    { title: t('archive.report.event'), weight: 28 },
    { title: t('archive.report.details'), weight: 54 },
  ];
  const noteBlocks: PdfBlock[] = [
    { kind: 'heading', text: t('archive.fields.notes') },
    { kind: 'paragraph', text: notes },
  ];
  return [
    { kind: 'fields', fields },
    { kind: 'heading', text: t('archive.log.timeline') },
    { kind: 'table', columns, rows: rows.map(({ date, time, title, text }) => [`${date}\n${time}`, title, text]) },
    ...(notes ? noteBlocks : []),
    ...buildSketchBlocks(features, baseMap),
  ];
}
