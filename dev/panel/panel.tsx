import { createRoot } from 'react-dom/client';

import type { FakeApp } from '../fake-app';
import { DeviceSection } from './sections/device';
import { MapSection } from './sections/maps';
import { NavigationSection } from './sections/navigation';
import { OperationSection } from './sections/operations';
import { RegionSection } from './sections/regions';

/** Matches the media query in preview.css. In a narrower window, the app fills the page. */
const WIDE_WINDOW_QUERY = '(min-width: 900px)';

export function mountPanel(app: FakeApp): void {
  if (!matchMedia(WIDE_WINDOW_QUERY).matches) {
    return;
  }
  const container = document.body.appendChild(Object.assign(document.createElement('aside'), { id: 'panel' }));
  createRoot(container).render(
    <>
      <OperationSection app={app} />
      <DeviceSection app={app} />
      <RegionSection app={app} />
      <NavigationSection app={app} />
      <MapSection app={app} />
    </>,
  );
}
