import type { ReactElement } from 'react';

import { useServerPdf } from '../../hooks/file/useServerPdf';
import { useJob } from '../../hooks/job/useJob';
import { useJobList } from '../../hooks/job/useJobList';

interface JobDuvriPrefetcherProps {
  jobId: string;
}

function JobDuvriPrefetcher({ jobId }: JobDuvriPrefetcherProps): null {
  useServerPdf(useJob(jobId).data?.duvri);
  return null;
}

/** Keeps the detail and the current DUVRI of each active job on the phone, so that both open with no signal. */
export function DuvriPrefetcher(): ReactElement[] {
  const { items } = useJobList({ group: 'active' });
  return items
    .filter((job) => job.status === 'active')
    .map((job) => <JobDuvriPrefetcher key={job.id} jobId={job.id} />);
}
