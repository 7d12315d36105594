import type { FakeApp } from '../fake-app';
import { loadDocumentDemoData } from './documents';
import { loadMapDemoData } from './maps';
import { loadOperationDemoData } from './operations';
import { loadShiftDemoData } from './shifts';
import { loadTemplateDemoData } from './templates';

export async function loadDemoData(app: FakeApp): Promise<void> {
  await loadTemplateDemoData(app);
  await loadMapDemoData(app);
  await loadOperationDemoData(app);
  await loadDocumentDemoData(app);
  await loadShiftDemoData(app);
  app.services.dataChanges.emit();
}
