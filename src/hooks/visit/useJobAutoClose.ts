import { applyJobAutoClose, type JobWithVisits } from '../../utils/autoClose';
import { useOfflineNow } from './useOfflineNow';

/** While offline, returns `job` with its overdue visit closed. */
export function useJobAutoClose<CachedJob extends JobWithVisits | undefined>(job: CachedJob): CachedJob {
  const offlineNow = useOfflineNow();
  return job ? applyJobAutoClose(job, offlineNow) : job;
}
