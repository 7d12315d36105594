import { formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import { statusColors } from '@/lib/theme/colors';
import type { OperationLog } from '@/models/archive/operation-log';
import type { Report } from '@/models/archive/report';
import type { BaseFeature } from '@/models/maps/base-tile';
import type { Coordinates } from '@/models/maps/coordinates';
import { type MapShape, type MapShapeKind, SHAPE_GEOMETRIES } from '@/models/maps/map-shape';
import { getSectorName, type Sector } from '@/models/navigation/search-area/search';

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

function createPointFeature(point: Coordinates, color: string, label: string): SketchFeature {
  return { geometry: 'point', points: [point], color, label };
}

/** Draws the outer ring of each part, and numbers the sector once, inside it. */
function listSectorFeatures(sector: Sector): SketchFeature[] {
  const color = statusColors.enRoute;
  return [
    ...sector.polygons.map(([points]): SketchFeature => ({ geometry: 'area', points, color, isDashed: true })),
    createPointFeature(sector.labelPosition, color, formatLabel(t('archive.report.sector'), getSectorName(sector))),
  ];
}

/** Returns the scene with everything placed on its map, or nothing if only the scene is known. */
export function listSketchFeatures({ operation, shapes, secondaryLocations, search }: OperationLog): SketchFeature[] {
  const features = [
    ...shapes.map(toSketchFeature),
    ...secondaryLocations.map(({ address }) =>
      createPointFeature(address, statusColors.closed, formatLabel(t('archive.timeline.location'), address.label)),
    ),
    ...search.sightings.map((sighting) =>
      createPointFeature(
        sighting,
        statusColors.searchArea,
        formatLabel(t('navigation.sightings.pin', { time: formatTime(sighting.seenAt) }), sighting.label),
      ),
    ),
    ...search.sectors.filter(({ replacedAt }) => replacedAt === null).flatMap(listSectorFeatures),
  ];
  if (features.length === 0) return [];
  const sceneLabel = formatLabel(t('archive.fields.location'), operation.address.label);
  return [createPointFeature(operation.address, statusColors.incident, sceneLabel), ...features];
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
