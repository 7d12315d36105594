export interface VehicleTask {
  id: string;
  deploymentId: string;
  text: string;
  assignedAt: string;
}

/** A released vehicle that is added again gets a new deployment. */
export interface VehicleDeployment {
  id: string;
  operationId: string;
  callSign: string;
  addedAt: string;
  releasedAt: string | null;
  /** Oldest first; the last one is the current task. */
  tasks: VehicleTask[];
}

export function getDeployedVehicles(vehicles: readonly VehicleDeployment[]): VehicleDeployment[] {
  return vehicles.filter((vehicle) => vehicle.releasedAt === null);
}
