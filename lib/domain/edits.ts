import {
  categoriesOfKind,
  findCategory,
  findItem,
  Refusal,
  type Budget,
  type Category,
  type Item,
  type PlacedItem,
  type Stamp,
} from './budget';
import { copyName, LIMITS } from './text';

// Each edit returns a new budget that shares every category and item that it did not touch.

export type CategoryFields = Pick<Category, 'name' | 'kind' | 'color' | 'preset'>;
export type ItemFields = Omit<Item, 'id' | 'sortOrder' | 'updatedAt'>;
export type Move = 'up' | 'down' | 'top';

type Sorted = Readonly<{ id: string; sortOrder: number }>;

const orderAfter = (rows: readonly Sorted[]): number => (rows[rows.length - 1]?.sortOrder ?? -1) + 1;

function categoryIn(budget: Budget, id: string): Category {
  const category = findCategory(budget, id);
  if (!category) throw new Refusal('That category is no longer in this budget.');
  return category;
}

function itemIn(budget: Budget, id: string): PlacedItem {
  const placed = findItem(budget, id);
  if (!placed) throw new Refusal('That item is no longer in this budget.');
  return placed;
}

export function updateCategory(budget: Budget, id: string, changes: Partial<Omit<Category, 'id'>>): Budget {
  const old = categoryIn(budget, id);
  return {
    ...budget,
    categories: budget.categories.map((each) => (each === old ? { ...old, ...changes } : each)),
  };
}

export function createBudget(
  fields: Pick<Budget, 'name' | 'primaryCurrency'>,
  categories: readonly CategoryFields[],
  stamp: Stamp,
): Budget {
  return {
    ...fields,
    id: stamp.newId(),
    showWeekly: false,
    showBiweekly: false,
    showYearly: false,
    isSample: false,
    createdAt: stamp.now,
    updatedAt: stamp.now,
    categories: categories.map((category, sortOrder) => ({
      ...category,
      id: stamp.newId(),
      sortOrder,
      items: [],
    })),
  };
}

export function duplicateBudget(budget: Budget, stamp: Stamp): Budget {
  return {
    ...budget,
    id: stamp.newId(),
    name: copyName(budget.name, LIMITS.budgetName),
    isSample: false,
    createdAt: stamp.now,
    updatedAt: stamp.now,
    categories: budget.categories.map((category) => ({
      ...category,
      id: stamp.newId(),
      items: category.items.map((item) => ({ ...item, id: stamp.newId() })),
    })),
  };
}

export function addCategory(budget: Budget, id: string, fields: CategoryFields): Budget {
  const category = { ...fields, id, sortOrder: orderAfter(budget.categories), items: [] };
  return { ...budget, categories: [...budget.categories, category] };
}

function append(budget: Budget, categoryId: string, added: readonly Omit<Item, 'sortOrder'>[]): Budget {
  const { items } = categoryIn(budget, categoryId);
  const first = orderAfter(items);
  const placed = added.map((item, index) => ({ ...item, sortOrder: first + index }));
  return updateCategory(budget, categoryId, { items: [...items, ...placed] });
}

/** Deletes a category. Its items go with it, or to `heirId`. */
export function removeCategory(budget: Budget, id: string, heirId?: string): Budget {
  const { items } = categoryIn(budget, id);
  const rest = { ...budget, categories: budget.categories.filter((category) => category.id !== id) };
  return heirId === undefined ? rest : append(rest, heirId, items);
}

export function addItem(budget: Budget, categoryId: string, fields: ItemFields, stamp: Stamp): Budget {
  return append(budget, categoryId, [{ ...fields, id: stamp.newId(), updatedAt: stamp.now }]);
}

export function updateItem(budget: Budget, id: string, changes: Partial<ItemFields>, stamp: Stamp): Budget {
  const { item, category } = itemIn(budget, id);
  const keys = Object.keys(changes) as (keyof ItemFields)[];
  if (keys.every((key) => changes[key] === item[key])) return budget;
  const updated = { ...item, ...changes, updatedAt: stamp.now };
  return updateCategory(budget, category.id, {
    items: category.items.map((each) => (each === item ? updated : each)),
  });
}

export function removeItem(budget: Budget, id: string): Budget {
  const { item, category } = itemIn(budget, id);
  return updateCategory(budget, category.id, { items: category.items.filter((each) => each !== item) });
}

export function moveItemTo(budget: Budget, id: string, categoryId: string): Budget {
  const { item, category } = itemIn(budget, id);
  return category.id === categoryId ? budget : append(removeItem(budget, id), categoryId, [item]);
}

/** The copy goes right below the original. */
export function duplicateItem(budget: Budget, id: string, stamp: Stamp): Budget {
  const { item, category } = itemIn(budget, id);
  const copy = {
    ...item,
    id: stamp.newId(),
    name: copyName(item.name, LIMITS.itemName),
    updatedAt: stamp.now,
  };
  const next = category.items.indexOf(item) + 1;
  const below = [copy, ...category.items.slice(next)].map((each) => ({
    ...each,
    sortOrder: each.sortOrder + 1,
  }));
  return updateCategory(budget, category.id, { items: [...category.items.slice(0, next), ...below] });
}

/** Moves a row among its peers, giving a new order to two rows at most. Undefined if it cannot move. */
function reordered<Row extends Sorted>(
  all: readonly Row[],
  peers: readonly Row[],
  row: Row,
  move: Move,
): Row[] | undefined {
  const neighbour = peers[peers.indexOf(row) + (move === 'down' ? 1 : -1)];
  if (!neighbour) return undefined;
  const orders = new Map([[row, move === 'top' ? (all[0]?.sortOrder ?? 0) - 1 : neighbour.sortOrder]]);
  if (move !== 'top') orders.set(neighbour, row.sortOrder);
  return all
    .map((each) => (orders.has(each) ? { ...each, sortOrder: orders.get(each) } : each))
    .sort((a, b) => a.sortOrder - b.sortOrder);
}

export function reorderItem(budget: Budget, id: string, move: Move): Budget {
  const { item, category } = itemIn(budget, id);
  const items = reordered(category.items, category.items, item, move);
  return items ? updateCategory(budget, category.id, { items }) : budget;
}

export function reorderCategory(budget: Budget, id: string, move: Move): Budget {
  const category = categoryIn(budget, id);
  const categories = reordered(budget.categories, categoriesOfKind(budget, category.kind), category, move);
  return categories ? { ...budget, categories } : budget;
}
