import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readBackup } from '@/lib/domain/backup/read';
import { Refusal } from '@/lib/domain/budget';
import * as edits from '@/lib/domain/edits';
import { describeFailure, STORAGE_FULL } from '@/lib/storage/errors';
import { anyBudget, anyCategory, anyItem } from '@/testing/arbitraries';
import { budgetOf, bytesOf, caseBytes, itemsOf, stamp } from '@/testing/budgets';
import { sqliteRepository } from '@/testing/sqlite';
import { cannedFiles, memoryRepository, storeOn } from '@/testing/standIns';
import { UNDO_STEPS } from './editing';

const pick = (rows, n) => rows[n % rows.length].id;
const MOVES = ['up', 'down', 'top'];
const CATEGORY_EDITS = [
  (budget, { a, item }, now) => edits.addItem(budget, pick(budget.categories, a), item, now),
  (budget, { a, category }) => edits.updateCategory(budget, pick(budget.categories, a), category),
  (budget, { a, b }) => edits.reorderCategory(budget, pick(budget.categories, a), MOVES[b % 3]),
  (budget, { a, b }) => {
    const [id, heir] = [pick(budget.categories, a), pick(budget.categories, b)];
    return edits.removeCategory(budget, id, heir === id ? undefined : heir);
  },
];
const ITEM_EDITS = [
  (budget, { a, item }, now) => edits.updateItem(budget, pick(itemsOf(budget), a), item, now),
  (budget, { a }) => edits.removeItem(budget, pick(itemsOf(budget), a)),
  (budget, { a }, now) => edits.duplicateItem(budget, pick(itemsOf(budget), a), now),
  (budget, { a, b }) => edits.reorderItem(budget, pick(itemsOf(budget), a), MOVES[b % 3]),
  (budget, { a, b }) => edits.moveItemTo(budget, pick(itemsOf(budget), a), pick(budget.categories, b)),
];
const randomEdit = (step) => (budget, now) => {
  const possible = [
    (current, { category }) => edits.addCategory(current, now.newId(), category),
    ...(budget.categories.length ? CATEGORY_EDITS : []),
    ...(itemsOf(budget).length ? ITEM_EDITS : []),
  ];
  return possible[step.kind % possible.length](budget, step, now);
};
const anyStep = fc.record({
  kind: fc.nat(99),
  a: fc.nat(99),
  b: fc.nat(99),
  item: anyItem,
  category: anyCategory,
  full: fc.nat(5).map((n) => n === 1),
});

async function opened(budget, repository = memoryRepository()) {
  await repository.save(budget);
  const made = await storeOn({ repository });
  await made.store.open(budget.id);
  return { ...made, shown: () => made.store.state.get().open.budget };
}

test('random edits on SQLite undo to the start and redo to the end, through full disks', async () => {
  await fc.assert(
    fc.asyncProperty(
      anyBudget,
      fc.array(anyStep, { minLength: 20, maxLength: 30 }),
      async (budget, steps) => {
        const { store, repository, shown } = await opened(budget, await sqliteRepository());
        async function perform(action, full) {
          if (full) {
            const before = store.state.get();
            repository.setFull(true);
            await action().catch((error) => expect(describeFailure(error)).toBe(STORAGE_FULL));
            repository.setFull(false);
            expect(store.state.get()).toBe(before);
            expect(await repository.get(budget.id)).toEqual(shown());
          }
          await action();
          expect(await repository.get(budget.id)).toEqual(shown());
          expect(await repository.list()).toEqual(store.state.get().summaries);
        }

        for (const step of steps)
          await perform(() => store.change(budget.id, 'edit', randomEdit(step)), step.full);
        const end = shown();
        for (const step of steps) await perform(store.undo, step.full);
        expect(shown()).toEqual({ ...budget, updatedAt: expect.any(String) });
        for (const step of steps) await perform(store.redo, step.full);
        expect(shown().categories).toEqual(end.categories);
      },
    ),
    { numRuns: 25 },
  );
});

test('history is bounded, a new change ends redo, and leaving ends both with what-if', async () => {
  const budget = budgetOf();
  const { store } = await opened(budget);
  const rename = (name) => store.change(budget.id, name, (current) => ({ ...current, name }));
  await Promise.all(Array.from({ length: UNDO_STEPS + 5 }, (_, n) => rename(`Name ${n}`)));
  expect(store.state.get().open.past).toHaveLength(UNDO_STEPS);
  expect(await store.undo()).toBe(`Name ${UNDO_STEPS + 4}`);
  await rename('Branch');
  expect(await store.redo()).toBeUndefined();

  store.setSwitchedOff(new Set(['x']));
  await store.close(budget.id);
  await store.open(budget.id);
  expect(store.state.get().open).toMatchObject({ budget: { name: 'Branch' }, past: [], switchedOff: null });
});

test('a period toggle is saved, but is not an update', async () => {
  const budget = budgetOf();
  const { store, repository } = await opened(budget);
  await store.togglePeriod(budget.id, 'yearly');
  expect(await repository.get(budget.id)).toEqual({ ...budget, showYearly: true });
  await store.undo();
  expect(await repository.get(budget.id)).toEqual(budget);
});

test('an export leaves what-if out, and says when it could not be imported again', async () => {
  const budget = budgetOf({ Bills: [['Rent', 1]] });
  const { store } = await opened(budget);
  store.setSwitchedOff(new Set([itemsOf(budget)[0].id]));
  const file = await store.prepareExport(budget.id);
  expect(file).toMatchObject({ text: expect.stringContaining('Rent'), tooLargeToImport: false });

  const items = Array(8000).fill({ ...itemsOf(budget)[0], note: '家'.repeat(200) });
  await store.change(budget.id, 'grow', (current) =>
    edits.updateCategory(current, budget.categories[0].id, { items }),
  );
  expect(await store.prepareExport()).toMatchObject({
    name: expect.stringMatching(/^budget-all-\d{8}\.json$/),
    tooLargeToImport: true,
  });
});

test('a mutated backup imports whole or is refused with a message', async () => {
  const text = JSON.stringify(JSON.parse(caseBytes('singapore-philippines').toString()));
  const values = [...text.matchAll(/(?<=":)("[^"]*"|[\d.]+|null|true)/g)];
  const oddValues = fc.oneof(
    fc.json({ maxDepth: 1 }),
    fc.constantFrom('"\\u0000"', '"\\ud800"', '"__proto__"', '1e400', '-0', values[3][0], values[9][0]),
  );
  const withValue = fc
    .tuple(fc.constantFrom(...values), oddValues)
    .map(([old, value]) => text.slice(0, old.index) + value + text.slice(old.index + old[0].length));
  const withSlip = fc
    .tuple(fc.nat(text.length), fc.nat(9), fc.string({ maxLength: 3 }))
    .map(([at, cut, slip]) => text.slice(0, at) + slip + text.slice(at + cut));
  const { store, repository } = await storeOn({ repository: await sqliteRepository() });
  const outcomes = { imported: 0, refused: 0 };

  await fc.assert(
    fc.asyncProperty(fc.oneof(withValue, withSlip), async (mutated) => {
      let budgets;
      try {
        ({ budgets } = readBackup(bytesOf(mutated), stamp.now));
      } catch (error) {
        outcomes.refused++;
        return void expect(error).toBeInstanceOf(Refusal);
      }
      outcomes.imported++;
      await store.deleteAllData();
      await store.importBudgets(budgets, new Set());
      const [{ id }] = await repository.list();
      const content = (budget) => itemsOf(budget).map((item) => ({ ...item, id: '' }));
      expect(content(await repository.get(id))).toEqual(content(budgets[0]));
    }),
    { numRuns: 600 },
  );
  expect(Math.min(outcomes.imported, outcomes.refused)).toBeGreaterThan(100);
});

test('adding as new never touches the budget that has the same ids', async () => {
  const budget = budgetOf({ Bills: [['Rent', 1]] });
  const { store, repository } = await opened(budget, await sqliteRepository());
  await store.importBudgets([budget], new Set());
  expect(await repository.get(budget.id)).toEqual(budget);
  expect(new Set(await repository.idsOutside([])).size).toBe(6);
});

test('delete all data also clears the cache and the settings', async () => {
  const { store, files, keyValues, repository } = await opened(budgetOf());
  await store.setDefaultCurrency('PHP');
  await store.shareExport(await store.prepareExport(), {});
  expect([files.cache.size, keyValues.values.size]).toEqual([1, 1]);
  await store.deleteAllData();
  expect([files.cache.size, keyValues.values.size, await repository.list()]).toEqual([0, 0, []]);
  expect(store.state.get()).toMatchObject({ summaries: [], settings: { defaultCurrency: 'USD' } });
});

test('a second pick while one is open is ignored, and a cancelled one changes nothing', async () => {
  const picked = { name: 'a.json', bytes: bytesOf('{}') };
  const { store } = await storeOn({ files: cannedFiles({ picked }) });
  expect(await Promise.all([store.pickBackup(), store.pickBackup()])).toEqual([true, false]);
  const cancelled = (await storeOn()).store;
  expect([await cancelled.pickBackup(), cancelled.state.get().picked]).toEqual([false, undefined]);
});
