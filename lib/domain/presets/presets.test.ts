import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { expect, test } from 'vitest';
import { DARK, LIGHT } from '@/lib/theme/palettes';
import { budgetOf } from '@/testing/budgets';
import { CATEGORY_COLORS, unusedColor } from '../colors';
import { CURRENCIES } from '../money/currencies';
import { timesProblem } from '../schedule';
import { fold, LIMITS, nameProblem } from '../text';
import { presetByKey, presetOf, PRESETS, searchPresets, STARTING_SETS } from './library';
import { presetChips, suggest, suggestionPool } from './suggestions';

const lines = PRESETS.flatMap((preset) => preset.lines);

test('the library has the ten starters, and depth beyond them', () => {
  expect(
    PRESETS.filter(({ starter }) => starter)
      .map(({ categoryName }) => categoryName)
      .join(),
  ).toBe('Salary,Side income,Housing,Utilities,Food,Transport,Insurance,Debt,Savings,Entertainment');
  expect(PRESETS.length).toBeGreaterThanOrEqual(22);
  expect(lines.filter((line) => !line.currency).length).toBeGreaterThanOrEqual(180);
  expect(lines.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Rent', 'Electricity', 'Groceries', 'Fuel']),
  );
  for (const { code } of CURRENCIES.slice(0, 10)) {
    expect(lines.filter((line) => line.currency === code).length).toBeGreaterThanOrEqual(6);
  }
});

test('nothing is listed twice', () => {
  const repeats = (values) => values.filter((value, index) => values.indexOf(value) !== index);
  expect(repeats(lines.map(({ name }) => fold(name)))).toEqual([]);
  for (const key of ['key', 'categoryName', 'color'])
    expect(repeats(PRESETS.map((preset) => preset[key]))).toEqual([]);
});

test('every entry has the right shape, and no amount', () => {
  for (const preset of PRESETS) {
    expect(['income', 'expense']).toContain(preset.kind);
    expect(glyphs).toHaveProperty(preset.icon);
    expect(CATEGORY_COLORS.map(({ hex }) => hex)).toContain(preset.color);
    expect(presetOf({ name: preset.categoryName, kind: preset.kind, preset: null })).toBe(preset);
    expect(preset.lines.some((line) => line.common && !line.currency)).toBe(true);
  }
  for (const line of lines) {
    expect(['name', 'times', 'also', 'currency', 'common', 'forgotten']).toEqual(
      expect.arrayContaining(Object.keys(line)),
    );
    expect(nameProblem(line.name, LIMITS.itemName) ?? timesProblem(String(line.times))).toBeUndefined();
    if (line.forgotten) expect(line.times).toBeLessThan(12);
  }
  expect(STARTING_SETS.flatMap((set) => set.presets).filter((key) => !presetByKey(key))).toEqual([]);
});

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => ((parseInt(pair, 16) / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each(CATEGORY_COLORS)('$name stands out on both palettes', ({ hex }) => {
  expect(luminance(hex) / luminance(DARK.surface)).toBeGreaterThanOrEqual(3);
  expect(luminance(LIGHT.surface) / luminance(hex)).toBeGreaterThanOrEqual(3);
});

test('a custom category gets a colour not yet in use', () => {
  expect(unusedColor([{ color: '#3b82f6' }, { color: '#16A34A' }])).toBe('#EA580C');
});

test('a renamed category keeps its preset, unless its kind changes', () => {
  expect(presetOf({ name: 'Our flat', kind: 'expense', preset: 'housing' }).key).toBe('housing');
  expect(presetOf({ name: 'Housing', kind: 'income', preset: 'housing' })).toBeUndefined();
  expect(searchPresets('petrol')[0].key).toBe('transport');
});

test('chips put unused lines first, and regional ones only with their currency', () => {
  const budget = budgetOf({ Transport: [['Petrol', 1]] });
  const chips = (currencies) => presetChips(budget, budget.categories[0], currencies);
  expect(chips(['USD']).at(-1)).toMatchObject({ name: 'Fuel', used: true });
  expect(chips(['USD']).map(({ name }) => name)).not.toContain('Bus and MRT');
  expect(chips(['USD', 'SGD']).map(({ name }) => name)).toContain('Bus and MRT');
});

test('typing suggests the user’s own items before the library’s', () => {
  const category = { name: 'Car', kind: 'expense', color: '#3B82F6', preset: null };
  const past = ['Petra’s lessons', 'Fuel'].map((name) => ({
    name,
    frequency: 'yearly',
    paymentsPerYear: 4,
    category,
  }));
  const pool = suggestionPool(past, ['USD']);
  expect(suggest(pool, 'petr', 5).map(({ name, times }) => [name, times])).toEqual([
    ['Petra’s lessons', 4],
    ['Fuel', 4],
  ]);
  expect(suggest(pool, ' ', 5)).toEqual([]);
});
