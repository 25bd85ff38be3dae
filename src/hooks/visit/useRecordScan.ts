import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useServices } from '../../context/ServicesContext';
import { recordScan } from '../../services/api/generated';
import type { ApiError, ScanAction, ScanInput, ScanResult, Topic } from '../../types/api';
import { getTopicQueryKeys } from '../queryKeys';

const SCAN_TOPICS: Topic[] = ['jobs', 'job', 'visits', 'attendance'];

export interface ScanRequest {
  /** The action of the submitted scan, or undefined before one. */
  expectedAction: ScanAction | undefined;
  isPending: boolean;
  result: ScanResult | undefined;
  error: ApiError | null;
  /** Sends `code`. The camera reports a code on every frame, so further calls do nothing until `reset`. */
  submitCode: (code: string, expectedAction: ScanAction) => void;
  /** Resends the scan with the same ID and action, so that a lost response never turns a check-in into a check-out. */
  retry: () => void;
  reset: () => void;
}

export function useRecordScan(jobId: string): ScanRequest {
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const isSubmitted = useRef(false);
  const { mutate, reset, variables, isPending, data, error } = useMutation<ScanResult, ApiError, ScanInput>({
    mutationFn: async (body) => (await recordScan({ path: { jobId }, body })).data,
    onSuccess: ({ outcome }) => haptics.play(outcome === 'ignored' ? 'warning' : 'success'),
    onError: () => haptics.play('error'),
    // A refusal can mean that the cache is stale, and a failed request may still have been recorded.
    onSettled(result) {
      for (const changedJobId of new Set([jobId, result?.visit.jobId ?? jobId])) {
        for (const queryKey of SCAN_TOPICS.flatMap((topic) => getTopicQueryKeys(topic, changedJobId))) {
          void queryClient.invalidateQueries({ queryKey });
        }
      }
    },
  });

  return {
    expectedAction: variables?.expectedAction ?? undefined,
    isPending,
    result: data,
    error,
    submitCode(code, expectedAction) {
      if (!isSubmitted.current) {
        isSubmitted.current = true;
        mutate({ id: randomUUID(), scan: code, expectedAction });
      }
    },
    retry() {
      if (variables) {
        mutate(variables);
      }
    },
    reset() {
      isSubmitted.current = false;
      reset();
    },
  };
}
