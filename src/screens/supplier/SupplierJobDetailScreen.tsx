import { useState, type ReactElement } from 'react';

import { ArrivalPicker, type ArrivalSelection } from '../../components/job/ArrivalPicker';
import { DeclineSheet } from '../../components/job/DeclineSheet';
import { JobDetailError, JobDetailFallback } from '../../components/job/JobDetailFallback';
import { JobStatusTag } from '../../components/job/JobTags';
import { OfferDeadline } from '../../components/job/OfferDeadline';
import { SupplierJobContent } from '../../components/job/SupplierJobContent';
import { ActionBar, Button, DetailHeader, ScrollScreen, SectionHeader } from '../../components/ui';
import { ScanBar } from '../../components/visit/ScanBar';
import { useJobPreview } from '../../hooks/job/useJob';
import { useAcceptJob } from '../../hooks/job/useJobActions';
import { useMarkOfferSeen } from '../../hooks/job/useMarkOfferSeen';
import { useNow } from '../../hooks/useNow';
import type { RootStackScreenProps } from '../../navigation/types';
import { formatRelativeTime } from '../../utils/dates';
import { formatJobTitle } from '../../utils/jobs';
import { joinParts } from '../../utils/text';

export function SupplierJobDetailScreen({ navigation, route }: RootStackScreenProps<'JobDetail'>): ReactElement {
  const { jobId } = route.params;
  const { query, job } = useJobPreview(jobId);
  const acceptJob = useAcceptJob(jobId);
  const now = useNow();
  const [arrivalMinutes, setArrivalMinutes] = useState<ArrivalSelection>();
  const [isDeclineSheetVisible, setIsDeclineSheetVisible] = useState(false);
  useMarkOfferSeen(job);
  if (!job) {
    return <JobDetailFallback query={query} />;
  }

  const canAccept = job.allowedActions.includes('accept');
  const titles =
    job.acceptedAt === null
      ? { title: formatJobTitle(job), subtitle: `Offered ${formatRelativeTime(job.createdAt, now)}` }
      : { title: job.building.name, subtitle: joinParts(formatJobTitle(job), job.workType) };

  function acceptOffer(): void {
    acceptJob.mutate(arrivalMinutes ?? null, { onSuccess: () => navigation.replace('JobAccepted', { jobId }) });
  }

  const offerBar = canAccept && (
    <ActionBar
      error={acceptJob.error?.message}
      summary={
        <>
          <SectionHeader title="I can be there in (optional)" variant="field" />
          <ArrivalPicker value={arrivalMinutes} onChange={setArrivalMinutes} />
        </>
      }
      secondary={
        <Button
          label="Decline"
          variant="outline"
          disabled={acceptJob.isPending}
          onPress={() => setIsDeclineSheetVisible(true)}
        />
      }
    >
      <Button label="Accept job" icon="checkmark" loading={acceptJob.isPending} onPress={acceptOffer} />
    </ActionBar>
  );
  const scanBar = job.allowedActions.includes('scan') && (
    <ScanBar job={job} onPress={() => navigation.navigate('Scanner', { jobId })} />
  );

  return (
    <ScrollScreen
      header={<DetailHeader {...titles} right={<JobStatusTag status={job.status} />} />}
      banner={job.offerExpiresAt !== null && <OfferDeadline expiresAt={job.offerExpiresAt} />}
      footer={offerBar || scanBar}
      refreshQuery={query}
      scrollResetKey={job.status}
    >
      <JobDetailError query={query} />
      <SupplierJobContent job={job} />
      <DeclineSheet
        jobId={jobId}
        visible={isDeclineSheetVisible && job.allowedActions.includes('decline')}
        onClose={() => setIsDeclineSheetVisible(false)}
      />
    </ScrollScreen>
  );
}
