import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getStatement, getStatementDefaults } from '../../services/api/generated';
import type { Statement, StatementDefaults } from '../../types/api';
import { queryKeys } from '../queryKeys';

/** Reads the job's latest submission. The server answers 404 before the first one, hence `enabled`. */
export function useStatement(jobId: string, enabled: boolean): UseQueryResult<Statement> {
  return useQuery({
    queryKey: queryKeys.statement(jobId),
    queryFn: async ({ signal }) => (await getStatement({ path: { jobId }, signal })).data,
    enabled,
  });
}

export function useStatementDefaults(jobId: string): UseQueryResult<StatementDefaults> {
  return useQuery({
    queryKey: queryKeys.statementDefaults(jobId),
    queryFn: async ({ signal }) => (await getStatementDefaults({ path: { jobId }, signal })).data,
    // A statement for another job changes the remembered rate, and no event for this job says so.
    staleTime: 0,
  });
}
