import { applyJobAutoClose, type JobWithVisits } from '../../utils/autoClose';
import { useIsOnline } from '../useIsOnline';
import { useNow } from '../useNow';

/** While offline, returns `job` with its overdue visit closed. Online, the server's clock decides. */
export function useJobAutoClose<CachedJob extends JobWithVisits | undefined>(job: CachedJob): CachedJob {
  const isOnline = useIsOnline();
  const now = useNow();
  return isOnline || !job ? job : applyJobAutoClose(job, now);
}
