import type { ComponentProps, ReactElement } from 'react';

import { useJobPreview } from '../../hooks/job/useJob';
import { formatJobTitle } from '../../utils/jobs';
import { joinParts } from '../../utils/text';
import { DetailHeader } from '../ui';

interface JobSectionHeaderProps extends ComponentProps<typeof DetailHeader> {
  jobId: string;
}

/** A DetailHeader whose subtitle defaults to the job's number and building. */
export function JobSectionHeader({ jobId, subtitle, ...headerProps }: JobSectionHeaderProps): ReactElement {
  const { job } = useJobPreview(jobId);
  return (
    <DetailHeader {...headerProps} subtitle={subtitle ?? (job && joinParts(formatJobTitle(job), job.building.name))} />
  );
}
