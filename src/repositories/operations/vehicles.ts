import type { SqlExecutor, SqlReader } from '@/api/database';
import type { VehicleDeployment, VehicleTask } from '@/models/operations/vehicle';

export async function findVehicles(reader: SqlReader, operationId: string): Promise<VehicleDeployment[]> {
  const deployments = await reader.runQuery<Omit<VehicleDeployment, 'tasks'>>(
    `SELECT id, operation_id AS operationId, call_sign AS callSign, added_at AS addedAt, released_at AS releasedAt
     FROM vehicle_deployments WHERE operation_id = ? ORDER BY added_at`,
    [operationId],
  );
  const tasks = await reader.runQuery<VehicleTask>(
    `SELECT task.id, deployment_id AS deploymentId, text, assigned_at AS assignedAt
     FROM vehicle_deployments AS deployment JOIN vehicle_tasks AS task ON task.deployment_id = deployment.id
     WHERE operation_id = ? ORDER BY assigned_at`,
    [operationId],
  );
  return deployments.map((deployment) => ({
    ...deployment,
    tasks: tasks.filter((task) => task.deploymentId === deployment.id),
  }));
}

export async function insertDeployment(
  executor: SqlExecutor,
  deployment: Omit<VehicleDeployment, 'tasks'>,
): Promise<void> {
  await executor.runStatement(
    'INSERT INTO vehicle_deployments (id, operation_id, call_sign, added_at, released_at) VALUES (?, ?, ?, ?, ?)',
    [deployment.id, deployment.operationId, deployment.callSign, deployment.addedAt, deployment.releasedAt],
  );
}

export async function updateReleaseTime(
  executor: SqlExecutor,
  deploymentId: string,
  releasedAt: string | null,
): Promise<void> {
  await executor.runStatement('UPDATE vehicle_deployments SET released_at = ? WHERE id = ?', [
    releasedAt,
    deploymentId,
  ]);
}

export async function deleteDeployment(executor: SqlExecutor, deploymentId: string): Promise<void> {
  await executor.runStatement('DELETE FROM vehicle_deployments WHERE id = ?', [deploymentId]);
}

export async function insertVehicleTask(executor: SqlExecutor, task: VehicleTask): Promise<void> {
  await executor.runStatement('INSERT INTO vehicle_tasks (id, deployment_id, text, assigned_at) VALUES (?, ?, ?, ?)', [
    task.id,
    task.deploymentId,
    task.text,
    task.assignedAt,
  ]);
}
