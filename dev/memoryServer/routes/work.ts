import { getReportTotals } from '../../../src/hooks/report/reportEntries';
import type { Report, ReportLineInput, UpdateInput } from '../../../src/types/api';
import { multiplyCents } from '../../../src/utils/money';
import { addItem, getById, getPage, removeById } from '../collections';
import type { MemoryRecords } from '../records';
import type { Router } from '../router';
import { buildAttachment, buildMaterialLine, buildUpdate } from '../workBuilders';

export function addWorkRoutes({ addRoute }: Router, records: MemoryRecords): void {
  addRoute('GET', '/jobs/{jobId}/updates', ({ params, query }) =>
    getPage(
      records.updates.filter(({ jobId }) => jobId === params.jobId),
      query,
    ),
  );
  addRoute<UpdateInput>('POST', '/jobs/{jobId}/updates', ({ params, body: { fileKeys = [], ...fields } }) => {
    const attachments = fileKeys.map((fileKey) => buildAttachment({ fileKey }));
    return addItem(records.updates, buildUpdate(getById(records.jobs, params.jobId), { ...fields, attachments }));
  });
  addRoute('DELETE', '/jobs/{jobId}/updates/{id}', ({ params }) => removeById(records.updates, params.id));

  addRoute('GET', '/jobs/{jobId}/report', ({ params }): Report => {
    const lines = records.reportLines.filter(({ jobId }) => jobId === params.jobId);
    const { labourHours, materialsCents } = getReportTotals(lines);
    return { revision: records.reportRevision, lines, labourHours, materialsCents };
  });
  addRoute<ReportLineInput>('PUT', '/jobs/{jobId}/report-lines/{id}', ({ params, body: { writeId, ...fields } }) => {
    const totalCents = fields.quantity ? multiplyCents(fields.quantity, fields.unitPriceCents ?? 0) : null;
    const line = buildMaterialLine(getById(records.jobs, params.jobId), { ...fields, id: params.id, totalCents });
    const index = records.reportLines.findIndex(({ id }) => id === line.id);
    records.reportLines[index === -1 ? records.reportLines.length : index] = line;
    records.reportRevision += 1;
    return line;
  });
  addRoute('DELETE', '/jobs/{jobId}/report-lines/{id}', ({ params }) => {
    removeById(records.reportLines, params.id);
    records.reportRevision += 1;
  });
  addRoute('GET', '/material-suggestions', ({ query }) => getPage(records.materialSuggestions, query));
}
