import fs from 'node:fs';

export const casePath = (name) => `testing/cases/budgets/${name}.json`;
export const readCase = (name) => JSON.parse(fs.readFileSync(casePath(name), 'utf8'));

/** `categories` maps names ("+Pay" is income) to lines of [name, amount, other fields]. */
export function budgetEntry(categories, fields = {}) {
  return {
    name: 'Home',
    primaryCurrency: 'USD',
    ...fields,
    categories: Object.entries(categories).map(([name, lines]) => ({
      name: name.replace('+', ''),
      kind: name.startsWith('+') ? 'income' : 'expense',
      items: lines.map(([name, amount, rest]) => ({
        name,
        amount,
        currency: 'USD',
        frequency: 'monthly',
        ...rest,
      })),
    })),
  };
}

export const fileOf = (content) => ({
  name: 'backup.json',
  mimeType: 'application/json',
  buffer: Buffer.from(typeof content === 'string' ? content : JSON.stringify({ budgets: content })),
});

/** Leaves 1,350.00 a month. */
export const HOME = budgetEntry(
  {
    '+Salary': [['Pay', 3000]],
    Housing: [
      ['Rent', 1200],
      ['Repairs', 600, { frequency: 'yearly', note: 'Café roof' }],
    ],
    Food: [['Groceries', 400]],
  },
  { id: 'home' },
);

export const timesOf = (item) =>
  item.paymentsPerYear ?? { weekly: 52, biweekly: 26, monthly: 12, yearly: 1 }[item.frequency];
export const paymentOf = (item) => (item.amount / (item.paymentsPerYear ?? 1)).toFixed(2);

/** A seeded source of numbers from 0 up to 1. */
export function seeded(seed) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** A budget of this many items, spread over twelve categories, several schedules and two currencies. */
export function generatedBudget(name, itemCount, random = seeded(itemCount)) {
  const names = [
    '+Salary',
    '+Side income',
    'Housing',
    'Utilities',
    'Food',
    'Transport',
    'Insurance',
    'Debt',
    'Savings',
    'Entertainment',
    'Health',
    'Pets',
  ];
  const categories = Object.fromEntries(names.map((category) => [category, []]));
  for (let index = 0; index < itemCount; index++) {
    const frequency = ['weekly', 'biweekly', 'monthly', 'yearly'][Math.floor(random() * 4)];
    const fields = {
      id: `${name}-${Math.floor(random() * 1e15).toString(16)}-${index}`,
      frequency,
      currency: index % 7 === 6 ? 'PHP' : 'USD',
    };
    categories[names[index % names.length]].push([
      `Line ${index + 1}`,
      Math.floor(random() * 90000) / 100,
      fields,
    ]);
  }
  return budgetEntry(categories, { name, id: name });
}
