import type { BuildContext } from '../build-context';

export function writeMapFeatures(_context: BuildContext): void {}
