import type {
  AdministratorLink,
  Attendance,
  Building,
  DuvriAcknowledgement,
  DuvriVersion,
  Job,
  MaterialSuggestion,
  ReportLine,
  Statement,
  StatementDefaults,
  SupplierLink,
  Update,
  User,
  Visit,
} from '../../src/types/api';
import { buildAdmin } from './builders';

/** What the server holds for one user. Tests may read and modify it at any time. */
export interface MemoryRecords {
  token: string;
  user: User;
  buildings: Building[];
  suppliers: SupplierLink[];
  administrators: AdministratorLink[];
  jobs: Job[];
  updates: Update[];
  reportLines: ReportLine[];
  reportRevision: number;
  materialSuggestions: MaterialSuggestion[];
  statements: Statement[];
  statementDefaults: StatementDefaults;
  visits: Visit[];
  attendance: Attendance[];
  duvriVersions: DuvriVersion[];
  duvriAcknowledgements: DuvriAcknowledgement[];
}

export function createRecords(overrides: Partial<MemoryRecords>): MemoryRecords {
  return {
    token: 'session-token',
    user: buildAdmin(),
    buildings: [],
    suppliers: [],
    administrators: [],
    jobs: [],
    updates: [],
    reportLines: [],
    reportRevision: 0,
    materialSuggestions: [],
    statements: [],
    statementDefaults: { labourRateCents: null, extraLines: [], notes: null },
    visits: [],
    attendance: [],
    duvriVersions: [],
    duvriAcknowledgements: [],
    ...overrides,
  };
}
