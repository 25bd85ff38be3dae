import type { Job, ReturnInput, Statement, StatementInput } from '../../../src/types/api';
import { addItem, getById } from '../collections';
import type { MemoryRecords } from '../records';
import { HttpError, type Router } from '../router';
import { buildStatement } from '../statementBuilders';

export function addStatementRoutes({ addRoute }: Router, records: MemoryRecords): void {
  function getStatement(jobId: string | undefined): Statement {
    const statement = records.statements.find((candidate) => candidate.jobId === jobId);
    if (!statement) {
      throw new HttpError(404, { code: 'not_found', message: 'This statement is not available.' });
    }
    return statement;
  }

  function attachToJob(statement: Statement, jobChanges: Partial<Job>): Statement {
    Object.assign(getById(records.jobs, statement.jobId), { statement, allowedActions: [], ...jobChanges });
    return statement;
  }

  function storeDecision(jobId: string | undefined, changes: Partial<Statement>): Statement {
    return Object.assign(getStatement(jobId), { decidedAt: new Date().toISOString(), ...changes });
  }

  addRoute('GET', '/jobs/{jobId}/statement', ({ params }) => getStatement(params.jobId));
  addRoute('GET', '/jobs/{jobId}/statement/defaults', () => records.statementDefaults);
  addRoute<StatementInput>('POST', '/jobs/{jobId}/statement', ({ params, body }) => {
    const statement = addItem(records.statements, buildStatement(getById(records.jobs, params.jobId), body));
    return attachToJob(statement, { status: 'submitted', returnComment: null });
  });
  addRoute('POST', '/jobs/{jobId}/statement/approve', ({ params }) => {
    const statement = storeDecision(params.jobId, { state: 'approved' });
    return attachToJob(statement, { status: 'closed', closedAt: statement.decidedAt });
  });
  addRoute<ReturnInput>('POST', '/jobs/{jobId}/statement/return', ({ params, body }) => {
    const statement = storeDecision(params.jobId, { state: 'returned', returnComment: body.comment });
    return attachToJob(statement, { status: 'active', returnComment: body.comment });
  });
}
