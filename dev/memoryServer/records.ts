import type { AdministratorLink, Building, Job, SupplierLink, User } from '../../src/types/api';
import { buildAdmin } from './builders';

/** What the server holds for one user. Tests may read and modify it at any time. */
export interface MemoryRecords {
  token: string;
  user: User;
  buildings: Building[];
  suppliers: SupplierLink[];
  administrators: AdministratorLink[];
  jobs: Job[];
}

export function createRecords(overrides: Partial<MemoryRecords>): MemoryRecords {
  return {
    token: 'session-token',
    user: buildAdmin(),
    buildings: [],
    suppliers: [],
    administrators: [],
    jobs: [],
    ...overrides,
  };
}
