import { openApp, test } from '../../e2e/support/app';
import { captureScreen } from './capture';

test('more tab', async ({ page }) => {
  await openApp(page, '/more');
  await captureScreen(page, 'settings/more', { isMainScreen: true });
});
