import type { BuildContext } from '../build-context';

export function writeRoadGraph(_context: BuildContext): void {}
