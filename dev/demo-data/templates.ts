import type { FakeApp } from '../fake-app';

export async function loadTemplateDemoData(app: FakeApp): Promise<void> {}
