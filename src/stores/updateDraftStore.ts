import type { ProgressStatus } from '../types/api';
import type { QueuedAttachment } from './queue/types';
import { createUserStore } from './userStore';

export interface UpdateDraft {
  /** Null until the supplier chooses one. */
  status: ProgressStatus | null;
  note: string;
  attachments: QueuedAttachment[];
}

interface UpdateDraftState {
  draftsByJobId: Record<string, UpdateDraft>;
}

export const EMPTY_UPDATE_DRAFT: UpdateDraft = { status: null, note: '', attachments: [] };

export const useUpdateDraftStore = createUserStore<UpdateDraftState>({ name: 'update-drafts', version: 1 }, () => ({
  draftsByJobId: {},
}));
