import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { reassignJob } from '../../services/api/generated';
import type { ReassignInput } from '../../types/api';
import { useJobMutation, type JobMutation } from '../job/useJobActions';

/** Resolves to the new job. Retries share one job ID, so they create one offer. */
export function useReassignJob(jobId: string): JobMutation<Omit<ReassignInput, 'id'>> {
  const [newJobId] = useState(randomUUID);
  return useJobMutation(jobId, (input) => reassignJob({ path: { jobId }, body: { ...input, id: newJobId } }));
}
