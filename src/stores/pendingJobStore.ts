import { create } from 'zustand';

/** The job that a link, notification or banner asked for, held until a signed-in navigator can open it. */
export const usePendingJobStore = create<{ jobId: string | null }>(() => ({ jobId: null }));

export function setPendingJobId(jobId: string | null): void {
  usePendingJobStore.setState({ jobId });
}
