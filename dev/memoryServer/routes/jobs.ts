import type { ArrivalInput, CancelInput, DeclineInput, Job, JobCounts, JobGroup } from '../../../src/types/api';
import { getById, getPage, matchesSearch } from '../collections';
import type { MemoryRecords } from '../records';
import type { Router } from '../router';

const GROUP_FILTERS: Record<JobGroup, (job: Job) => boolean> = {
  offered: ({ status }) => status === 'offered',
  active: ({ status }) => ['active', 'submitted'].includes(status),
  on_site: ({ onSiteSince }) => onSiteSince !== null,
  submitted: ({ status }) => status === 'submitted',
  open: ({ status }) => ['offered', 'active', 'submitted'].includes(status),
  needs_attention: ({ status, unansweredAt }) => ['declined', 'submitted'].includes(status) || unansweredAt !== null,
  completed: ({ status }) => ['closed', 'declined', 'cancelled'].includes(status),
};

function getArrivalAt(input: ArrivalInput | undefined): string | null {
  return input?.arrivalMinutes ? new Date(Date.now() + input.arrivalMinutes * 60_000).toISOString() : null;
}

export function addJobRoutes({ addRoute }: Router, records: MemoryRecords): void {
  const countJobs = (group: JobGroup): number => records.jobs.filter(GROUP_FILTERS[group]).length;
  const getNow = (): string => new Date().toISOString();

  function updateJob(id: string | undefined, changes: Partial<Job>): Job {
    return Object.assign(getById(records.jobs, id), changes);
  }

  addRoute('GET', '/jobs', ({ query }) =>
    getPage(
      records.jobs
        .filter((job) => !query.group || GROUP_FILTERS[query.group as JobGroup](job))
        .filter((job) => !query.buildingId || job.buildingId === query.buildingId)
        .filter((job) => !query.supplierId || job.supplierId === query.supplierId)
        .filter((job) => matchesSearch(query.search, job.building.name, job.workType, job.damageDescription)),
      query,
    ),
  );
  addRoute('GET', '/jobs/{id}', ({ params }) => getById(records.jobs, params.id));
  addRoute('GET', '/jobs/counts', (): JobCounts => ({
    offered: countJobs('offered'),
    active: countJobs('active'),
    onSite: countJobs('on_site'),
    submitted: countJobs('submitted'),
    open: countJobs('open'),
    needsAttention: countJobs('needs_attention'),
  }));
  addRoute('POST', '/jobs/{id}/seen', ({ params }) => updateJob(params.id, { seenAt: getNow() }));
  addRoute<ArrivalInput | undefined>('POST', '/jobs/{id}/accept', ({ params, body }) =>
    updateJob(params.id, { status: 'active', acceptedAt: getNow(), arrivalAt: getArrivalAt(body), allowedActions: [] }),
  );
  addRoute<ArrivalInput>('PUT', '/jobs/{id}/arrival', ({ params, body }) =>
    updateJob(params.id, { arrivalAt: getArrivalAt(body) }),
  );
  addRoute<DeclineInput>('POST', '/jobs/{id}/decline', ({ params, body }) =>
    updateJob(params.id, { status: 'declined', closedAt: getNow(), declineReason: body.reason, allowedActions: [] }),
  );
  addRoute<CancelInput | undefined>('POST', '/jobs/{id}/cancel', ({ params, body }) =>
    updateJob(params.id, {
      status: 'cancelled',
      closedAt: getNow(),
      cancelCause: 'admin',
      cancelReason: body?.reason ?? null,
      allowedActions: [],
    }),
  );
}
