import type { JobAttempt, RankedSupplier } from '../types/api';
import { joinParts } from './text';

const SHORTLIST_LENGTH = 2;

/** Returns "Replies in 3 min · knows this building". The trade leads unless it matches and there is history. */
export function formatRankingReasons({ matchesTrade, trade, reasons }: RankedSupplier): string {
  const text = joinParts((!matchesTrade || reasons.length === 0) && trade, ...reasons);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the best of `ranking`, plus `selected` and the best of the matching trade, who may be unavailable. */
export function getShortlist(ranking: RankedSupplier[], selected: RankedSupplier | undefined): RankedSupplier[] {
  const bestOfTrade = ranking.find((supplier) => supplier.matchesTrade);
  const candidates = [...ranking.slice(0, SHORTLIST_LENGTH), bestOfTrade, selected].filter(
    (supplier) => supplier !== undefined,
  );
  return candidates.filter((supplier, index) => candidates.findIndex(({ id }) => id === supplier.id) === index);
}

export function findLastAttempt(attempts: JobAttempt[], supplierId: string): JobAttempt | undefined {
  return attempts.filter((attempt) => attempt.supplierId === supplierId).at(-1);
}

/** Moves the suppliers of `attempts` to the end of `ranking`, and otherwise keeps its order. */
export function sortUntriedFirst(ranking: RankedSupplier[], attempts: JobAttempt[]): RankedSupplier[] {
  const wasTried = ({ supplierId }: RankedSupplier): boolean => findLastAttempt(attempts, supplierId) !== undefined;
  return [...ranking.filter((supplier) => !wasTried(supplier)), ...ranking.filter(wasTried)];
}
