import type { SharedDependencies } from '@/api/dependencies';
import type { DocumentDependencies } from '@/api/documents/dependencies';

export function createDocumentAdapters(shared: SharedDependencies): DocumentDependencies {
  return {};
}
