import { expect, test } from 'vitest';
import { budgetOf, itemNamed, outline, stamp } from '@/testing/budgets';
import { presetByKey } from '../presets/library';
import { summaryOf } from '../totals';
import { applyWorksheet, netsWith, readEntry } from './entries';
import { layOutWorksheet } from './layout';

const budget = budgetOf({ Housing: [['Rent', 100000]], Mine: [['Electricity', 5000]], Utilities: [] });
const layOut = (scope = {}, of = budget) =>
  layOutWorksheet(of, { currencies: ['USD'], addedPresets: [], ...scope });
const allLines = ({ sections, easyToForget }) => [
  ...sections.flatMap(({ lines, rest }) => [...lines, ...rest]),
  ...easyToForget,
];

function entry(name, typed, layout = layOut()) {
  const line = allLines(layout).find((each) => each.name === name);
  return { line, typed: { ...line.start, ...typed } };
}

test('a line that the budget has shows its amount, once, wherever it is filed', () => {
  const shown = (name) =>
    allLines(layOut())
      .filter((line) => line.name === name)
      .map((line) => line.start.amount);
  expect([shown('Rent'), shown('Electricity')]).toEqual([['1000.00'], ['50.00']]);
});

test('a regional line comes with its currency, and starts in it', () => {
  expect(allLines(layOut()).map(({ name }) => name)).not.toContain('LPG tank');
  expect(entry('LPG tank', {}, layOut({ currencies: ['USD', 'PHP'] })).typed).toEqual({
    amount: '',
    currency: 'PHP',
    times: 6,
  });
});

test('one category can be filled in alone', () => {
  expect(
    layOut({ categoryId: budget.categories[2].id }).sections.map(
      ({ destination }) => destination.fields.name,
    ),
  ).toEqual(['Utilities']);
});

test('easy to forget lists irregular costs that the budget lacks', () => {
  const names = (of) => layOut({}, of).easyToForget.map(({ name }) => name);
  expect(names(budget)).toEqual(expect.arrayContaining(['Car insurance', 'Festive gifts', 'Vehicle tax']));
  expect(names(budgetOf({ Mine: [['Car insurance', 1]] }))).not.toContain('Car insurance');
});

test('blanks are skipped and never delete', () => {
  const entries = [entry('Rent', { amount: ' ' }), entry('Water', { times: 4 })];
  expect(applyWorksheet(budget, [], entries, stamp)).toBe(budget);
});

test('saving edits in place, adds lines and makes the categories that they need', () => {
  const entries = [
    entry('Rent', { amount: '900+50', currency: 'EUR' }),
    entry('Water', { amount: '90', times: 4 }),
    entry('Car insurance', { amount: '600' }),
  ];
  const saved = applyWorksheet(budget, [presetByKey('pets')], entries, stamp);
  expect(outline(saved)).toEqual([
    ['Housing', 'Rent'],
    ['Mine', 'Electricity'],
    ['Utilities', 'Water'],
    ['Pets'],
    ['Insurance', 'Car insurance'],
  ]);
  expect(itemNamed(saved, 'Rent')).toMatchObject({
    id: itemNamed(budget, 'Rent').id,
    amountMinor: 95000,
    currency: 'EUR',
  });
  expect(netsWith(budget, entries)).toEqual(summaryOf(saved).nets);
});

test('a bad amount is flagged and left out of the running net', () => {
  const bad = entry('Water', { amount: '12.345' });
  expect(readEntry(bad).problem).toContain('at most 2 decimal places');
  expect(netsWith(budget, [bad])).toEqual(summaryOf(budget).nets);
});

test('a budget without categories is offered ten, and keeps only those with an amount', () => {
  const empty = budgetOf();
  const layout = layOut({}, empty);
  expect(layout.sections).toHaveLength(10);
  expect(outline(applyWorksheet(empty, [], [entry('Rent', { amount: '1' }, layout)], stamp))).toEqual([
    ['Housing', 'Rent'],
  ]);
});
