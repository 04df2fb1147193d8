import type { Budget } from '../budget';

/**
 * Replaces each id that is empty, repeated or in `taken`, and keeps the rest.
 * A budget in `replacing` keeps its id first, so an earlier namesake cannot claim it.
 */
export function withFreeIds(
  budgets: readonly Budget[],
  replacing: ReadonlySet<Budget>,
  taken: Iterable<string>,
  newId: () => string,
): Budget[] {
  const used = new Set(taken).add('');
  for (const budget of replacing) used.add(budget.id);
  const claim = <Row extends { id: string }>(row: Row): Row => {
    if (used.has(row.id)) return { ...row, id: newId() };
    used.add(row.id);
    return row;
  };
  return budgets.map((budget) => ({
    ...(replacing.has(budget) ? budget : claim(budget)),
    categories: budget.categories.map((category) => ({
      ...claim(category),
      items: category.items.map(claim),
    })),
  }));
}

/** For each budget of a file, whether it may replace a stored one: its id matches, and is the first to. */
export function replaceable(budgets: readonly Budget[], storedIds: Iterable<string>): boolean[] {
  const unclaimed = new Set(storedIds);
  return budgets.map((budget) => unclaimed.delete(budget.id));
}
