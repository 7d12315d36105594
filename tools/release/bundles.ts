import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expo-cli';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTE_COUNT = 9_000_000;
const PREVIEW_MODULE_PATTERN =
  /^\/?(dev|tools|e2e)\/|__tests__|node_modules\/(maplibre-gl|react-native-web|idb-keyval)\//;

function checkBundle(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const [bundleName] = readdirSync(directory).filter((name) => name.endsWith('.hbc'));
  const bundlePath = path.join(directory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);

  assert(
    sources.some((source) => /^\/?src\/adapters\//.test(source)),
    `The ${platform} source map must name src/adapters`,
  );
  assert.deepEqual(
    sources.filter((source) => PREVIEW_MODULE_PATTERN.test(source)),
    [],
    `The ${platform} bundle holds preview or test modules`,
  );
  assert(
    byteCount < MAX_BUNDLE_BYTE_COUNT,
    `The ${platform} bundle's byteCount ${byteCount} exceeds ${MAX_BUNDLE_BYTE_COUNT}`,
  );
  return sources;
}

/** Exports both release bundles, checks them, and returns the paths of their modules. */
export function checkBundles(): string[] {
  runExpo(['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  return ['ios', 'android'].flatMap(checkBundle);
}
