import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/lib/berlin-time';

import { DEMO_ADDRESSES, DEMO_START_POSITION } from '../../../../dev/demo-region/locations';
import { renderApp } from '../../../../dev/testing/render-app';
import { createFakes, startTestApp } from '../../../../dev/testing/test-app';

const LOCK_TITLE = 'Streifenbuch ist gesperrt';

function startAppWithPasscode(deviceAuthentication = 'fails') {
  const fakes = createFakes();
  fakes.conditions.setState({ deviceAuthentication });
  return startTestApp(fakes);
}

async function renderUnlockedApp(url = '/more') {
  const app = await startAppWithPasscode('succeeds');
  await app.services.settings.appLock.unlockApp();
  app.fakes.conditions.setState({ deviceAuthentication: 'fails' });
  renderApp(app, url);
  await screen.findAllByRole('heading');
  return app;
}

function leaveApp({ fakes }, durationMs) {
  return act(async () => {
    fakes.appLifecycle.setInForeground(false);
    fakes.clock.advanceTime(durationMs);
    fakes.appLifecycle.setInForeground(true);
  });
}

it('covers the screens at launch on a device with a passcode', async () => {
  renderApp(await startAppWithPasscode(), '/more');

  await screen.findByText(LOCK_TITLE);

  expect(screen.queryByText('Dienstliche Angaben')).toBeNull();
});

it('opens after authentication', async () => {
  const app = await startAppWithPasscode();
  renderApp(app, '/more');
  const unlockButton = await screen.findByRole('button', { name: 'Entsperren' });
  app.fakes.conditions.setState({ deviceAuthentication: 'succeeds' });

  fireEvent.press(unlockButton);

  expect(await screen.findByText('Dienstliche Angaben')).toBeOnTheScreen();
});

it('stays open after a short absence', async () => {
  await leaveApp(await renderUnlockedApp(), 30_000);

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

it.each([
  ['a long absence', HOUR_MS],
  ['the clock was set back', -HOUR_MS],
])('locks after %s', async (_name, durationMs) => {
  await leaveApp(await renderUnlockedApp(), durationMs);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

it('cannot be switched off without authentication', async () => {
  await renderUnlockedApp('/settings/privacy');

  await act(async () => fireEvent.press(screen.getByRole('switch', { name: /App-Sperre/ })));

  expect(screen.getByRole('switch', { name: /App-Sperre/ })).toBeChecked();
});

it('keeps tracking while locked', async () => {
  const { fakes, services } = await startAppWithPasscode();
  const { id } = await services.operations.startOperation({ address: DEMO_ADDRESSES.hauptstrasse12 });

  await fakes.locationProvider.drive([DEMO_START_POSITION, DEMO_ADDRESSES.hauptstrasse12], 50);

  expect((await services.operations.getTrack(id)).length).toBeGreaterThan(10);
});

it('hides the content in the app switcher', async () => {
  expect((await startTestApp()).fakes.appSwitcher.isContentHidden()).toBe(true);
});
