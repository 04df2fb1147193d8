import type { Category, Item } from './budget';
import { perObject } from './memo';
import { fold } from './text';

export type Filter = Readonly<{ query: string; currency: string | null }>;

const wordsOf = perObject((item: Item) => fold(`${item.name}\n${item.note ?? ''}`));

/** The category's items that pass the filter, or undefined when the category itself should be hidden. */
export function filterItems(category: Category, { query, currency }: Filter): readonly Item[] | undefined {
  const wanted = fold(query);
  if (!wanted && !currency) return category.items;
  const wholeCategory = fold(category.name).includes(wanted);
  const items = category.items.filter(
    (item) => (!currency || item.currency === currency) && (wholeCategory || wordsOf(item).includes(wanted)),
  );
  return items.length || (wholeCategory && !currency) ? items : undefined;
}
