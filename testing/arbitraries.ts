import fc from 'fast-check';
import { addItem, createBudget } from '@/lib/domain/edits';
import { currencyOf } from '@/lib/domain/money/currencies';
import { scheduled } from '@/lib/domain/schedule';
import { cleanName, cleanNote } from '@/lib/domain/text';
import { stamp } from './budgets';

export const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ja-JP'];

export const anyCurrency = fc.constantFrom('USD', 'SGD', 'PHP', 'JPY', 'KWD', 'EUR');
const anyText = (maxLength) => fc.oneof(fc.string({ maxLength }), fc.string({ unit: 'binary', maxLength }));
export const anyName = anyText(40).map((text) => cleanName(text) || 'x');

export const anyItem = fc
  .record({
    name: anyName,
    note: anyText(60).map(cleanNote),
    currency: anyCurrency,
    times: fc.constantFrom(52, 26, 12, 1, 24, 13, 10, 6, 4, 3, 2, 365),
    size: fc.oneof(fc.nat(500_000), fc.maxSafeNat()),
  })
  .map(({ times, size, ...item }) => {
    const limit = 1e9 * 10 ** currencyOf(item.currency).minorDigits;
    const most = Math.floor((limit - 1) / scheduled(1, times).amountMinor);
    return { ...item, ...scheduled(size % (most + 1), times) };
  });

export const anyCategory = fc.record({
  name: anyName,
  kind: fc.constantFrom('income', 'expense'),
  color: fc.constantFrom('#3B82F6', '#e07a5f'),
  preset: fc.constantFrom(null, 'housing', 'salary'),
});

export const anyBudget = fc
  .record({
    name: anyName,
    primaryCurrency: anyCurrency,
    showWeekly: fc.boolean(),
    showBiweekly: fc.boolean(),
    showYearly: fc.boolean(),
    parts: fc.array(fc.tuple(anyCategory, fc.array(anyItem, { maxLength: 6 })), { maxLength: 5 }),
  })
  .map(({ parts, ...head }) => {
    let budget = {
      ...createBudget(
        head,
        parts.map(([category]) => category),
        stamp,
      ),
      ...head,
    };
    parts.forEach(([, items], index) => {
      for (const item of items) budget = addItem(budget, budget.categories[index].id, item, stamp);
    });
    return budget;
  });
