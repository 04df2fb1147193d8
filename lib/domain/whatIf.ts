import type { Budget } from './budget';
import { currenciesOf, totalsIn, type CurrencyNet } from './totals';

/** Ids of the items that are switched off. A category is off when all of its items are. */
export type SwitchedOff = ReadonlySet<string>;

export function withoutItems(budget: Budget, off: SwitchedOff | null): Budget {
  if (!off?.size) return budget;
  return {
    ...budget,
    categories: budget.categories.map((category) => {
      const items = category.items.filter((item) => !off.has(item.id));
      return items.length === category.items.length ? category : { ...category, items };
    }),
  };
}

export function switchItems(off: SwitchedOff, ids: readonly string[], on: boolean): SwitchedOff {
  const next = new Set(off);
  for (const id of ids) {
    if (on) next.delete(id);
    else next.add(id);
  }
  return next;
}

/** How far each currency's yearly net has moved from the saved one. */
export function netDifferences(saved: Budget, tried: Budget): CurrencyNet[] {
  return currenciesOf(saved)
    .map((currency) => ({ currency, net: totalsIn(tried, currency).net - totalsIn(saved, currency).net }))
    .filter(({ net }) => net !== 0n);
}
