import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import { useJobAutoClose } from '../../hooks/visit/useJobAutoClose';
import type { JobSummary } from '../../types/api';
import { needsAnotherSupplier } from '../../utils/jobs';
import { Tag } from '../ui';
import { getAdminActivity } from './jobActivity';
import { JobCard } from './JobCard';
import { JobStatusTag, UrgencyTag } from './JobTags';
import { ReassignButtons } from './ReassignButtons';

interface AdminJobCardProps {
  job: JobSummary;
  hidesBuilding?: boolean;
}

export function AdminJobCard({ job: cachedJob, hidesBuilding }: AdminJobCardProps): ReactElement {
  const job = useJobAutoClose(cachedJob);
  const now = useNow();
  return (
    <JobCard
      job={job}
      hidesBuilding={hidesBuilding}
      tags={
        <>
          {job.urgency === 'urgent' && <UrgencyTag urgency="urgent" />}
          {job.allowedActions.includes('approve_statement') ? (
            <Tag label="Statement to approve" icon="receipt" tone="warning" />
          ) : (
            <JobStatusTag status={job.status} />
          )}
        </>
      }
      activity={getAdminActivity(job, now)}
      footer={needsAnotherSupplier(job) && <ReassignButtons job={job} />}
    />
  );
}
