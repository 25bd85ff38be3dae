import type { ReactElement } from 'react';

import { JobSectionHeader } from '../../components/job/JobSectionHeader';
import { EmptyState, PagedList, Screen } from '../../components/ui';
import { JobVisitTotals } from '../../components/visit/JobVisitTotals';
import { OnSiteCard } from '../../components/visit/OnSiteCard';
import { ScanBar } from '../../components/visit/ScanBar';
import { VisitCard } from '../../components/visit/VisitCard';
import { useJobPreview } from '../../hooks/job/useJob';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useOfflineNow } from '../../hooks/visit/useOfflineNow';
import { useJobVisits } from '../../hooks/visit/useVisits';
import type { RootStackScreenProps } from '../../navigation/types';
import { applyJobAutoClose, applyVisitAutoClose } from '../../utils/autoClose';
import { getVisitsTitle } from '../../utils/visits';

export function JobVisitsScreen({ navigation, route }: RootStackScreenProps<'JobVisits'>): ReactElement {
  const { jobId } = route.params;
  const isSupplier = useCurrentUser().role === 'supplier';
  const { query: jobQuery, job } = useJobPreview(jobId);
  const { query, items } = useJobVisits(jobId);
  const offlineNow = useOfflineNow();

  const summary = job && items.length > 0 && (
    <>
      {job.onSiteSince !== null && <OnSiteCard since={job.onSiteSince} />}
      <JobVisitTotals job={applyJobAutoClose(job, offlineNow)} />
    </>
  );

  // The scanner takes this screen's place, so that it returns to the job.
  const scanBar = job?.allowedActions.includes('scan') && (
    <ScanBar job={job} onPress={() => navigation.replace('Scanner', { jobId })} />
  );

  return (
    <Screen header={<JobSectionHeader jobId={jobId} title={getVisitsTitle(isSupplier)} />} footer={scanBar}>
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), jobQuery.refetch()]) }}
        items={items}
        getKey={(visit) => visit.id}
        renderItem={(visit) => <VisitCard visit={applyVisitAutoClose(visit, offlineNow)} />}
        header={summary}
        empty={
          <EmptyState
            icon="time"
            title="No visits recorded"
            message={`A visit starts when ${isSupplier ? 'you scan' : 'the supplier scans'} the QR code above the building’s nameplate.`}
          />
        }
      />
    </Screen>
  );
}
