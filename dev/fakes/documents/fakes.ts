import type { DocumentDependencies } from '@/api/documents/dependencies';

import type { FakeContext } from '../fake-context';

export type DocumentFakes = DocumentDependencies;

/** Simulates the system's dialog, in which the user grants an undetermined permission. */
export async function requestFakeCameraPermission({ conditions }: FakeContext): Promise<boolean> {
  if (conditions.getState().cameraPermission === 'undetermined') conditions.setState({ cameraPermission: 'granted' });
  return conditions.getState().cameraPermission === 'granted';
}
