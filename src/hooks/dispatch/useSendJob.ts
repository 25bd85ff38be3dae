import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { useRef } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { RootStackScreenProps } from '../../navigation/types';
import { createJob } from '../../services/api/generated';
import { useJobDraftStore } from '../../stores/jobDraftStore';
import type { Job } from '../../types/api';
import { createJobInput, isJobOfDraft, type CompleteJobDraft } from '../../utils/jobDraft';
import { formatSentConfirmation } from '../../utils/jobs';
import { getJobQueryOptions, storeJob } from '../job/jobCache';
import { queryKeys } from '../queryKeys';
import { useAuthorizationHeaders } from '../session/useAuthorizationHeaders';
import type { JobDraftController } from './useJobDraft';
import { usePhotoUploads, type PhotoUpload } from './usePhotoUploads';

export interface JobSender {
  /** Never rejects: a failure keeps the draft and sets `error`. */
  sendJob: (draft: CompleteJobDraft) => Promise<void>;
  stopUpload: () => void;
  isSending: boolean;
  upload: PhotoUpload | null;
  error: Error | null;
  /** The job that an earlier request created although its response was lost. */
  existingJob: Job | undefined;
  /** Discards the draft and replaces the screen with the job's tracking. */
  openJob: (job: Job) => void;
}

/** Uploads the draft's photos and creates the job. The requests continue if the user leaves the screen. */
export function useSendJob({ jobId, isSendUnconfirmed, updateDraft, discardDraft }: JobDraftController): JobSender {
  const navigation = useNavigation<RootStackScreenProps<'NewJob'>['navigation']>();
  const queryClient = useQueryClient();
  const { haptics, snackbar } = useServices();
  // Explicit headers keep a send that outlives the session from running under another account.
  const headers = useAuthorizationHeaders();
  const store = useJobDraftStore.getStore();
  const { upload, uploadPhotos } = usePhotoUploads();
  const uploadController = useRef<AbortController | null>(null);

  function openJob(job: Job): void {
    if (navigation.isFocused()) {
      navigation.replace('JobDetail', { jobId: job.id });
    }
    discardDraft();
  }

  async function submitDraft(draft: CompleteJobDraft): Promise<void> {
    // Storing the preselected supplier makes a retry go to the same one, even if the ranking changes.
    updateDraft(draft);
    uploadController.current = new AbortController();
    await uploadPhotos(draft.photos, uploadController.current.signal);

    store.setState({ isSendUnconfirmed: true });
    const { data: job } = await createJob({ body: createJobInput(jobId, draft), headers });
    await storeJob(queryClient, job);
    // The server answers a repeated ID with the first job, which lacks any later edit.
    if (!isSendUnconfirmed || isJobOfDraft(job, draft)) {
      haptics.play('success');
      openJob(job);
      snackbar.show(formatSentConfirmation(job));
    }
  }

  function reportFailure(error: Error): void {
    if (isCancel(error)) {
      return;
    }
    haptics.play('error');
    // A refusal usually means that the building or a supplier has been removed.
    void queryClient.invalidateQueries({ queryKey: queryKeys.buildings.all });
    void queryClient.invalidateQueries({ queryKey: queryKeys.suppliers.all });
    if (!navigation.isFocused()) {
      snackbar.show('The job could not be sent. Open New job to try again.');
    }
  }

  const mutation = useMutation({ mutationFn: submitDraft, onError: reportFailure });
  const isCheckingServer = isSendUnconfirmed && !mutation.isPending;
  const { data: existingJob } = useQuery({ ...getJobQueryOptions(jobId), enabled: isCheckingServer });

  return {
    sendJob: (draft) => mutation.mutateAsync(draft).catch(() => undefined),
    stopUpload: () => uploadController.current?.abort(),
    isSending: mutation.isPending,
    upload,
    error: isCancel(mutation.error) ? null : mutation.error,
    existingJob: isCheckingServer ? existingJob : undefined,
    openJob,
  };
}
