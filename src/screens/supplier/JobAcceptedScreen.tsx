import type { ReactElement } from 'react';

import { AddressCard } from '../../components/job/AddressCard';
import { AdministratorCard } from '../../components/job/AdministratorCard';
import { DamageCard } from '../../components/job/DamageCard';
import { JobDetailFallback } from '../../components/job/JobDetailFallback';
import { JobStatusTag } from '../../components/job/JobTags';
import { getSupplierNotice } from '../../components/job/statusNotices';
import { ActionBar, Button, DetailHeader, Notice, ScrollScreen, type NoticeProps } from '../../components/ui';
import { useJob } from '../../hooks/job/useJob';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import type { RootStackScreenProps } from '../../navigation/types';
import type { Job } from '../../types/api';
import { formatTimestamp } from '../../utils/dates';
import { formatJobTitle, getPartyName } from '../../utils/jobs';

function getAcceptedNotice({ admin, arrivalAt }: Job, now: Date): NoticeProps {
  const message = arrivalAt
    ? `${getPartyName(admin)} expects you by ${formatTimestamp(arrivalAt, now)}.`
    : `${getPartyName(admin)} has been told.`;
  return { tone: 'success', title: 'The job is yours', message };
}

export function JobAcceptedScreen({ navigation, route }: RootStackScreenProps<'JobAccepted'>): ReactElement {
  const { jobId } = route.params;
  const query = useJob(jobId);
  const formatters = useFormatters();
  const now = useNow();
  const job = query.data;
  if (!job) {
    return <JobDetailFallback query={query} />;
  }

  return (
    <ScrollScreen
      header={
        <DetailHeader
          leftButton="close"
          title="Job accepted"
          subtitle={formatJobTitle(job)}
          right={<JobStatusTag status={job.status} />}
        />
      }
      footer={
        <ActionBar>
          <Button label="Go to job" icon="arrow-forward" onPress={() => navigation.replace('JobDetail', { jobId })} />
        </ActionBar>
      }
    >
      <Notice prominent {...(getSupplierNotice(job, now, formatters) ?? getAcceptedNotice(job, now))} />
      <AddressCard job={job} />
      <DamageCard job={job} />
      {job.duvri?.ackAt === null && (
        <Notice
          tone="warning"
          icon="shield"
          title="This building has a DUVRI"
          message="You need to read it before your first check-in."
          action={{ label: 'Read the DUVRI', onPress: () => navigation.navigate('Duvri', { jobId }) }}
        />
      )}
      <AdministratorCard job={job} />
    </ScrollScreen>
  );
}
