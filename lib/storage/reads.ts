import type { Budget, BudgetHead, Category, Item, Kind, Period } from '@/lib/domain/budget';
import type { PastItem } from '@/lib/domain/presets/suggestions';
import { yearlyAmount } from '@/lib/domain/schedule';
import { addTo, effectOnNet, netsInDisplayOrder, type BudgetSummary } from '@/lib/domain/totals';
import { runJson, type SqlDatabase } from './connection';
import { MAX_PAST_ITEMS, newestFirst } from './repository';
import { BUDGET_COLUMNS, CATEGORY_COLUMNS, ITEM_COLUMNS, rowOf } from './tables';

type Values = unknown[];

const HEAD = `json_array(${BUDGET_COLUMNS.join()})`;
const ITEMS_WITH_CATEGORIES = 'categories c JOIN items i ON i.categoryId = c.id';

function headOf(values: Values): BudgetHead {
  const head = rowOf<BudgetHead>(values, BUDGET_COLUMNS);
  return {
    ...head,
    showWeekly: Boolean(head.showWeekly),
    showBiweekly: Boolean(head.showBiweekly),
    showYearly: Boolean(head.showYearly),
    isSample: Boolean(head.isSample),
  };
}

const bySortOrder = (a: { sortOrder: number }, b: { sortOrder: number }): number => a.sortOrder - b.sortOrder;

export async function readBudget(db: SqlDatabase, id: string): Promise<Budget | undefined> {
  const found = await runJson<[Values, [Values, Values[]][]]>(
    db,
    `SELECT json_array(${HEAD}, json((
       SELECT json_group_array(json_array(json_array(${CATEGORY_COLUMNS.join()}), json((
         SELECT json_group_array(json_array(${ITEM_COLUMNS.join()})) FROM items WHERE categoryId = categories.id
       )))) FROM categories WHERE budgetId = budgets.id
     ))) AS json FROM budgets WHERE id = ?`,
    id,
  );
  if (!found) return undefined;
  const categories = found[1].map(([category, items]) => ({
    ...rowOf<Category>(category, CATEGORY_COLUMNS),
    items: items.map((item) => rowOf<Item>(item, ITEM_COLUMNS)).sort(bySortOrder),
  }));
  return { ...headOf(found[0]), categories: categories.sort(bySortOrder) };
}

/** SQLite only adds like to like; the sums come as text because they can pass 2^53. */
export async function readSummaries(db: SqlDatabase): Promise<BudgetSummary[]> {
  const rows = await runJson<[Values, [Kind, string, Period, string][]][]>(
    db,
    `SELECT json_group_array(json_array(${HEAD}, json((
       SELECT json_group_array(json_array(kind, currency, frequency, CAST(total AS TEXT))) FROM (
         SELECT kind, currency, frequency, sum(amountMinor) AS total FROM ${ITEMS_WITH_CATEGORIES}
         WHERE budgetId = budgets.id GROUP BY kind, currency, frequency
       )
     )))) AS json FROM budgets`,
  );
  const summaries = (rows ?? []).map(([head, sums]) => {
    const { id, name, primaryCurrency, isSample, updatedAt } = headOf(head);
    const byCurrency = new Map<string, bigint>();
    for (const [kind, currency, frequency, total] of sums) {
      addTo(byCurrency, currency, effectOnNet(kind, yearlyAmount({ amountMinor: BigInt(total), frequency })));
    }
    return {
      id,
      name,
      primaryCurrency,
      isSample,
      updatedAt,
      nets: netsInDisplayOrder(primaryCurrency, byCurrency),
    };
  });
  return newestFirst(summaries);
}

export async function readIdsOutside(db: SqlDatabase, budgetIds: readonly string[]): Promise<string[]> {
  const ids = await runJson<string[]>(
    db,
    `SELECT json_group_array(id) AS json FROM (
       WITH kept AS (SELECT id FROM budgets WHERE id NOT IN (SELECT value FROM json_each(?)))
       SELECT id FROM kept
       UNION ALL SELECT id FROM categories WHERE budgetId IN kept
       UNION ALL SELECT i.id FROM ${ITEMS_WITH_CATEGORIES} WHERE budgetId IN kept
     )`,
    JSON.stringify(budgetIds),
  );
  return ids ?? [];
}

export async function readPastItems(db: SqlDatabase): Promise<PastItem[]> {
  const rows = await runJson<[string, Period, number | null, string, Kind, string, string | null][]>(
    db,
    `SELECT json_group_array(json(entry)) AS json FROM (
       SELECT json_array(i.name, frequency, paymentsPerYear, c.name, kind, color, preset) AS entry
       FROM ${ITEMS_WITH_CATEGORIES} ORDER BY i.updatedAt DESC LIMIT ${MAX_PAST_ITEMS}
     )`,
  );
  return (rows ?? []).map(([name, frequency, paymentsPerYear, categoryName, kind, color, preset]) => ({
    name,
    frequency,
    paymentsPerYear,
    category: { name: categoryName, kind, color, preset },
  }));
}
