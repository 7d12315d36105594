import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-app';
import type { Report } from '@/models/archive/report';
import type { PhotoFolder } from '@/models/documents/photo-folder';
import type { Profile } from '@/models/documents/profile';
import type { Statement } from '@/models/documents/statement';
import type { DocumentRef } from '@/services/documents/document-ref';
import type { ReportOptions } from '@/services/documents/report-service';

export function useProfile(): UseQueryResult<Profile> {
  const { documents } = useServices();
  return useQuery({ queryKey: ['documents', 'profile'], queryFn: documents.getProfile, gcTime: 0 });
}

// A form starts from the first data it gets, so these queries keep no copy that autosaving has outdated.

export function useStatement(ref: DocumentRef): UseQueryResult<Statement | null> {
  const { documents } = useServices();
  return useQuery({
    queryKey: ['documents', 'statement', ref],
    queryFn: () => documents.openStatement(ref),
    gcTime: 0,
  });
}

export function usePhotoFolder(ref: DocumentRef): UseQueryResult<PhotoFolder | null> {
  const { documents } = useServices();
  return useQuery({
    queryKey: ['documents', 'photoFolder', ref],
    queryFn: () => documents.openPhotoFolder(ref),
    gcTime: 0,
  });
}

export function useOperationDocuments(
  operationId: string,
): UseQueryResult<{ statements: Statement[]; photoFolders: PhotoFolder[] }> {
  const { documents } = useServices();
  return useQuery({
    queryKey: ['documents', 'list', operationId],
    queryFn: async () => ({
      statements: await documents.listStatements(operationId),
      photoFolders: await documents.listPhotoFolders(operationId),
    }),
  });
}

export function useReport(operationId: string, options: ReportOptions): UseQueryResult<Report | null> {
  const { documents } = useServices();
  return useQuery({
    queryKey: ['documents', 'report', operationId, options],
    queryFn: () => documents.getReport(operationId, options),
    placeholderData: keepPreviousData,
  });
}
