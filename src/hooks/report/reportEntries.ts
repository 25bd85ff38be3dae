import { getSyncStates, isFailed, type SyncState } from '../../stores/queue/queueItems';
import type { LineValues, QueueItem } from '../../stores/queue/types';
import type { ReportLine, ReportTotals } from '../../types/api';
import { multiplyCents, sumValues } from '../../utils/money';

export interface Line extends LineValues {
  id: string;
  /** Null for labour. */
  totalCents: number | null;
}

/** A line as the supplier last wrote it. `sync` is null once the server has it. */
export interface ReportEntry extends Line {
  sync: SyncState | null;
}

/** Applies the line writes among `items` to `lines`. A deleted line stays until the server confirms it. */
function applyLineWrites(lines: ReportLine[], items: QueueItem[]): Line[] {
  const linesById = new Map<string, Line>(lines.map((line) => [line.id, line]));
  for (const item of items) {
    if ('line' in item) {
      const { quantity, unitPriceCents } = item.line;
      const totalCents = quantity === null || unitPriceCents === null ? null : multiplyCents(quantity, unitPriceCents);
      linesById.set(item.targetId, { ...item.line, id: item.targetId, totalCents });
    }
  }
  return [...linesById.values()];
}

/** Returns every line to show, including failed writes and pending deletions. */
export function buildReportEntries(lines: ReportLine[], items: QueueItem[]): ReportEntry[] {
  const syncStates = getSyncStates(items);
  return applyLineWrites(lines, items).map((line) => ({ ...line, sync: syncStates.get(line.id) ?? null }));
}

/** Returns the lines that the server will hold once the pending writes are sent. */
export function getEffectiveLines(lines: ReportLine[], items: QueueItem[]): Line[] {
  const pendingItems = items.filter((item) => !isFailed(item));
  const deletedIds = new Set(pendingItems.filter(({ type }) => type === 'deleteLine').map((item) => item.targetId));
  return applyLineWrites(lines, pendingItems).filter((line) => !deletedIds.has(line.id));
}

export function getReportTotals(lines: Pick<Line, 'hours' | 'totalCents'>[]): ReportTotals {
  return {
    lineCount: lines.length,
    labourHours: sumValues(lines.map((line) => line.hours ?? 0)),
    materialsCents: sumValues(lines.map((line) => line.totalCents ?? 0)),
  };
}
