import {
  categoriesOfKind,
  KINDS,
  type Budget,
  type Category,
  type Item,
  type Kind,
} from '@/lib/domain/budget';
import { filterItems, type Filter } from '@/lib/domain/filter';
import { perObject } from '@/lib/domain/memo';
import { inDisplayOrder } from '@/lib/domain/money/currencies';
import { currenciesOf, sharesOf, subtotalsOf, type Share } from '@/lib/domain/totals';

/** A category's yearly subtotal in one currency, and its share of its kind's total there. */
export type Subtotal = Pick<Share, 'yearly' | 'percent' | 'label'> & { currency: string };

export type Row = Readonly<
  { key: string } & (
    | { type: 'heading'; kind: Kind; first: boolean }
    | { type: 'category'; category: Category; subtotals: readonly Subtotal[]; expanded: boolean }
    | { type: 'item'; item: Item }
    | { type: 'footer'; category: Category; subtotals: readonly Subtotal[] }
  )
>;

const NO_SHARE = { yearly: 0n, percent: 0, label: '' };

const itemRow = perObject((item: Item): Row => ({ key: `item:${item.id}`, type: 'item', item }));

function isSame(a: unknown, b: unknown, depth: number): boolean {
  if (a === b) return true;
  if (!depth || !a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  const entries = Object.entries(a);
  return (
    entries.length === Object.keys(b).length &&
    entries.every(([key, value]) => isSame(value, (b as Record<string, unknown>)[key], depth - 1))
  );
}

/** For memoised rows. Their lists of subtotals and periods are rebuilt on every change, and mostly come out equal. */
export function sameRowProps<Props extends object>(a: Props, b: Props): boolean {
  return (Object.keys(a) as (keyof Props)[]).every((key) =>
    isSame(a[key], b[key], Array.isArray(a[key]) ? 2 : 0),
  );
}

function subtotalFinder(
  saved: Budget,
  shown: Budget,
  kind: Kind,
  only: string | null,
): (category: Category) => Subtotal[] {
  const shares = new Map(
    currenciesOf(saved).map((currency) => [
      currency,
      new Map(sharesOf(shown, kind, currency).map((share) => [share.category.id, share])),
    ]),
  );
  return (category) => {
    const used = subtotalsOf(category);
    // An empty category shows a zero in the primary currency; any other shows just those that it uses.
    const currencies = only
      ? [only]
      : inDisplayOrder(saved.primaryCurrency, used.keys()).filter((code) => !used.size || used.has(code));
    return currencies.map((currency) => {
      const { yearly, percent, label } = shares.get(currency)?.get(category.id) ?? NO_SHARE;
      return { currency, yearly, percent, label };
    });
  };
}

/** Flattens the categories for a virtualised list. Rows come from `saved` and figures from `shown`, the what-if. */
export function rowsOf(
  saved: Budget,
  shown: Budget,
  filter: Filter,
  isExpanded: (id: string) => boolean,
): Row[] {
  const rows: Row[] = [];
  for (const kind of KINDS) {
    const subtotalsFor = subtotalFinder(saved, shown, kind, filter.currency);
    let headed = false;
    for (const category of categoriesOfKind(saved, kind)) {
      const items = filterItems(category, filter);
      if (!items) continue;
      if (!headed) rows.push({ key: kind, type: 'heading', kind, first: rows.length === 0 });
      headed = true;
      const subtotals = subtotalsFor(category);
      const expanded = isExpanded(category.id);
      rows.push({ key: `category:${category.id}`, type: 'category', category, subtotals, expanded });
      if (!expanded) continue;
      for (const item of items) rows.push(itemRow(item));
      rows.push({ key: `footer:${category.id}`, type: 'footer', category, subtotals });
    }
  }
  return rows;
}
