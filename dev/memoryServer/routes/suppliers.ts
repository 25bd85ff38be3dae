import type { SupplierCounts, SupplierLinkChanges, SupplierLinkInput } from '../../../src/types/api';
import { buildInvitedLink } from '../builders';
import { addItem, getById, getPage, matchesSearch, removeById } from '../collections';
import type { MemoryRecords } from '../records';
import type { Router } from '../router';

export function addSupplierRoutes({ addRoute }: Router, records: MemoryRecords): void {
  addRoute('GET', '/suppliers', ({ query }) =>
    getPage(
      records.suppliers
        .filter(({ status }) => !query.status || status === query.status)
        .filter((link) => matchesSearch(query.search, link.company, link.displayName, link.email, link.trade)),
      query,
    ),
  );
  addRoute<SupplierLinkInput>('POST', '/suppliers', ({ body }) => addItem(records.suppliers, buildInvitedLink(body)));
  addRoute('GET', '/suppliers/{id}', ({ params }) => getById(records.suppliers, params.id));
  addRoute<SupplierLinkChanges>('PUT', '/suppliers/{id}', ({ params, body }) =>
    Object.assign(getById(records.suppliers, params.id), body),
  );
  addRoute('DELETE', '/suppliers/{id}', ({ params }) => removeById(records.suppliers, params.id));
  addRoute('GET', '/suppliers/counts', (): SupplierCounts => ({
    active: records.suppliers.filter(({ status }) => status === 'active').length,
    invited: records.suppliers.filter(({ status }) => status === 'invited').length,
  }));

  addRoute('GET', '/administrators', ({ query }) => getPage(records.administrators, query));
  addRoute('DELETE', '/administrators/{id}', ({ params }) => removeById(records.administrators, params.id));
}
