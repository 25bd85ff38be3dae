import type { JobDraft } from '../stores/jobDraftStore';
import type { Job, JobInput } from '../types/api';

/** A draft whose building and supplier are settled. */
export type CompleteJobDraft = JobDraft & { buildingId: string; supplierId: string };

/** The building or supplier from whose screen the job was started. */
export interface JobPresets {
  buildingId?: string;
  supplierId?: string;
}

export function createJobInput(id: string, { photos, ...draft }: CompleteJobDraft): JobInput {
  return {
    ...draft,
    id,
    workType: draft.workType.trim(),
    damageDescription: draft.damageDescription.trim(),
    adminNotes: draft.adminNotes.trim() || null,
    fileKeys: photos.map((photo) => photo.fileKey),
    offerTimeoutMinutes: draft.fallbackSupplierIds.length > 0 ? draft.offerTimeoutMinutes : null,
  };
}

/** Whether `job` holds everything in `draft`. False if `draft` was edited after the request that created `job`. */
export function isJobOfDraft(job: Job, draft: JobDraft): boolean {
  const { buildingId, supplierId } = draft;
  if (buildingId === null || supplierId === null) {
    return false;
  }
  const input = createJobInput(job.id, { ...draft, buildingId, supplierId });
  const storedInput = { ...job, fallbackSupplierIds: job.fallbackSuppliers?.map(({ id }) => id) ?? [] };
  const fieldNames = Object.keys(input) as (keyof JobInput)[];
  return fieldNames.every((name) => JSON.stringify(input[name]) === JSON.stringify(storedInput[name]));
}

/** Whether `draft` is for another building or supplier than `presets` names. */
export function conflictsWithPresets(draft: JobDraft, { buildingId, supplierId }: JobPresets): boolean {
  return (
    (buildingId !== undefined && buildingId !== draft.buildingId) ||
    (supplierId !== undefined && supplierId !== draft.supplierId)
  );
}
