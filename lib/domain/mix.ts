import { type Budget } from './budget';
import { sum } from './money/arithmetic';
import { currenciesOf, sharesOf, type Share } from './totals';

/** `start` and `size` are fractions of the ring. */
export type Slice = Share & Readonly<{ start: number; size: number }>;

export type Mix = Readonly<{ slices: readonly Slice[]; yearly: bigint; leftOut: readonly string[] }>;

const PRECISION = 1_000_000n;

/** Expenses in the primary currency by category, largest first. */
export function expenseMix(budget: Budget): Mix {
  const shares = sharesOf(budget, 'expense', budget.primaryCurrency)
    .filter((share) => share.yearly > 0n)
    .sort((a, b) => Number(b.yearly - a.yearly));
  const yearly = sum(shares.map((share) => share.yearly));
  const fraction = (part: bigint): number => Number((part * PRECISION) / yearly) / Number(PRECISION);

  let before = 0n;
  const slices = shares.map((share) => {
    const start = fraction(before);
    before += share.yearly;
    return { ...share, start, size: fraction(share.yearly) };
  });
  return { slices, yearly, leftOut: currenciesOf(budget).slice(1) };
}
