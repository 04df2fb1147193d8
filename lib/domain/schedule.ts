import type { Item, Period } from './budget';
import { divideHalfUp } from './money/arithmetic';

// Outside storage and files, a schedule is just its number of payments in a year.

export const PERIODS: readonly Period[] = ['weekly', 'biweekly', 'monthly', 'yearly'];
export const TIMES_A_YEAR: Record<Period, number> = { weekly: 52, biweekly: 26, monthly: 12, yearly: 1 };
export const MONTHLY = TIMES_A_YEAR.monthly;
export const MAX_TIMES_A_YEAR = 365;

export const PERIOD_TITLES: Record<Period, string> = {
  weekly: 'Weekly',
  biweekly: 'Bi-weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

export const PER_PERIOD: Record<Period, string> = {
  weekly: 'a week',
  biweekly: 'every 2 weeks',
  monthly: 'a month',
  yearly: 'a year',
};

export const NAMED_SCHEDULES: readonly { times: number; title: string; phrase?: string }[] = [
  { times: 52, title: 'Weekly' },
  { times: 26, title: 'Bi-weekly (every 2 weeks)', phrase: 'every 2 weeks' },
  { times: 12, title: 'Monthly' },
  { times: 1, title: 'Yearly' },
  { times: 24, title: 'Twice a month' },
  { times: 13, title: 'Every 4 weeks' },
  { times: 6, title: 'Every 2 months' },
  { times: 4, title: 'Quarterly' },
  { times: 2, title: 'Every 6 months' },
];

/** "quarterly", "10 times a year" */
export function schedulePhrase(times: number): string {
  const named = NAMED_SCHEDULES.find((schedule) => schedule.times === times);
  return named ? (named.phrase ?? named.title.toLowerCase()) : `${times} times a year`;
}

export function timesProblem(typed: string): string | undefined {
  const valid = /^\d{1,3}$/.test(typed.trim()) && Number(typed) >= 1 && Number(typed) <= MAX_TIMES_A_YEAR;
  return valid ? undefined : `Type a whole number from 1 to ${MAX_TIMES_A_YEAR}.`;
}

export type Scheduled = Pick<Item, 'amountMinor' | 'frequency' | 'paymentsPerYear'>;

export function timesAYear(item: Omit<Scheduled, 'amountMinor'>): number {
  return item.paymentsPerYear ?? TIMES_A_YEAR[item.frequency];
}

export function onePayment(item: Scheduled): number {
  return item.amountMinor / (item.paymentsPerYear ?? 1);
}

/** A schedule beyond the four frequencies is kept as a yearly item that holds the whole year's amount. */
export function scheduled(payment: number, times: number): Scheduled {
  const frequency = PERIODS.find((period) => TIMES_A_YEAR[period] === times);
  return frequency
    ? { amountMinor: payment, frequency, paymentsPerYear: null }
    : { amountMinor: payment * times, frequency: 'yearly', paymentsPerYear: times };
}

export function yearlyAmount(item: { amountMinor: number | bigint; frequency: Period }): bigint {
  return BigInt(item.amountMinor) * BigInt(TIMES_A_YEAR[item.frequency]);
}

/** The one place where a figure is rounded: from an exact year to the period shown. */
export function inPeriod(yearly: bigint, period: Period): bigint {
  return divideHalfUp(yearly, BigInt(TIMES_A_YEAR[period]));
}
