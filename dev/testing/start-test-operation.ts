import type { OperationRecord } from '@/models/operations/operation-record';
import type { OperationServices } from '@/services/operations';

import { DEMO_ADDRESSES } from '../demo-region/locations';
import type { FakeApp } from '../fake-app';
import { createFakes, startTestApp } from './test-app';

export interface TestOperation extends FakeApp {
  id: string;
  operations: OperationServices;
  getRecord(): Promise<OperationRecord | null>;
}

/** Starts the services and an operation at Hauptstraße 12, at 10:00:00 in Berlin. */
export async function startTestOperation(fakes = createFakes()): Promise<TestOperation> {
  const app = await startTestApp(fakes);
  const { operations } = app.services;
  const { id } = await operations.startOperation({ address: DEMO_ADDRESSES.hauptstrasse12 });
  return { ...app, id, operations, getRecord: () => operations.getOperationRecord(id) };
}
