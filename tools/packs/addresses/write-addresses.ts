import type { BuildContext } from '../build-context';

export function writeAddresses(_context: BuildContext): void {}
