import type { FakeApp } from '../fake-app';

export async function installDemoPackOnce(app: FakeApp): Promise<void> {}
