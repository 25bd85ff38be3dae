import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { apiClient } from '../../services/api/apiClient';
import { formatMonth } from '../../utils/dates';
import { useAuthorizationHeaders } from '../session/useAuthorizationHeaders';

/** Downloads the CSV of a month (YYYY-MM) and opens the share sheet. */
export function useExportAttendance(): UseMutationResult<void, Error, string> {
  const { files, localization, sharing, snackbar } = useServices();
  const headers = useAuthorizationHeaders();
  return useMutation({
    async mutationFn(month: string) {
      const url = apiClient.getUri({ url: '/attendance.csv', params: { month, timeZone: localization.getTimeZone() } });
      // Decoding the response as text would drop the byte order mark, which Excel needs to read accents.
      const file = await files.download(
        { url, headers },
        { directory: 'downloads/attendance', name: `Attendance ${formatMonth(month)}.csv`, mimeType: 'text/csv' },
      );
      await sharing.shareFile(file);
    },
    onError: () => snackbar.show('The export failed. Check your connection and try again.'),
  });
}
