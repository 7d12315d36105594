import { router } from 'expo-router';

import { loadDemoData } from '../demo-data';
import type { FakeApp } from '../fake-app';

export interface PreviewApp extends FakeApp {
  loadDemoData(): Promise<void>;
  /** Opens a route without reloading the page. */
  openRoute(path: string): void;
}

declare global {
  interface Window {
    /** For end-to-end tests and the browser console. */
    preview: PreviewApp;
  }
}

export function createPreviewApp(app: FakeApp): PreviewApp {
  return { ...app, loadDemoData: () => loadDemoData(app), openRoute: (path) => router.navigate(path) };
}
