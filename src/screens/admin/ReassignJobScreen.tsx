import type { ReactElement } from 'react';

import { ReassignForm } from '../../components/dispatch/ReassignForm';
import { DetailHeader, EmptyState, QueryFallback, ScrollScreen } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useReassignJob } from '../../hooks/dispatch/useReassignJob';
import { useJob } from '../../hooks/job/useJob';
import type { RootStackScreenProps } from '../../navigation/types';
import type { Job } from '../../types/api';
import { formatJobTitle, formatSentConfirmation, getAttemptSupplierName } from '../../utils/jobs';
import { joinParts } from '../../utils/text';

function describeObstacle({ id, attempts }: Job): string {
  const latestAttempt = attempts?.at(-1);
  return latestAttempt && latestAttempt.id !== id
    ? `It has already been offered to ${getAttemptSupplierName(latestAttempt)}.`
    : 'The work is finished, so it can’t go to another supplier.';
}

export function ReassignJobScreen({ navigation, route }: RootStackScreenProps<'ReassignJob'>): ReactElement {
  const { jobId } = route.params;
  const { snackbar } = useServices();
  const query = useJob(jobId);
  const reassignment = useReassignJob(jobId);
  const { data: job } = query;
  const isSending = reassignment.isPending || reassignment.isSuccess;

  function showNewOffer(newJob: Job): void {
    if (navigation.isFocused()) {
      navigation.popTo('JobDetail', { jobId: newJob.id });
    }
    snackbar.show(formatSentConfirmation(newJob));
  }

  const header = (
    <DetailHeader
      title="Another supplier"
      subtitle={job && joinParts(formatJobTitle(job), job.building.name)}
      leftButton="close"
    />
  );

  if (job && (isSending || job.allowedActions.includes('reassign'))) {
    return (
      <ReassignForm
        job={job}
        header={header}
        isSending={isSending}
        error={reassignment.error?.message}
        onSend={(supplierId) =>
          reassignment.mutate({ supplierId, expectedStatus: job.status }, { onSuccess: showNewOffer })
        }
      />
    );
  }
  return (
    <ScrollScreen header={header}>
      {job ? (
        <EmptyState
          icon="swap-horizontal"
          title="This job has moved on"
          message={describeObstacle(job)}
          action={{ label: 'Open job', onPress: () => navigation.popTo('JobDetail', { jobId }) }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScrollScreen>
  );
}
