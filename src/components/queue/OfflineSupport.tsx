import type { ReactElement } from 'react';

import { useJob } from '../../hooks/job/useJob';
import { useJobList } from '../../hooks/job/useJobList';
import { useQueueSender } from '../../hooks/queue/useQueueSender';
import { useMaterialSuggestions } from '../../hooks/report/useMaterialSuggestions';
import { useReport } from '../../hooks/report/useReport';
import { useUpdates } from '../../hooks/update/useUpdates';
import { useJobVisits } from '../../hooks/visit/useVisits';

/** Bounds the requests after a reconnection. An older job is cached once it is opened. */
const MAX_PREFETCHED_JOB_COUNT = 15;

interface JobPrefetchProps {
  jobId: string;
}

/** Observes the queries of a job's screens, so that they are cached and live events keep them current. */
function JobPrefetch({ jobId }: JobPrefetchProps): null {
  useJob(jobId);
  useUpdates(jobId);
  useReport(jobId);
  useJobVisits(jobId);
  useMaterialSuggestions();
  return null;
}

/** A supplier's background work: sends the offline queue, and prefetches each job from the moment it is accepted. */
export function OfflineSupport(): ReactElement {
  useQueueSender();
  const activeJobs = useJobList({ group: 'active' }).items.filter(({ status }) => status === 'active');
  return (
    <>
      {activeJobs.slice(0, MAX_PREFETCHED_JOB_COUNT).map(({ id }) => (
        <JobPrefetch key={id} jobId={id} />
      ))}
    </>
  );
}
