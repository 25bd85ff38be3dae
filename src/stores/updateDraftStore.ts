import type { ProgressStatus } from '../types/api';
import type { QueuedAttachment, QueueItem } from './queue/types';
import { createUserStore } from './userStore';

export interface UpdateDraft {
  /** The ID under which this content is posted. Every edit replaces it. */
  updateId?: string;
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

/** Removes each draft that is already among `queueItems`, as when the app was killed between the two writes of a post. */
export function removeQueuedDrafts(queueItems: QueueItem[]): void {
  const store = useUpdateDraftStore.getStore();
  const drafts = Object.entries(store.getState().draftsByJobId);
  const unqueuedDrafts = drafts.filter(([, { updateId }]) => !queueItems.some((item) => item.targetId === updateId));
  if (unqueuedDrafts.length < drafts.length) {
    store.setState({ draftsByJobId: Object.fromEntries(unqueuedDrafts) });
  }
}
