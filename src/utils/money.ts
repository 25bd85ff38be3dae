/** The limit of any line or total: €1,000,000,000. */
export const MAX_AMOUNT_CENTS = 1_000_000_000_00;

/**
 * Returns `factor` × `cents`, rounded half up to a whole cent. Both are non-negative, and `factor` (a quantity or hours)
 * has at most three decimals. The product is computed on integers, so it equals the server's.
 */
export function multiplyCents(factor: number, cents: number): number {
  const thousandths = BigInt(Math.round(factor * 1000));
  return Number((thousandths * BigInt(cents) + 500n) / 1000n);
}

/** Exact for whole cents and for quarter hours. */
export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
