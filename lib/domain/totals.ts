import {
  categoriesOfKind,
  type Budget,
  type BudgetHead,
  type Category,
  type Kind,
  type PlacedItem,
} from './budget';
import { perObject } from './memo';
import { divideHalfUp, percentLabel, wholePercentages } from './money/arithmetic';
import { inDisplayOrder } from './money/currencies';
import type { Payment } from './payment';
import { inPeriod, MONTHLY, timesAYear, yearlyAmount } from './schedule';

// Every sum here is an exact year of minor units in one currency. Only `inPeriod` rounds.

export type YearlyByCurrency = ReadonlyMap<string, bigint>;

export type Measure = 'income' | 'expenses' | 'net';
export const MEASURES: readonly Measure[] = ['income', 'expenses', 'net'];
export const MEASURE_TITLES: Record<Measure, string> = { income: 'Income', expenses: 'Expenses', net: 'Net' };
export const MEASURE_OF_KIND: Record<Kind, Measure> = { income: 'income', expense: 'expenses' };

export type CurrencyTotals = Readonly<Record<Measure | 'setAside', bigint> & { currency: string }>;

export type CurrencyNet = Readonly<{ currency: string; net: bigint }>;

/** What the budget list shows. */
export type BudgetSummary = Pick<BudgetHead, 'id' | 'name' | 'primaryCurrency' | 'isSample' | 'updatedAt'> &
  Readonly<{ nets: readonly CurrencyNet[] }>;

export function addTo(sums: Map<string, bigint>, currency: string, amount: bigint): void {
  sums.set(currency, (sums.get(currency) ?? 0n) + amount);
}

export function effectOnNet(kind: Kind, yearly: bigint): bigint {
  return kind === 'income' ? yearly : -yearly;
}

// Remembered per category, so an edit sums only the category that it touched.
const categorySums = perObject((category: Category) => {
  const all = new Map<string, bigint>();
  const infrequent = new Map<string, bigint>();
  for (const item of category.items) {
    const yearly = yearlyAmount(item);
    addTo(all, item.currency, yearly);
    if (timesAYear(item) < MONTHLY) addTo(infrequent, item.currency, yearly);
  }
  return { all, infrequent };
});

export function subtotalsOf(category: Category): YearlyByCurrency {
  return categorySums(category).all;
}

let lastCurrencies: readonly string[] = [];

// Most edits leave the currencies as they were, and an identical list spares redrawing what shows it.
const sameAsLast = (codes: readonly string[]): readonly string[] =>
  codes.join() === lastCurrencies.join() ? lastCurrencies : (lastCurrencies = codes);

/** The primary currency, used or not, then the items' other currencies by code. */
export const currenciesOf: (budget: Budget) => readonly string[] = perObject((budget: Budget) =>
  sameAsLast(
    inDisplayOrder(
      budget.primaryCurrency,
      budget.categories.flatMap((category) => [...subtotalsOf(category).keys()]),
    ),
  ),
);

export function totalsIn(budget: Budget, currency: string): CurrencyTotals {
  const totals = { income: 0n, expense: 0n, setAside: 0n };
  for (const category of budget.categories) {
    const { all, infrequent } = categorySums(category);
    totals[category.kind] += all.get(currency) ?? 0n;
    if (category.kind === 'expense') totals.setAside += infrequent.get(currency) ?? 0n;
  }
  const { income, expense, setAside } = totals;
  return { currency, income, expenses: expense, net: income - expense, setAside };
}

/** The yearly net in the payment's currency once it is saved, in place of `replaced` if given. */
export function netAfter(budget: Budget, kind: Kind, payment: Payment, replaced?: PlacedItem): bigint {
  const removed =
    replaced?.item.currency === payment.currency
      ? effectOnNet(replaced.category.kind, yearlyAmount(replaced.item))
      : 0n;
  return totalsIn(budget, payment.currency).net - removed + effectOnNet(kind, yearlyAmount(payment));
}

export function netsInDisplayOrder(primary: string, nets: YearlyByCurrency): CurrencyNet[] {
  return inDisplayOrder(primary, nets.keys()).map((currency) => ({
    currency,
    net: nets.get(currency) ?? 0n,
  }));
}

export function summaryOf(budget: Budget): BudgetSummary {
  const { id, name, primaryCurrency, isSample, updatedAt } = budget;
  const nets = currenciesOf(budget).map((currency) => ({ currency, net: totalsIn(budget, currency).net }));
  return { id, name, primaryCurrency, isSample, updatedAt, nets };
}

/** "11% of income is left". There is nothing to say without income. */
export function describeShareLeft({ income, net }: CurrencyTotals): string | undefined {
  if (income === 0n) return undefined;
  const overspent = inPeriod(net, 'monthly') < 0n;
  const gap = overspent ? -net : net > 0n ? net : 0n;
  const percent = divideHalfUp(gap * 100n, income);
  if (overspent) return `Spending is ${percentLabel(percent, gap)} over income`;
  return `${percent === 100n && net < income ? '>99%' : percentLabel(percent, gap)} of income is left`;
}

export type Share = Readonly<{ category: Category; yearly: bigint; percent: number; label: string }>;

/** Each category's share of its kind's total in one currency. */
export function sharesOf(budget: Budget, kind: Kind, currency: string): Share[] {
  const parts = categoriesOfKind(budget, kind).flatMap((category) => {
    const yearly = subtotalsOf(category).get(currency);
    return yearly === undefined ? [] : [{ category, yearly }];
  });
  const percents = wholePercentages(parts.map((part) => part.yearly));
  return parts.map((part, index) => {
    const percent = percents[index] ?? 0;
    return { ...part, percent, label: percentLabel(percent, part.yearly) };
  });
}
