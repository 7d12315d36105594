import { findOperationShapes, findTemplateShapes } from '@/repositories/maps/shapes';

import { DEMO_ADDRESSES, DEMO_START_POSITION } from '../../../../dev/demo-region/locations';
import { startTestApp } from '../../../../dev/testing/test-app';

const INPUT = {
  name: 'Kaufhaus',
  address: DEMO_ADDRESSES.osterstrasse40,
  notes: 'Zugang über den Hof',
  stagingPositions: [{ label: 'Nord', ...DEMO_START_POSITION }],
};

describe('templates', () => {
  it('stores a template with its staging positions', async () => {
    const { templates } = (await startTestApp()).services;

    const { id } = await templates.saveTemplate(INPUT);

    expect(await templates.getTemplates()).toEqual([{ id, ...INPUT }]);
  });

  it('replaces the staging positions when saved again', async () => {
    const { templates } = (await startTestApp()).services;
    const { id } = await templates.saveTemplate(INPUT);
    const stagingPositions = [{ label: 'Süd', lat: 53.6, lng: 10.05 }];

    await templates.saveTemplate({ ...INPUT, stagingPositions }, id);

    expect(await templates.getTemplates()).toEqual([{ id, ...INPUT, stagingPositions }]);
  });

  it('rejects a blank name', async () => {
    const { templates } = (await startTestApp()).services;

    await expect(templates.saveTemplate({ ...INPUT, name: '  ' })).rejects.toThrow('Bitte einen Namen eingeben.');
  });

  it('sorts umlauts with their base letters', async () => {
    const { templates } = (await startTestApp()).services;
    for (const name of ['Zoo', 'Ärztehaus', 'bank']) {
      await templates.saveTemplate({ ...INPUT, name });
    }

    expect((await templates.getTemplates()).map(({ name }) => name)).toEqual(['Ärztehaus', 'bank', 'Zoo']);
  });

  it('deletes the staging positions with their template', async () => {
    const { templates, database } = (await startTestApp()).services;
    const { id } = await templates.saveTemplate(INPUT);

    await templates.deleteTemplate(id);

    expect(await findTemplateShapes(database)).toEqual([]);
  });

  it('gives an operation at the address copies that outlive the template', async () => {
    const { templates, operations, database } = (await startTestApp()).services;
    const template = await templates.saveTemplate(INPUT);
    const operation = await operations.startOperation({ address: INPUT.address });

    await templates.deleteTemplate(template.id);

    expect(await findOperationShapes(database, operation.id)).toMatchObject([
      { kind: 'staging', label: 'Nord', points: [DEMO_START_POSITION] },
    ]);
  });
});
