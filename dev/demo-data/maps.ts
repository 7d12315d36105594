import type { FakeApp } from '../fake-app';

export async function loadMapDemoData(app: FakeApp): Promise<void> {}
