import type { FakeApp } from '../fake-app';

export async function loadShiftDemoData(app: FakeApp): Promise<void> {}
