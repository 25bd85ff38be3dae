import type { JobAttempt, JobParty, JobSummary } from '../types/api';

/** Returns the company of a supplier or administrator, or the person's name if there is none. */
export function getPartyName({ company, displayName }: Pick<JobParty, 'company' | 'displayName'>): string {
  return company ?? displayName;
}

export function getAttemptSupplierName({ supplierCompany, supplierName }: JobAttempt): string {
  return getPartyName({ company: supplierCompany, displayName: supplierName });
}

/** Returns "Job 142". */
export function formatJobTitle({ number }: Pick<JobSummary, 'number'>): string {
  return `Job ${number}`;
}

/** Returns "Job 142 sent to Idraulica Ferri". */
export function formatSentConfirmation(job: JobSummary): string {
  return `${formatJobTitle(job)} sent to ${getPartyName(job.supplier)}`;
}

/** Whether the offer was declined or went unanswered, and the user may pass it on. */
export function needsAnotherSupplier(job: JobSummary): boolean {
  const isUnanswered = job.status === 'offered' && job.unansweredAt !== null;
  return (isUnanswered || job.status === 'declined') && job.allowedActions.includes('reassign');
}

/** Whether the job is urgent and still has to be dealt with on site. */
export function isUrgentNow(job: JobSummary): boolean {
  const isUnresolved = job.status === 'offered' || job.status === 'active' || needsAnotherSupplier(job);
  return job.urgency === 'urgent' && isUnresolved;
}
