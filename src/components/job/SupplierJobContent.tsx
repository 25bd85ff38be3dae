import type { ReactElement } from 'react';

import type { JobPreview } from '../../hooks/job/useJob';
import { usePendingCounts } from '../../hooks/queue/usePendingCounts';
import { useWorkTotals } from '../../hooks/queue/useWorkTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { Notice } from '../ui';
import { OnSiteCard } from '../visit/OnSiteCard';
import { AddressCard } from './AddressCard';
import { AdministratorCard } from './AdministratorCard';
import { ArrivalCard } from './ArrivalCard';
import { DamageCard } from './DamageCard';
import { JobSectionRows } from './JobSectionRows';
import { getSupplierNotice } from './statusNotices';

interface SupplierJobContentProps {
  job: JobPreview;
}

function SupplierSectionRows({ job }: SupplierJobContentProps): ReactElement {
  return <JobSectionRows job={job} totals={useWorkTotals(job)} pendingCounts={usePendingCounts(job.id)} />;
}

/** The cards of the supplier's job detail: the damage leads an offer, the next steps lead an accepted job. */
export function SupplierJobContent({ job }: SupplierJobContentProps): ReactElement {
  const notice = getSupplierNotice(job, useNow(), useFormatters());
  const isOnTheWay = job.allowedActions.includes('set_arrival') && job.visits?.count === 0 && !job.statement;
  return (
    <>
      {notice && <Notice prominent {...notice} />}
      {job.acceptedAt === null ? (
        <>
          <DamageCard job={job} prominent />
          <AddressCard job={job} />
        </>
      ) : (
        <>
          {job.onSiteSince !== null && <OnSiteCard since={job.onSiteSince} />}
          {isOnTheWay && <ArrivalCard job={job} />}
          <AddressCard job={job} compact />
          <DamageCard job={job} />
          <SupplierSectionRows job={job} />
        </>
      )}
      <AdministratorCard job={job} />
    </>
  );
}
