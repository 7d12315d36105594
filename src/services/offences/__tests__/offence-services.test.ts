import { restartTestApp, startTestApp } from '../../../../dev/testing/test-app';
import type { OffenceServices } from '..';

function viewOffences(offences: OffenceServices, codes: string[]) {
  offences.findOffencesByCode(codes).forEach(offences.recordViewedOffence);
}

it('keeps a favourite over a restart', async () => {
  const app = await startTestApp();
  app.services.offences.toggleFavourite('123624');

  const { services } = await restartTestApp(app);

  expect(services.offences.preferences.getState().favouriteCodes).toEqual(['123624']);
});

it('removes a favourite that is toggled again', async () => {
  const { offences } = (await startTestApp()).services;

  ['123624', '141312', '123624'].forEach(offences.toggleFavourite);

  expect(offences.preferences.getState().favouriteCodes).toEqual(['141312']);
});

it('remembers only the latest variant of a group', async () => {
  const { offences } = (await startTestApp()).services;

  viewOffences(offences, ['141312', '123624', '141313']);

  expect(offences.preferences.getState().recentCodes).toEqual(['141313', '123624']);
});

it('remembers five offences', async () => {
  const { offences } = (await startTestApp()).services;

  viewOffences(offences, ['141312', '123624', '121172', '137600', '204100', '112454']);

  expect(offences.preferences.getState().recentCodes).toEqual(['112454', '204100', '137600', '121172', '123624']);
});

it('skips a saved code that was repealed', async () => {
  const { offences } = (await startTestApp()).services;

  expect(offences.findOffencesByCode(['248106', '123624']).map(({ code }) => code)).toEqual(['123624']);
});
