import '@expo/metro-runtime';
import './preview/preview.css';

import { registerApp } from '@/register-app';

import { installDemoPackOnce } from './demo-data/regions';
import { createPreviewMapViews } from './fakes/maps/preview-views';
import { mountPanel } from './panel/panel';
import { loadBrowserHost } from './preview/browser-host';
import { createPreviewFakes } from './preview/create-preview-fakes';
import { browserDateTimePicker } from './preview/date-time-picker';
import { loadFonts } from './preview/fonts';
import { createPreviewApp } from './preview/preview-app';
import { remeasureSafeAreaOnResize } from './preview/safe-area';

async function startPreview(): Promise<void> {
  const [host] = await Promise.all([loadBrowserHost(), loadFonts()]);
  const fakes = createPreviewFakes(host);
  const services = registerApp({ ...fakes, ...createPreviewMapViews(fakes), dateTimePicker: browserDateTimePicker });
  const app = createPreviewApp({ fakes, services });
  await installDemoPackOnce(app);
  window.preview = app;
  mountPanel(app);
  remeasureSafeAreaOnResize();
}

void startPreview();
