import type { ProgressStatus } from '../types/api';

export const PROGRESS_STATUS_LABELS: Record<ProgressStatus, string> = {
  started: 'Started',
  in_progress: 'In progress',
  waiting_parts: 'Waiting for parts',
  done: 'Done',
};
