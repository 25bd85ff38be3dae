import type { ReactElement } from 'react';

import type { JobPreview } from '../../hooks/job/useJob';
import { useNow } from '../../hooks/useNow';
import { getAttemptSupplierName, getPartyName } from '../../utils/jobs';
import { formatCount, joinParts } from '../../utils/text';
import { AppText, Avatar, Card, ListRow, RowGroup, SectionHeader, StepList } from '../ui';
import { CallButton } from './CallButton';
import { MissingPhoneRow } from './MissingPhoneRow';
import { getAttemptSteps, getJobSteps } from './offerSteps';

interface OfferTrackingProps {
  job: JobPreview;
}

/** The supplier who holds the offer, and how far it has come. */
export function CurrentOfferCard({ job }: OfferTrackingProps): ReactElement {
  const now = useNow();
  const { supplier } = job;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={getPartyName(supplier)} />}
        title={getPartyName(supplier)}
        subtitle={joinParts(supplier.company && supplier.displayName, job.workType)}
        trailing={<CallButton party={supplier} />}
      />
      {job.status === 'offered' && supplier.phone === null && <MissingPhoneRow job={job} />}
      <StepList steps={getJobSteps(job, now)} />
    </RowGroup>
  );
}

/** The suppliers who get the offer next, in order. */
export function BackupSuppliersCard({ job }: OfferTrackingProps): ReactElement | null {
  const { fallbackSuppliers = [], offerTimeoutMinutes } = job;
  if (job.status !== 'offered' || fallbackSuppliers.length === 0 || !offerTimeoutMinutes) {
    return null;
  }
  return (
    <Card>
      <SectionHeader title="Backup suppliers" />
      <AppText variant="secondary">
        After a decline, or {formatCount(offerTimeoutMinutes, 'minute')} without a reply, the next one gets the offer.
      </AppText>
      {fallbackSuppliers.map((supplier, index) => (
        <ListRow
          key={supplier.id}
          leading={<Avatar name={String(index + 1)} tone="neutral" />}
          title={getPartyName(supplier)}
          subtitle={supplier.company && supplier.displayName}
        />
      ))}
    </Card>
  );
}

/** The offers of the chain that came before `job`, oldest first. */
export function EarlierOffers({ job }: OfferTrackingProps): ReactElement | null {
  const now = useNow();
  const { attempts = [] } = job;
  const earlierAttempts = attempts.slice(
    0,
    attempts.findIndex((attempt) => attempt.id === job.id),
  );
  if (earlierAttempts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Earlier offers" />
      {earlierAttempts.map((attempt) => {
        const supplierName = getAttemptSupplierName(attempt);
        return (
          <RowGroup key={attempt.id}>
            <ListRow
              leading={<Avatar name={supplierName} tone="neutral" />}
              title={supplierName}
              subtitle={attempt.supplierCompany && attempt.supplierName}
            />
            <StepList steps={getAttemptSteps(attempt, now)} />
          </RowGroup>
        );
      })}
    </>
  );
}
