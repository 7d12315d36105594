import { formatReportText } from '@/models/archive/report';
import { offsetCoordinates } from '@/models/maps/coordinates';
import { insertTrackPoints } from '@/repositories/operations/tracks';

import { DEMO_ADDRESSES } from '../../../../dev/demo-region/locations';
import type { FakeApp } from '../../../../dev/fake-app';
import { buildFix } from '../../../../dev/testing/operation-builders';
import { startTestApp } from '../../../../dev/testing/test-app';
import { getSharedHtml } from './document-fixtures';

const address = DEMO_ADDRESSES.hauptstrasse12;

async function startOperation() {
  const app = await startTestApp();
  const { id } = await app.services.operations.startOperation({ address });
  return { ...app, id, operations: app.services.operations };
}

async function getText({ services, id }: FakeApp & { id: string }, includesSpeeds = false) {
  return formatReportText((await services.documents.getReport(id, { includesSpeeds }))!);
}

it('states only what was logged', async () => {
  const app = await startOperation();
  app.fakes.clock.advanceTime(60_000);
  await app.operations.endOperation(app.id);

  expect((await getText(app)).split('\n')).toEqual([
    'Einsatzbericht',
    'Einsatzort: Hauptstraße 12, 22301 Hamburg',
    'Zuständig: PK 23',
    'Einsatzbeginn: 10.01.2027, 10:00:00 Uhr',
    'Einsatzende: 10.01.2027, 10:01:00 Uhr',
    'Einsatzdauer: 1 Min.',
    '',
    'Verlauf',
    '10:00:00 Einsatz gestartet',
    '10:01:00 Einsatz beendet',
  ]);
});

it('states the reason and the time of the offence', async () => {
  const app = await startOperation();

  await app.operations.updateOffence(app.id, { reason: 'Raub', offenceAt: '2027-01-10T08:55:00.000Z' });

  expect(await getText(app)).toContain('Einsatzanlass: Raub\nTatzeit: 10.01.2027, 09:55 Uhr');
});

describe('speed', () => {
  async function startWithTrack() {
    const app = await startOperation();
    await insertTrackPoints(app.services.database, app.id, [
      buildFix({ speedKmh: 40 }),
      buildFix({ seconds: 5, speedKmh: 87.4 }),
    ]);
    return app;
  }

  it('is left out unless chosen', async () => {
    expect(await getText(await startWithTrack())).not.toContain('km/h');
  });

  it('is stated with its time when chosen', async () => {
    expect(await getText(await startWithTrack(), true)).toContain('87 km/h um 10:00:05 Uhr');
  });
});

describe('the sketch', () => {
  it('lists each drawing in its legend', async () => {
    const app = await startOperation();
    await app.operations.addShape(app.id, {
      kind: 'staging',
      label: 'RTW',
      points: [offsetCoordinates(address, 50, 0)],
    });

    await app.services.documents.exportReport(app.id, { includesSpeeds: false });

    expect(getSharedHtml(app)).toContain('Bereitstellung: RTW');
  });

  it('is left out without drawings', async () => {
    const app = await startOperation();

    await app.services.documents.exportReport(app.id, { includesSpeeds: false });

    expect(getSharedHtml(app)).not.toContain('Lageskizze');
  });
});
