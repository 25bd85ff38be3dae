import { useState, type ReactElement } from 'react';

import { AdminJobActions } from '../../components/job/AdminJobActions';
import { DamageCard } from '../../components/job/DamageCard';
import { JobDetailError, JobDetailFallback } from '../../components/job/JobDetailFallback';
import { JobSectionRows } from '../../components/job/JobSectionRows';
import { JobStatusTag } from '../../components/job/JobTags';
import { BackupSuppliersCard, CurrentOfferCard, EarlierOffers } from '../../components/job/OfferTracking';
import { getAdminNotice } from '../../components/job/statusNotices';
import { CloseJobSheet } from '../../components/statement/CloseJobSheet';
import { JobReportRow } from '../../components/statement/JobReportRow';
import { ActionBar, Button, Card, DetailHeader, IconText, ListRow, Notice, ScrollScreen } from '../../components/ui';
import { OnSiteCard } from '../../components/visit/OnSiteCard';
import { useFollowLatestAttempt } from '../../hooks/job/useFollowLatestAttempt';
import { useJobPreview } from '../../hooks/job/useJob';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import type { RootStackScreenProps } from '../../navigation/types';
import { formatShortAddress } from '../../utils/address';
import { formatJobTitle, needsAnotherSupplier } from '../../utils/jobs';

export function AdminJobDetailScreen({ navigation, route }: RootStackScreenProps<'JobDetail'>): ReactElement {
  const { jobId } = route.params;
  const { query, job } = useJobPreview(jobId);
  const formatters = useFormatters();
  const now = useNow();
  const [isCloseSheetVisible, setIsCloseSheetVisible] = useState(false);
  useFollowLatestAttempt(job);
  if (!job) {
    return <JobDetailFallback query={query} />;
  }

  const reassignBar = needsAnotherSupplier(job) && (
    <ActionBar>
      <Button label="Offer to another supplier" onPress={() => navigation.navigate('ReassignJob', { jobId })} />
    </ActionBar>
  );
  const approveBar = job.allowedActions.includes('approve_statement') && (
    <ActionBar
      secondary={
        <Button
          label="Review"
          aria-label="Review statement"
          variant="outline"
          onPress={() => navigation.navigate('Statement', { jobId })}
        />
      }
    >
      <Button
        label="Close job"
        icon="checkmark"
        disabled={!job.statement}
        onPress={() => setIsCloseSheetVisible(true)}
      />
    </ActionBar>
  );

  return (
    <ScrollScreen
      header={
        <DetailHeader
          title={formatJobTitle(job)}
          subtitle={job.building.name}
          right={<JobStatusTag status={job.status} />}
        />
      }
      footer={reassignBar || approveBar}
      refreshQuery={query}
      scrollResetKey={`${job.id}:${job.status}`}
    >
      <JobDetailError query={query} />
      {job.onSiteSince === null ? (
        <Notice prominent {...getAdminNotice(job, now, formatters)} />
      ) : (
        <OnSiteCard since={job.onSiteSince} />
      )}
      <CurrentOfferCard job={job} />
      <BackupSuppliersCard job={job} />
      <DamageCard job={job}>
        {job.adminNotes !== null && <IconText icon="document-text-outline" text={job.adminNotes} />}
      </DamageCard>
      {job.acceptedAt !== null && <JobSectionRows job={job} totals={job} />}
      {job.acceptedAt === null && job.status === 'cancelled' && (
        <Card>
          <JobReportRow job={job} />
        </Card>
      )}
      <Card onPress={() => navigation.navigate('BuildingDetail', { buildingId: job.buildingId })}>
        <ListRow
          icon="business"
          title={job.building.name}
          subtitle={formatShortAddress(job.building)}
          maxLineCount={0}
          chevron
        />
      </Card>
      <EarlierOffers job={job} />
      <AdminJobActions job={job} />
      <CloseJobSheet job={job} visible={isCloseSheetVisible} onClose={() => setIsCloseSheetVisible(false)} />
    </ScrollScreen>
  );
}
