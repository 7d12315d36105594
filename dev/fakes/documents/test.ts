import type { FakeContext } from '../fake-context';
import type { DocumentFakes } from './fakes';

export function createTestDocumentFakes(context: FakeContext): DocumentFakes {
  return {};
}
