import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { addRecentCallSign, formatCallSign, isSameCallSign, isValidCallSign } from '@/models/operations/call-sign';
import { parseOptionalText, parseRequiredText } from '@/models/operations/text-limits';
import { getDeployedVehicles, type VehicleDeployment, type VehicleTask } from '@/models/operations/vehicle';
import {
  deleteDeployment,
  findVehicles,
  insertDeployment,
  insertVehicleTask,
  updateReleaseTime,
} from '@/repositories/operations/vehicles';
import type { ServiceContext } from '@/services/service-context';

import type { LoggedWrite, OperationWriter } from './operation-writer';
import type { PreferenceStore } from './preferences';

export interface VehicleService {
  /** Rejects a call sign that is already deployed. */
  addVehicle(operationId: string, callSign: string): Promise<VehicleDeployment>;
  /** Undoes `addVehicle`. Rejects once the vehicle has a task. */
  removeVehicle(operationId: string, deploymentId: string): Promise<void>;
  assignTask(operationId: string, deploymentId: string, text: string): Promise<VehicleTask>;
  releaseVehicle(operationId: string, deploymentId: string): Promise<void>;
  undoRelease(operationId: string, deploymentId: string): Promise<void>;
}

async function getDeployedVehicle(write: LoggedWrite, deploymentId: string): Promise<VehicleDeployment> {
  const vehicles = getDeployedVehicles(await findVehicles(write.transaction, write.operation.id));
  const vehicle = vehicles.find(({ id }) => id === deploymentId);
  if (vehicle === undefined) {
    throw new UserError(`No deployed vehicle with id "${deploymentId}"`, t('operations.errors.vehicleNotDeployed'));
  }
  return vehicle;
}

function assertNotDeployed(vehicles: VehicleDeployment[], callSign: string): void {
  const duplicate = getDeployedVehicles(vehicles).find((vehicle) => isSameCallSign(vehicle.callSign, callSign));
  if (duplicate !== undefined) {
    throw new UserError(
      `callSign "${callSign}" is already deployed`,
      t('operations.errors.duplicateVehicle', { callSign: duplicate.callSign }),
    );
  }
}

function parseCallSign(text: string): string {
  const callSign = formatCallSign(parseOptionalText('callSign', text));
  if (!isValidCallSign(callSign)) {
    throw new UserError('callSign must contain a letter or digit', t('operations.errors.callSignMissing'));
  }
  return callSign;
}

export function createVehicleService(
  { random }: ServiceContext,
  { runLoggedWrite }: OperationWriter,
  preferences: PreferenceStore,
): VehicleService {
  return {
    async addVehicle(operationId, text) {
      const callSign = parseCallSign(text);
      const vehicle = await runLoggedWrite(operationId, async ({ transaction, loggedAt }) => {
        assertNotDeployed(await findVehicles(transaction, operationId), callSign);
        const added = { id: random.createId(), operationId, callSign, addedAt: loggedAt, releasedAt: null, tasks: [] };
        await insertDeployment(transaction, added);
        return added;
      });
      preferences.setState((state) => ({ recentCallSigns: addRecentCallSign(state.recentCallSigns, callSign) }));
      return vehicle;
    },

    removeVehicle: (operationId, deploymentId) =>
      runLoggedWrite(operationId, async (write) => {
        const { tasks } = await getDeployedVehicle(write, deploymentId);
        if (tasks.length > 0) {
          throw new UserError(
            `tasks.length must be 0, received ${tasks.length}`,
            t('operations.errors.vehicleHasTasks'),
          );
        }
        await deleteDeployment(write.transaction, deploymentId);
      }),

    assignTask: (operationId, deploymentId, text) =>
      runLoggedWrite(operationId, async (write) => {
        await getDeployedVehicle(write, deploymentId);
        const task = {
          id: random.createId(),
          deploymentId,
          text: parseRequiredText('task', text),
          assignedAt: write.loggedAt,
        };
        await insertVehicleTask(write.transaction, task);
        return task;
      }),

    releaseVehicle: (operationId, deploymentId) =>
      runLoggedWrite(operationId, async (write) => {
        await getDeployedVehicle(write, deploymentId);
        await updateReleaseTime(write.transaction, deploymentId, write.loggedAt);
      }),

    undoRelease: (operationId, deploymentId) =>
      runLoggedWrite(operationId, async ({ transaction }) => {
        const vehicles = await findVehicles(transaction, operationId);
        const released = vehicles.find(({ id, releasedAt }) => id === deploymentId && releasedAt !== null);
        if (released !== undefined) {
          assertNotDeployed(vehicles, released.callSign);
          await updateReleaseTime(transaction, deploymentId, null);
        }
      }),
  };
}
