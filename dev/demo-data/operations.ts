import type { FakeApp } from '../fake-app';

export async function loadOperationDemoData(app: FakeApp): Promise<void> {}
