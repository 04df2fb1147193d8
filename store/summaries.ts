import { Refusal, type Budget } from '@/lib/domain/budget';
import { summaryOf, type BudgetSummary } from '@/lib/domain/totals';
import { newestFirst } from '@/lib/storage/repository';
import type { Context } from './state';

export function summariesWith({ get }: Context, budgets: readonly Budget[]): BudgetSummary[] {
  const ids = new Set(budgets.map((budget) => budget.id));
  return newestFirst([...get().summaries.filter(({ id }) => !ids.has(id)), ...budgets.map(summaryOf)]);
}

export async function storedBudget({ get, repository }: Context, id: string): Promise<Budget> {
  const open = get().open?.budget;
  const budget = open?.id === id ? open : await repository.get(id);
  if (!budget) throw new Refusal('This budget no longer exists.');
  return budget;
}
