import type { StoreApi } from 'zustand';

import type { StatementValues } from '../utils/statementForm';
import { createUserStore } from './userStore';

interface StatementDraftState {
  /** Only the fields that the supplier has edited. The others follow the server's defaults. */
  draftsByJobId: Record<string, Partial<StatementValues>>;
}

export const useStatementDraftStore = createUserStore<StatementDraftState>(
  { name: 'statement-drafts', version: 1 },
  () => ({ draftsByJobId: {} }),
);

export function editStatementDraft(jobId: string, changes: Partial<StatementValues>): void {
  useStatementDraftStore.getStore().setState(({ draftsByJobId }) => ({
    draftsByJobId: { ...draftsByJobId, [jobId]: { ...draftsByJobId[jobId], ...changes } },
  }));
}

/** Takes `store` because it runs after a request, when another user may have signed in. */
export function removeStatementDraft(store: StoreApi<StatementDraftState>, jobId: string): void {
  store.setState(({ draftsByJobId }) => ({
    draftsByJobId: Object.fromEntries(Object.entries(draftsByJobId).filter(([id]) => id !== jobId)),
  }));
}
