import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { getFileUrl } from '../../services/api/fileTransfer';
import type { LocalFile } from '../../services/device/types';
import { queryKeys } from '../queryKeys';
import { useAuthorizationHeaders } from '../session/useAuthorizationHeaders';

export interface ServerPdf {
  fileKey: string;
  fileName: string;
}

const PDF_EXTENSION = /\.pdf$/i;

/** Resolves `pdf` to a file on the phone. It is downloaded once, and then opens offline until sign-out. */
export function useServerPdf(pdf: ServerPdf | null | undefined): UseQueryResult<LocalFile> {
  const { apiUrl, files } = useServices();
  const headers = useAuthorizationHeaders();

  async function loadPdf({ fileKey, fileName }: ServerPdf): Promise<LocalFile> {
    const name = `${fileName.replace(PDF_EXTENSION, '')}.pdf`;
    const file = { directory: `downloads/${fileKey}`, name, mimeType: 'application/pdf' };
    try {
      return (await files.find(file)) ?? (await files.download({ url: getFileUrl(apiUrl, fileKey), headers }, file));
    } catch (cause) {
      throw new Error('This document could not be downloaded. Check your connection and try again.', { cause });
    }
  }

  return useQuery({
    queryKey: queryKeys.localFile(pdf?.fileKey),
    queryFn: pdf ? () => loadPdf(pdf) : skipToken,
    networkMode: 'always',
    refetchOnReconnect: true,
    // A file URI is valid only until the app restarts.
    meta: { isPersisted: false },
  });
}
