import { offsetCoordinates } from '@/models/maps/coordinates';

import { DEMO_ADDRESSES, DEMO_LANDMARKS, DEMO_START_POSITION } from '../demo-region/locations';
import type { FakeApp } from '../fake-app';

const { osterstrasse40, lindenallee20 } = DEMO_ADDRESSES;

const TEMPLATES = [
  {
    name: 'Kaufhaus Osterstraße',
    address: osterstrasse40,
    notes: 'Detektivbüro im 3. OG, Zugang über die Warenannahme. Drei Ausgänge, einer direkt zur U-Bahn.',
    stagingPositions: [
      { label: 'U-Bahn-Ausgang', ...DEMO_LANDMARKS.osterstrasseAtHeussweg },
      { label: 'Warenannahme', ...offsetCoordinates(osterstrasse40, 40, -50) },
      { label: 'Reserve', ...DEMO_START_POSITION },
    ],
  },
  {
    name: 'Juwelier Brandt',
    address: lindenallee20,
    notes: 'Alarmanlage aufgeschaltet. Nicht vor dem Schaufenster halten.',
    stagingPositions: [{ label: 'Außer Sicht', ...offsetCoordinates(lindenallee20, -30, -70) }],
  },
];

export async function loadTemplateDemoData({ services }: FakeApp): Promise<void> {
  for (const [index, template] of TEMPLATES.entries()) {
    await services.templates.saveTemplate(template, `demo-template-${index}`);
  }
}
