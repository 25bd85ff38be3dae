import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { apiClient } from '../../services/api/apiClient';
import type { JobSummary } from '../../types/api';
import { formatJobTitle } from '../../utils/jobs';
import { useAuthorizationHeaders } from '../session/useAuthorizationHeaders';

/** Downloads the job report and opens the share sheet. The server renders it anew, so it is never out of date. */
export function useShareJobReport(job: JobSummary): UseMutationResult<void, Error, void> {
  const { files, sharing, snackbar } = useServices();
  const headers = useAuthorizationHeaders();
  return useMutation({
    async mutationFn() {
      const file = await files.download(
        { url: apiClient.getUri({ url: `/jobs/${job.id}/report.pdf` }), headers },
        { directory: `downloads/${job.id}`, name: `${formatJobTitle(job)} report.pdf`, mimeType: 'application/pdf' },
      );
      await sharing.shareFile(file);
    },
    onError: () => snackbar.show('The job report could not be shared. Check your connection and try again.'),
  });
}
