import type { MapShape } from '@/models/maps/map-shape';
import type { DescriptionSubject } from '@/models/operations/description';
import type { OperationEvent } from '@/models/operations/event';
import type { Addendum, Operation, SecondaryLocation } from '@/models/operations/operation';
import type { TrackGap } from '@/models/operations/track';
import type { VehicleDeployment } from '@/models/operations/vehicle';

/** Everything logged for an operation except its track points. Each list is in the order of entry. */
export interface OperationRecord {
  operation: Operation;
  vehicles: VehicleDeployment[];
  subjects: DescriptionSubject[];
  shapes: MapShape[];
  secondaryLocations: SecondaryLocation[];
  events: OperationEvent[];
  addenda: Addendum[];
  gaps: TrackGap[];
}
