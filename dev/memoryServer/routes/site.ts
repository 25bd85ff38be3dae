import { randomUUID } from 'expo-crypto';

import type { Attendance, DuvriAcknowledgementInput, DuvriVersionInput, OpenVisit } from '../../../src/types/api';
import { buildDuvriVersion } from '../builders';
import { addItem, getById, getPage } from '../collections';
import type { MemoryRecords } from '../records';
import type { Router } from '../router';
import { buildAttendance, buildDuvriAcknowledgement } from '../siteBuilders';

/** A scan has no route here: its outcome is a rule, so each test adds the response that it needs. */
export function addSiteRoutes({ addRoute }: Router, records: MemoryRecords): void {
  addRoute('GET', '/jobs/{id}/visits', ({ params, query }) =>
    getPage(
      records.visits.filter(({ jobId }) => jobId === params.id),
      query,
    ),
  );
  addRoute('GET', '/visits/open', (): OpenVisit => ({
    visit: records.visits.find(({ checkOutAt }) => checkOutAt === null) ?? null,
  }));
  addRoute(
    'GET',
    '/attendance',
    ({ query }): Attendance =>
      records.attendance.find(({ month }) => month === query.month) ?? buildAttendance({ month: query.month }),
  );

  addRoute('POST', '/buildings/{id}/qr-token', ({ params }) =>
    Object.assign(getById(records.buildings, params.id), { qrToken: randomUUID().slice(0, 22) }),
  );
  addRoute('GET', '/buildings/{id}/duvri-versions', ({ query }) => getPage(records.duvriVersions, query));
  addRoute<DuvriVersionInput>('POST', '/buildings/{id}/duvri-versions', ({ params, body }) =>
    addItem(records.duvriVersions, buildDuvriVersion({ ...body, buildingId: params.id })),
  );
  addRoute('GET', '/buildings/{id}/duvri-acknowledgements', ({ query }) =>
    getPage(records.duvriAcknowledgements, query),
  );
  addRoute<DuvriAcknowledgementInput>('POST', '/jobs/{id}/duvri-acknowledgements', ({ params, body }) =>
    addItem(records.duvriAcknowledgements, buildDuvriAcknowledgement({ ...body, jobId: params.id })),
  );
}
