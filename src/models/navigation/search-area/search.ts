import { toEpochMs } from '@/lib/berlin-time';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { Coordinates } from '@/models/maps/coordinates';
import type { Operation } from '@/models/operations/operation';
import { getDeployedVehicles, type VehicleDeployment, type VehicleTask } from '@/models/operations/vehicle';

import { getCompassPoint } from './compass';
import type { SectorOutline } from './divide-area';
import type { ReachQuery } from './find-reach';
import type { MultiPolygon } from './raster';
import { MAX_ESCAPE_SECONDS, type TravelMode } from './travel-mode';

export interface Sighting extends Coordinates {
  id: string;
  /** Such as "Osterstraße / Heußweg". */
  label: string;
  seenAt: string;
  /** The direction in which the person moved; null if unknown. */
  headingDegrees: number | null;
  recordedAt: string;
}

export type SectorStatus = 'open' | 'assigned' | 'searched';

export interface SectorChange {
  status: SectorStatus;
  /** The vehicle that was assigned or has searched; null for an open sector. */
  deploymentId: string | null;
  callSign: string | null;
  changedAt: string;
}

export interface Sector {
  id: string;
  /** The compass direction, such as "Nordost". */
  title: string;
  /** The main street; empty if unknown. */
  street: string;
  polygons: MultiPolygon;
  labelPosition: Coordinates;
  createdAt: string;
  /** The time of the division that replaced this sector. */
  replacedAt: string | null;
  /** Oldest first. A sector without changes is open. */
  changes: SectorChange[];
}

/** Everything that was recorded for the close-range search of one operation. */
export interface SearchLog {
  /** Null while no radius is shown. */
  mode: TravelMode | null;
  /** Oldest first. */
  sightings: Sighting[];
  /** In order of creation, including replaced ones. */
  sectors: Sector[];
}

export function getSectorTitle({ direction }: SectorOutline): string {
  return direction === null ? t('navigation.sectors.whole') : t(`navigation.compass.${direction}`);
}

/** Returns "Nordost · Osterstraße". */
export function getSectorName({ title, street }: Sector): string {
  return joinDetails(title, street);
}

/** Returns "Richtung Nordost"; empty for an unknown direction. */
export function describeSightingHeading({ headingDegrees }: Sighting): string {
  if (headingDegrees === null) return '';
  return t('navigation.sightings.heading', {
    direction: t(`navigation.compass.${getCompassPoint(headingDegrees, 8)}`),
  });
}

export interface SectorState {
  sector: Sector;
  status: SectorStatus;
  /** The vehicle that is in the sector or has searched it. For an open sector, a free vehicle to propose. */
  vehicle: VehicleDeployment | null;
}

/** Returns the current sectors. A sector whose vehicle was released is open again. */
export function getSectorStates(sectors: readonly Sector[], vehicles: readonly VehicleDeployment[]): SectorState[] {
  const states = sectors
    .filter(({ replacedAt }) => replacedAt === null)
    .map((sector): SectorState => {
      const change = sector.changes.at(-1);
      const vehicle = vehicles.find(({ id }) => id === change?.deploymentId) ?? null;
      const isVacated = change?.status === 'assigned' && vehicle?.releasedAt !== null;
      return change === undefined || isVacated
        ? { sector, status: 'open', vehicle: null }
        : { sector, status: change.status, vehicle };
    });
  const freeVehicles = getDeployedVehicles(vehicles).filter(
    (vehicle) => !states.some((state) => state.status === 'assigned' && state.vehicle === vehicle),
  );
  return states.map((state) => (state.status === 'open' ? { ...state, vehicle: freeVehicles.shift() ?? null } : state));
}

/** Returns the task that the vehicle of an assigned sector was given afterwards, which may have taken it elsewhere. */
export function findLaterTask({ sector, status, vehicle }: SectorState): VehicleTask | null {
  const task = vehicle?.tasks.at(-1);
  const change = sector.changes.at(-1);
  return status === 'assigned' && task && change && task.assignedAt > change.changedAt ? task : null;
}

/** The last known position of the person. */
export interface SearchOrigin extends Coordinates {
  source: 'offence' | 'operationStart' | 'sighting';
  time: string;
  headingDegrees: number | null;
}

type SearchedOperation = Pick<Operation, 'address' | 'offenceAt' | 'startedAt'>;

export function getSearchOrigin(operation: SearchedOperation, sightings: readonly Sighting[]): SearchOrigin {
  const { address, offenceAt, startedAt } = operation;
  const sighting = sightings.at(-1);
  if (sighting !== undefined && (offenceAt === null || sighting.seenAt >= offenceAt)) {
    const { lat, lng, seenAt, headingDegrees } = sighting;
    return { source: 'sighting', lat, lng, time: seenAt, headingDegrees };
  }
  const source = offenceAt === null ? 'operationStart' : 'offence';
  return { source, lat: address.lat, lng: address.lng, time: offenceAt ?? startedAt, headingDegrees: null };
}

const GROWTH_STEP_SECONDS = 30;

/** Returns the time since `originTime`, rounded up to a step so that the area is never too small. */
export function getEscapeSeconds(originTime: string, nowMs: number): number {
  const stepCount = Math.max(1, Math.ceil((nowMs - toEpochMs(originTime)) / 1000 / GROWTH_STEP_SECONDS));
  return Math.min(stepCount * GROWTH_STEP_SECONDS, MAX_ESCAPE_SECONDS);
}

export function createReachQuery(origin: SearchOrigin, mode: TravelMode, elapsedSeconds: number): ReachQuery {
  return { center: { lat: origin.lat, lng: origin.lng }, mode, elapsedSeconds, headingDegrees: origin.headingDegrees };
}
