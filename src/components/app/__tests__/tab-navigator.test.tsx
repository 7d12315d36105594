import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/render-app';
import { startTestApp } from '../../../../dev/testing/test-app';

it('opens the pressed tab', async () => {
  renderApp(await startTestApp());

  fireEvent.press(await screen.findByRole('tab', { name: 'Mehr' }));

  expect(await screen.findByRole('heading', { name: 'Mehr' })).toBeOnTheScreen();
});

it('explains a link to an unknown screen', async () => {
  renderApp(await startTestApp(), '/unknown');

  expect(await screen.findByText('Seite nicht gefunden')).toBeOnTheScreen();
});
