import { randomUUID } from 'expo-crypto';

import type { Job, JobInput, RankedSupplier, ReassignInput, SupplierLink } from '../../../src/types/api';
import { buildJob } from '../builders';
import { addItem, getById, getPage, matchesSearch } from '../collections';
import type { MemoryRecords } from '../records';
import type { Router } from '../router';

export function addDispatchRoutes({ addRoute }: Router, records: MemoryRecords): void {
  function getSupplierFields(supplierId: string): Pick<Job, 'supplierId' | 'supplier'> {
    const link = records.suppliers.find((candidate) => candidate.supplierId === supplierId);
    return {
      supplierId,
      supplier: { displayName: link?.displayName ?? '', company: link?.company ?? null, phone: null },
    };
  }

  // The order of `records.suppliers` is the ranking, and a record may carry its own `reasons`.
  addRoute('GET', '/suppliers/ranking', ({ query }) =>
    getPage(
      records.suppliers
        .filter((link) => link.status === 'active' && matchesSearch(query.search, link.company, link.displayName))
        .map((link): SupplierLink & Partial<Pick<RankedSupplier, 'matchesTrade' | 'reasons'>> => ({
          reasons: [],
          matchesTrade: link.trade === query.workType,
          ...link,
        })),
      query,
    ),
  );
  addRoute<JobInput>('POST', '/jobs', ({ body }) =>
    addItem(records.jobs, buildJob({ ...body, ...getSupplierFields(body.supplierId) })),
  );
  addRoute<ReassignInput>('POST', '/jobs/{id}/reassign', ({ params, body }) =>
    addItem(records.jobs, {
      ...getById(records.jobs, params.id),
      ...getSupplierFields(body.supplierId),
      id: body.id ?? randomUUID(),
      status: 'offered',
      attempts: [],
    }),
  );
}
