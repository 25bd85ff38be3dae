import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import type { JobSummary } from '../../types/api';
import { getSupplierActivity } from './jobActivity';
import { JobCard } from './JobCard';
import { JobStatusTag, UrgencyTag } from './JobTags';

interface SupplierJobCardProps {
  job: JobSummary;
}

export function SupplierJobCard({ job }: SupplierJobCardProps): ReactElement {
  const now = useNow();
  return (
    <JobCard
      job={job}
      tags={
        <>
          <UrgencyTag urgency={job.urgency} />
          <JobStatusTag status={job.status} />
        </>
      }
      activity={getSupplierActivity(job, now)}
    />
  );
}
