import { expect, test } from 'vitest';
import { budgetOf, caseBytes, imported, itemNamed, itemsOf, outline, stamp } from '@/testing/budgets';
import { categoriesInViewOrder } from './budget';
import {
  duplicateBudget,
  duplicateItem,
  moveItemTo,
  removeCategory,
  reorderCategory,
  reorderItem,
  updateItem,
} from './edits';
import { filterItems } from './filter';
import { readPayment, typedPaymentOf } from './payment';
import { relabel, relabelProblem } from './relabel';
import { inPeriod, scheduled, schedulePhrase, timesProblem } from './schedule';
import { cleanName, cleanNote, nameProblem } from './text';
import { summaryOf } from './totals';
import { addTransfer, sameExpense, transfersWithoutArrival, unfundedCurrencies } from './transfer';

const home = budgetOf({
  Food: [
    ['A', 1],
    ['B', 2],
    ['C', 3],
  ],
  '+Pay': [['Wage', 9]],
  Fun: [['D', 4]],
});
const id = (name) => itemNamed(home, name).id;

test.each([
  ['B', 'up', 'BAC'],
  ['B', 'down', 'ACB'],
  ['C', 'top', 'CAB'],
  ['A', 'up', 'ABC'],
])('moving %s %s gives %s', (name, move, order) => {
  expect(
    outline(reorderItem(home, id(name), move))[0]
      .slice(1)
      .join(''),
  ).toBe(order);
});

test('a category moves among those of its own kind', () => {
  const moved = reorderCategory(home, home.categories[2].id, 'up');
  expect(categoriesInViewOrder(moved).map(({ name }) => name)).toEqual(['Pay', 'Fun', 'Food']);
});

test('items move, duplicate and outlive their category', () => {
  const [food, , fun] = home.categories;
  expect(outline(moveItemTo(home, id('A'), fun.id))).toEqual([
    ['Food', 'B', 'C'],
    ['Pay', 'Wage'],
    ['Fun', 'D', 'A'],
  ]);
  expect(outline(duplicateItem(home, id('A'), stamp))[0]).toEqual(['Food', 'A', 'A copy', 'B', 'C']);
  expect(outline(removeCategory(home, food.id, fun.id))).toEqual([
    ['Pay', 'Wage'],
    ['Fun', 'D', 'A', 'B', 'C'],
  ]);
});

test('an edit that changes nothing is no change', () => {
  expect(updateItem(home, id('A'), { name: 'A', amountMinor: 1 }, stamp)).toBe(home);
});

test('a duplicate budget shares no id, and its name still fits', () => {
  const copy = duplicateBudget({ ...home, name: '😀'.repeat(60) }, stamp);
  expect(copy.name).toBe(`${'😀'.repeat(55)} copy`);
  expect(itemsOf(copy).filter((item) => itemsOf(home).some((original) => original.id === item.id))).toEqual(
    [],
  );
});

test('other schedules are stored as the whole year, and shown as one payment', () => {
  const { payment } = readPayment({ amount: '55.08', currency: 'EUR', times: 4 });
  expect(payment).toEqual({ amountMinor: 22032, frequency: 'yearly', paymentsPerYear: 4, currency: 'EUR' });
  expect(typedPaymentOf(payment)).toEqual({ amount: '55.08', currency: 'EUR', times: 4 });
  expect([26, 24, 4, 10].map(schedulePhrase)).toEqual([
    'every 2 weeks',
    'twice a month',
    'quarterly',
    '10 times a year',
  ]);
  expect(readPayment({ amount: '250000000', currency: 'USD', times: 4 }).problem).toContain(
    'together must be below',
  );
  expect(['10', '0', '366', '2.5', ''].map((text) => !timesProblem(text))).toEqual([
    true,
    false,
    false,
    false,
    false,
  ]);
});

test('a dinar amount with a third decimal can be kept, but not carried into dollars', () => {
  const saved = { ...scheduled(33333, 12), currency: 'KWD' };
  expect(readPayment(typedPaymentOf(saved), saved).payment).toEqual(saved);
  expect(readPayment({ ...typedPaymentOf(saved), currency: 'USD' }, saved).problem).toContain(
    'at most 2 decimal places',
  );
});

test('names are measured in code points and hold no control characters', () => {
  expect(nameProblem('😀'.repeat(60), 60)).toBeUndefined();
  expect(nameProblem('a'.repeat(61), 60)).toContain('at most 60');
  expect(nameProblem(' \t', 60)).toBe('A name is needed.');
  expect(cleanName(' a\u0000b\ud83d ')).toBe('a b\ufffd');
  expect([cleanNote('a\r\nb\tc'), cleanNote('  ')]).toEqual(['a\nb c', null]);
});

test('search ignores case and accents, and reads notes', () => {
  const budget = budgetOf({
    Food: [
      ['Café', 1],
      ['Rice', 2, 12, 'PHP'],
    ],
  });
  const [food] = updateItem(
    budget,
    itemNamed(budget, 'Rice').id,
    { note: 'Straße market' },
    stamp,
  ).categories;
  const found = (query, currency = null) => filterItems(food, { query, currency })?.map(({ name }) => name);
  expect([found('CAFE'), found('strasse'), found('food'), found('', 'PHP'), found('tea')]).toEqual([
    ['Café'],
    ['Rice'],
    ['Café', 'Rice'],
    ['Rice'],
    undefined,
  ]);
});

test('relabelling keeps the numbers, or names the item that does not fit', () => {
  const budget = budgetOf({
    Bills: [
      ['Rent', 80000],
      ['Fee', 1200, 4],
      ['Rice', 999, 12, 'PHP'],
    ],
  });
  const yen = relabel(budget, 'USD', 'JPY', stamp);
  expect(yen.primaryCurrency).toBe('JPY');
  expect(itemsOf(yen).map((item) => [item.amountMinor, item.currency])).toEqual([
    [800, 'JPY'],
    [48, 'JPY'],
    [999, 'PHP'],
  ]);
  // The year's 50.00 would fit, but one payment of 12.50 would not.
  expect(relabelProblem(budgetOf({ Bills: [['Fee', 1250, 4]] }), 'USD', 'JPY')).toContain('“Fee” is 12.50');
  expect(() => relabel(budget, 'PHP', 'JPY', stamp)).toThrow('“Rice”');
});

const sent = { ...scheduled(110000, 12), currency: 'SGD' };
const arrives = { ...scheduled(4700000, 12), currency: 'PHP' };

test('a transfer makes two ordinary items and their categories', () => {
  const after = addTransfer(budgetOf({}, 'SGD'), { name: 'Home', sent, arrives }, stamp);
  expect(after.categories.map(({ name, kind, items }) => [name, kind, items[0].currency])).toEqual([
    ['Family support', 'expense', 'SGD'],
    ['Money received', 'income', 'PHP'],
  ]);
});

test('a remittance that is already listed gets only its arrival', () => {
  const [budget] = imported(caseBytes('singapore-philippines'));
  expect(unfundedCurrencies(budget)).toEqual(['PHP']);
  expect(sameExpense(budget, sent)).toMatchObject({ item: { name: 'Remittance' }, likely: true });
  expect(sameExpense(budget, { ...sent, amountMinor: 85000 })).toMatchObject({
    item: { name: 'Room rent' },
    likely: false,
  });

  const after = addTransfer(budget, { name: 'Remittance', arrives }, stamp);
  expect(summaryOf(after).nets.map(({ net }) => inPeriod(net, 'monthly'))).toEqual([50950n, 375933n]);
  expect([unfundedCurrencies(after), transfersWithoutArrival(after)]).toEqual([[], []]);
});
