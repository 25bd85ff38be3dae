import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useServices } from '../../context/ServicesContext';
import {
  BLANK_JOB_DRAFT,
  createBlankDraftState,
  useJobDraftStore,
  type JobDraft,
  type JobDraftState,
} from '../../stores/jobDraftStore';
import type { LocalPhoto } from '../../types/photo';
import type { JobPresets } from '../../utils/jobDraft';
import { useBuildingList } from '../building/useBuildings';
import { useCurrentUser } from '../session/useCurrentUser';
import { findCachedSupplier } from './useSupplierRanking';

export interface JobDraftController extends JobDraftState {
  /** The stored draft or, until the first change, a blank one with the presets. */
  draft: JobDraft;
  /** Whether the latest change is only in memory, because writing it to storage failed. */
  hasSaveFailed: boolean;
  photoDirectory: string;
  updateDraft: (changes: Partial<JobDraft>) => void;
  addPhotos: (photos: LocalPhoto[]) => void;
  removePhoto: (fileKey: string) => void;
  discardDraft: () => void;
  /** Detaches the draft from a job that already exists, so that sending it creates another. */
  renewJobId: () => void;
}

export function useJobDraft(presets: JobPresets): JobDraftController {
  const queryClient = useQueryClient();
  const { files } = useServices();
  const photoDirectory = `job-drafts/${useCurrentUser().id}`;
  const store = useJobDraftStore.getStore();
  const state = useJobDraftStore((currentState) => currentState);
  const hasSaveFailed = useJobDraftStore.useHasWriteFailed();
  const { items: buildings } = useBuildingList({ order: 'recent' });

  // Among several buildings the user always chooses, because a wrong address is the costliest mistake.
  const onlyBuildingId = buildings.length === 1 ? buildings[0]?.id : undefined;

  function completeDraft(storedDraft: JobDraft | null): JobDraft {
    const draft = storedDraft ?? {
      ...BLANK_JOB_DRAFT,
      buildingId: presets.buildingId ?? null,
      supplierId: presets.supplierId ?? null,
      workType: (presets.supplierId && findCachedSupplier(queryClient, presets.supplierId)?.trade) ?? '',
    };
    return { ...draft, buildingId: draft.buildingId ?? onlyBuildingId ?? null };
  }

  function getDraft(): JobDraft {
    return completeDraft(store.getState().draft);
  }

  function updateDraft(changes: Partial<JobDraft>): void {
    store.setState({ draft: { ...getDraft(), ...changes }, savedAt: new Date().toISOString() });
  }

  function deleteFiles(photos: LocalPhoto[]): void {
    photos.forEach((photo) => void files.removeDirectory(photo.localFile.directory));
  }

  return {
    ...state,
    draft: completeDraft(state.draft),
    hasSaveFailed,
    photoDirectory,
    updateDraft,
    addPhotos: (photos) => updateDraft({ photos: [...getDraft().photos, ...photos] }),
    removePhoto(fileKey) {
      const { photos } = getDraft();
      updateDraft({ photos: photos.filter((photo) => photo.fileKey !== fileKey) });
      deleteFiles(photos.filter((photo) => photo.fileKey === fileKey));
    },
    discardDraft() {
      // A send that outlives its screen must not discard a later draft.
      if (store.getState().jobId === state.jobId) {
        const { photos } = getDraft();
        store.setState(createBlankDraftState());
        deleteFiles(photos);
      }
    },
    renewJobId: () => store.setState({ jobId: randomUUID(), isSendUnconfirmed: false }),
  };
}
