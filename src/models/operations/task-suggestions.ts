import { t } from '@/lib/i18n';
import type { MapShape } from '@/models/maps/map-shape';
import type { OperationRecord } from '@/models/operations/operation-record';

/** Returns "Absperrung Nord", or "Absperrung" for a shape without a label. */
export function getShapeTitle({ kind, label }: Pick<MapShape, 'kind' | 'label'>): string {
  const kindName = t(`operations.drawing.tools.${kind}`);
  return label.startsWith(kindName) ? label : `${kindName} ${label}`.trim();
}

/** Suggests tasks for the operation's own drawings and locations first, then the usual ones. */
export function getTaskSuggestions({ shapes, secondaryLocations }: OperationRecord): string[] {
  return [
    ...new Set([
      ...shapes.map(getShapeTitle),
      ...secondaryLocations.map(({ address }) => t('operations.vehicles.locationTask', { label: address.label })),
      ...t('operations.vehicles.suggestions', { returnObjects: true }),
    ]),
  ];
}
