import { randomUUID } from 'expo-crypto';

import type { JobInput, Urgency } from '../types/api';
import type { LocalPhoto } from '../types/photo';
import { createUserStore } from './userStore';

export type OfferTimeoutMinutes = NonNullable<JobInput['offerTimeoutMinutes']>;

export interface JobDraftText {
  workType: string;
  damageDescription: string;
  adminNotes: string;
}

export interface JobDraft extends JobDraftText {
  urgency: Urgency;
  buildingId: string | null;
  /** Null while the choice is left to the ranking. */
  supplierId: string | null;
  fallbackSupplierIds: string[];
  offerTimeoutMinutes: OfferTimeoutMinutes;
  photos: LocalPhoto[];
}

export const BLANK_JOB_DRAFT: JobDraft = {
  urgency: 'urgent',
  buildingId: null,
  workType: '',
  damageDescription: '',
  adminNotes: '',
  supplierId: null,
  fallbackSupplierIds: [],
  offerTimeoutMinutes: 10,
  photos: [],
};

export interface JobDraftState {
  /** ID of the job that the draft becomes. It is constant across retries, so they create one job. */
  jobId: string;
  /** Whether a `POST /jobs` with `jobId` may have reached the server. */
  isSendUnconfirmed: boolean;
  draft: JobDraft | null;
  savedAt: string | null;
}

export function createBlankDraftState(): JobDraftState {
  return { jobId: randomUUID(), isSendUnconfirmed: false, draft: null, savedAt: null };
}

/** The administrator's one unsent job. */
export const useJobDraftStore = createUserStore<JobDraftState>(
  { name: 'job-draft', version: 1 },
  createBlankDraftState,
);
