import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { approveStatement, returnStatement, submitStatement } from '../../services/api/generated';
import { removeStatementDraft, useStatementDraftStore } from '../../stores/statementDraftStore';
import type {
  ApiError,
  ApprovalInput,
  ReturnInput,
  Statement,
  StatementDefaults,
  StatementInput,
} from '../../types/api';
import { queryKeys } from '../queryKeys';

export type StatementMutation<Input> = UseMutationResult<Statement, ApiError, Input>;

function useStatementMutation<Input>(
  jobId: string,
  sendRequest: (input: Input) => Promise<{ data: Statement }>,
): StatementMutation<Input> {
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  return useMutation({
    mutationFn: async (input: Input) => (await sendRequest(input)).data,
    async onSuccess(statement) {
      haptics.play('success');
      // A fetch that started before the mutation would overwrite its result.
      await queryClient.cancelQueries({ queryKey: queryKeys.statement(jobId) });
      queryClient.setQueryData(queryKeys.statement(jobId), statement);
    },
    onError() {
      haptics.play('error');
      // The usual cause of a refusal is a stale revision of one of these.
      void queryClient.invalidateQueries({ queryKey: queryKeys.statement(jobId) });
      void queryClient.invalidateQueries({ queryKey: queryKeys.report(jobId) });
    },
    onSettled() {
      const { job, jobs, buildings, suppliers } = queryKeys;
      for (const queryKey of [job(jobId), jobs.all, buildings.all, suppliers.all]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

/** On success, the submitted values replace the draft as the form's defaults. */
export function useSubmitStatement(jobId: string): StatementMutation<StatementInput> {
  const queryClient = useQueryClient();
  return useStatementMutation(jobId, async (body) => {
    const draftStore = useStatementDraftStore.getStore();
    const response = await submitStatement({ path: { jobId }, body });
    const { labourRateCents, extraLines, notes } = response.data;
    const defaults: StatementDefaults = { labourRateCents: labourRateCents || null, extraLines, notes };
    queryClient.setQueryData(queryKeys.statementDefaults(jobId), defaults);
    removeStatementDraft(draftStore, jobId);
    return response;
  });
}

export function useApproveStatement(jobId: string): StatementMutation<ApprovalInput> {
  return useStatementMutation(jobId, (body) => approveStatement({ path: { jobId }, body }));
}

export function useReturnStatement(jobId: string): StatementMutation<ReturnInput> {
  return useStatementMutation(jobId, (body) => returnStatement({ path: { jobId }, body }));
}
