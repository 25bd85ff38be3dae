import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { getAttendance } from '../../services/api/generated';
import type { Attendance } from '../../types/api';
import { applyAttendanceAutoClose } from '../../utils/autoClose';
import { queryKeys } from '../queryKeys';
import { useOfflineNow } from '../visit/useOfflineNow';

/** Reads the supplier's visits in `month` (YYYY-MM), in the device's time zone. */
export function useAttendance(month: string): UseQueryResult<Attendance> {
  const timeZone = useServices().localization.getTimeZone();
  const offlineNow = useOfflineNow();
  return useQuery({
    queryKey: queryKeys.attendance.month(month, timeZone),
    queryFn: async ({ signal }) => (await getAttendance({ query: { month, timeZone }, signal })).data,
    select: (attendance) => applyAttendanceAutoClose(attendance, offlineNow),
  });
}
