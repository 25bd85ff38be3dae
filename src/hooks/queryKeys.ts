import type { QueryKey } from '@tanstack/react-query';

import type { Topic } from '../types/api';

/** Every cache key. A key is also the prefix that invalidates the keys nested under it. */
export const queryKeys = {
  currentUser: ['currentUser'],
  jobs: {
    all: ['jobs'],
    lists: ['jobs', 'list'],
    list: (filters: object) => ['jobs', 'list', filters] as const,
    counts: ['jobs', 'counts'],
  },
  job: (jobId: string) => ['job', jobId] as const,
  visits: (jobId: string) => ['visits', jobId] as const,
  openVisit: ['openVisit'],
  attendance: {
    all: ['attendance'],
    month: (month: string, timeZone: string) => ['attendance', month, timeZone] as const,
  },
  updates: (jobId: string) => ['updates', jobId] as const,
  report: (jobId: string) => ['report', jobId] as const,
  materialSuggestions: ['materialSuggestions'],
  statement: (jobId: string) => ['statement', jobId] as const,
  statementDefaults: (jobId: string) => ['statement', jobId, 'defaults'] as const,
  buildings: {
    all: ['buildings'],
    lists: ['buildings', 'list'],
    list: (filters: object) => ['buildings', 'list', filters] as const,
    counts: ['buildings', 'counts'],
    detail: (buildingId: string) => ['buildings', 'detail', buildingId] as const,
    duvriVersions: (buildingId: string) => ['buildings', 'duvriVersions', buildingId] as const,
    duvriAcknowledgements: (buildingId: string) => ['buildings', 'duvriAcknowledgements', buildingId] as const,
  },
  suppliers: {
    all: ['suppliers'],
    lists: ['suppliers', 'list'],
    list: (filters: object) => ['suppliers', 'list', filters] as const,
    counts: ['suppliers', 'counts'],
    detail: (linkId: string) => ['suppliers', 'detail', linkId] as const,
    ranking: (filters: object) => ['suppliers', 'ranking', filters] as const,
  },
  administrators: ['administrators'],
  localFile: (fileKey: string | undefined) => ['localFile', fileKey] as const,
} as const;

/** Returns the keys that a live `change` event invalidates. Without a `jobId`, a job's topic covers every job. */
export function getTopicQueryKeys(topic: Topic, jobId?: string | null): QueryKey[] {
  function getJobKey(createKey: (jobId: string) => QueryKey): QueryKey {
    return jobId ? createKey(jobId) : createKey('').slice(0, 1);
  }

  switch (topic) {
    case 'jobs':
      return [queryKeys.jobs.all];
    case 'job':
      return [getJobKey(queryKeys.job)];
    case 'visits':
      return [getJobKey(queryKeys.visits), queryKeys.openVisit];
    case 'attendance':
      return [queryKeys.attendance.all];
    case 'updates':
      return [getJobKey(queryKeys.updates)];
    case 'report':
      return [getJobKey(queryKeys.report), queryKeys.materialSuggestions];
    case 'statement':
      return [getJobKey(queryKeys.statement)];
    case 'buildings':
      return [queryKeys.buildings.all];
    case 'suppliers':
      return [queryKeys.suppliers.all, queryKeys.administrators];
    default:
      // A newer server may send topics that this build does not know.
      return [];
  }
}
