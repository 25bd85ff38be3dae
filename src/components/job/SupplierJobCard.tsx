import type { ReactElement } from 'react';

import { usePendingCounts } from '../../hooks/queue/usePendingCounts';
import { useNow } from '../../hooks/useNow';
import { useJobAutoClose } from '../../hooks/visit/useJobAutoClose';
import type { JobSummary } from '../../types/api';
import { PendingTag } from '../queue/PendingTag';
import { getSupplierActivity } from './jobActivity';
import { JobCard } from './JobCard';
import { JobStatusTag, UrgencyTag } from './JobTags';

interface SupplierJobCardProps {
  job: JobSummary;
}

export function SupplierJobCard({ job: cachedJob }: SupplierJobCardProps): ReactElement {
  const job = useJobAutoClose(cachedJob);
  const now = useNow();
  const pendingCounts = usePendingCounts(job.id);
  return (
    <JobCard
      job={job}
      tags={
        <>
          <UrgencyTag urgency={job.urgency} />
          <JobStatusTag status={job.status} />
          <PendingTag count={pendingCounts.all} showsCount />
        </>
      }
      activity={getSupplierActivity(job, now)}
    />
  );
}
