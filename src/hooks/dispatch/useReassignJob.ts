import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { reassignJob } from '../../services/api/generated';
import { useJobMutation, type JobMutation } from '../job/useJobActions';

/** Takes the supplier's ID and resolves to the new job. Retries share one job ID, so they create one offer. */
export function useReassignJob(jobId: string): JobMutation<string> {
  const [newJobId] = useState(randomUUID);
  return useJobMutation(jobId, (supplierId) => reassignJob({ path: { jobId }, body: { id: newJobId, supplierId } }));
}
