import type { DocumentDependencies } from '@/api/documents/dependencies';

export type DocumentFakes = DocumentDependencies;
