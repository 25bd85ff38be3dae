import type { ReactElement } from 'react';

import { useServerPdf } from '../../hooks/file/useServerPdf';
import { useJob } from '../../hooks/job/useJob';
import { useJobList } from '../../hooks/job/useJobList';
import { useQueueSender } from '../../hooks/queue/useQueueSender';
import { useMaterialSuggestions } from '../../hooks/report/useMaterialSuggestions';
import { useReport } from '../../hooks/report/useReport';
import { useStatementDefaults } from '../../hooks/statement/useStatement';
import { useUpdates } from '../../hooks/update/useUpdates';
import { useJobVisits } from '../../hooks/visit/useVisits';

/** Bounds the requests after a reconnection. The sections of an older job are cached once they are opened. */
const MAX_PREFETCHED_JOB_COUNT = 15;

interface PrefetchProps {
  jobId: string;
}

function DetailAndDuvriPrefetch({ jobId }: PrefetchProps): null {
  useServerPdf(useJob(jobId).data?.duvri);
  return null;
}

function SectionsPrefetch({ jobId }: PrefetchProps): null {
  useUpdates(jobId);
  useReport(jobId);
  useJobVisits(jobId);
  useMaterialSuggestions();
  useStatementDefaults(jobId);
  return null;
}

/**
 * A supplier's background work. It sends the offline queue, and observes the queries of each job from the moment it is
 * accepted, so that they are cached and live events keep them current.
 */
export function OfflineSupport(): ReactElement {
  useQueueSender();
  const activeJobs = useJobList({ group: 'active' }).items.filter(({ status }) => status === 'active');
  return (
    <>
      {activeJobs.map(({ id }) => (
        <DetailAndDuvriPrefetch key={id} jobId={id} />
      ))}
      {activeJobs.slice(0, MAX_PREFETCHED_JOB_COUNT).map(({ id }) => (
        <SectionsPrefetch key={id} jobId={id} />
      ))}
    </>
  );
}
