import { ExpoRoot } from 'expo-router';

// In its own file, so that Fast Refresh does not run the entry again when a route is added.
const routes = require.context('./app', true, /\.tsx$/);

export function RouterRoot() {
  return <ExpoRoot context={routes} />;
}
