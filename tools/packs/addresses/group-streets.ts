import { groupBy } from '@/lib/group-by';
import { getBoundsAround, getDistanceMeters } from '@/models/maps/coordinates';
import { getGridCell, getGridCells } from '@/models/maps/grid';

import type { AddressRecord, LocatedPoint, Road } from './address-data';
import { getCentroid } from './point-index';

/** Cells of about 700 m. Parts of one name in cells that do not touch are different streets. */
const CLUSTER_GRID_LEVEL = 15;
const CLUSTER_GAP_METERS = 700;

export interface Street {
  name: string;
  addresses: AddressRecord[];
  roads: Road[];
}

type StreetPart = AddressRecord | Road;

const isRoad = (part: StreetPart): part is Road => 'path' in part;

function splitIntoClusters(parts: StreetPart[]): StreetPart[][] {
  const visits = parts.flatMap((part) => (isRoad(part) ? part.path : [part]).map((point) => ({ part, point })));
  const remainingCells = groupBy(visits, ({ point }) => getGridCell(point, CLUSTER_GRID_LEVEL));
  const clusters: StreetPart[][] = [];
  for (const firstCell of remainingCells.keys()) {
    const cluster = new Set<StreetPart>();
    const queue = [firstCell];
    for (const cell of queue) {
      const cellVisits = remainingCells.get(cell);
      if (cellVisits === undefined) {
        continue;
      }
      remainingCells.delete(cell);
      queue.push(...getGridCells(getBoundsAround(cellVisits[0].point, CLUSTER_GAP_METERS), CLUSTER_GRID_LEVEL));
      for (const { part } of cellVisits) {
        if (isRoad(part) && !cluster.has(part)) {
          queue.push(...part.path.map((point) => getGridCell(point, CLUSTER_GRID_LEVEL)));
        }
        cluster.add(part);
      }
    }
    clusters.push([...cluster]);
  }
  return clusters;
}

/** Groups addresses and roads into streets: one name, one city, no large gap. Large cities repeat street names. */
export function groupStreets(addresses: AddressRecord[], roads: Road[]): Street[] {
  const groups = groupBy([...addresses, ...roads], ({ street, city }) => `${street}\n${city}`);
  return [...groups.values()].flatMap(splitIntoClusters).map((parts) => ({
    name: parts[0].street,
    addresses: parts.filter((part): part is AddressRecord => !isRoad(part)),
    roads: parts.filter(isRoad),
  }));
}

/** Returns a point on the street near its centre; the centroid of a curved street lies beside it. */
export function getStreetCenter({ addresses, roads }: Street): LocatedPoint {
  const points: LocatedPoint[] = roads.length > 0 ? roads : addresses;
  const centroid = getCentroid(points);
  return points.reduce((best, point) =>
    getDistanceMeters(point, centroid) < getDistanceMeters(best, centroid) ? point : best,
  );
}
