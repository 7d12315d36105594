import type { FakeApp } from '../fake-app';

export async function loadDocumentDemoData(app: FakeApp): Promise<void> {}
