import type { FakeContext } from '../fake-context';
import type { DocumentFakes } from './fakes';

export function createPreviewDocumentFakes(context: FakeContext): DocumentFakes {
  return {};
}
