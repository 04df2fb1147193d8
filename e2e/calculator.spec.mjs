import { budgetEntry, HOME, paymentOf, readCase, timesOf } from './support/backups.mjs';
import { expect, test } from './support/test.mjs';

const order = (page, pattern) => page.getByRole('button', { name: pattern });
const ITEMS = /^(Rent|Repairs|Groceries)( copy)? /;

/** Types a budget through the plain editors, making each category on the way. */
async function typeIn(app, { name, primaryCurrency, categories }) {
  await app.createBudget(name, { currency: primaryCurrency });
  await app.tap('Add item');
  for (const category of categories) {
    await app.choose('Category', { label: 'New category…' });
    await app.field('Call it').fill(category.name);
    await app.tap(category.kind === 'income' ? 'Income' : 'Expense', 'radio');
    for (const item of category.items) {
      await app.fillItem({ name: item.name, amount: paymentOf(item), times: timesOf(item) });
      await app.tap('Save and add another');
      await expect(app.text(`Added “${item.name}”.`)).toBeVisible();
    }
  }
  await app.tap('Close');
}

test('the German household of 2022 comes to the published 2,846.00 after a restart', async ({
  app,
  page,
}) => {
  await typeIn(app, readCase('destatis-2022').budgets[0]);
  await page.goto(process.env.APP_URL);
  await app.open('Germany');
  await expect(app.total('expenses', 'EUR')).toHaveText('€2,846.00');
});

test('the US household, typed with its real schedules', async ({ app }) => {
  await typeIn(app, readCase('us-biweekly').budgets[0]);
  await expect(app.total('income')).toHaveText('$7,887.53');
  await expect(app.total('expenses')).toHaveText('$7,051.71');
  await expect(app.total('net')).toHaveText('$835.82');
});

test('a row reads its own schedule, and any number of times a year can be typed', async ({ app }) => {
  await app.createBudget('Home', { presets: ['Utilities'] });
  await app.addItem({ name: 'Fee', amount: '55.08', times: 4 });
  await expect(app.row('Fee')).toHaveText('Fee$55.08 quarterly$18.36a month');
  await app.tap(app.row('Fee'));
  await expect(app.field('Amount')).toHaveValue('55.08');
  await expect(app.control('Frequency', 'combobox')).toContainText('Bi-weekly (every 2 weeks)');
  await app.choose('Frequency', 'other');
  await app.field('Times a year').pressSequentially('10');
  await app.save();
  await expect(app.row('Fee')).toContainText('$55.08 10 times a year$45.90');
});

test('the amount field calculates, and the editor shows the effect before saving', async ({ app, page }) => {
  await app.start(HOME);
  await app.tap('Add item');
  await app.fillItem({ name: 'Lessons', amount: '37.5' });
  await app.tap('Times');
  await expect(page.getByRole('alert')).toHaveText('The sum is unfinished.');
  await page.keyboard.type('22.40');
  await expect(app.field('Amount')).toHaveValue('37.5×22.40');
  await expect(page.getByTestId('amount-echo')).toHaveText('$840.00');
  await expect(page.getByTestId(/^effect-/)).toHaveText(['$193.85', '$387.69', '$840.00', '$10,080.00']);
  await expect(page.getByTestId(/^net-(before|after)/)).toHaveText(['$1,350.00', '$510.00']);
});

test('figures explain themselves', async ({ app }) => {
  const fees = [1, 2, 3].map((n) => [`Fee ${n}`, 100, { frequency: 'yearly' }]);
  await app.start(
    budgetEntry({ '+Pay': [['Pay', 1000]], Food: [['Shop', 100, { frequency: 'weekly' }]], Fees: fees }),
  );
  await expect(app.text('54% of income is left')).toBeVisible();
  await expect(app.text('Set aside $25.00 a month')).toBeVisible();
  await expect(app.row('Food')).toContainText('95% of expenses');
  await app.tap(app.total('expenses'));
  for (const text of ['100.00 × 52 ÷ 12', 'Monthly is an average', '$458.32, which is $0.01 off'])
    await expect(app.sheet).toContainText(text);
  await app.tap('Close');
  await app.tap('Yearly', 'switch');
  await app.tap(app.row('Fees'));
  await app.tap(app.page.getByRole('button', { name: /^Yearly 300.00 US dollar/i }));
  await expect(app.sheet).toContainText('Fees, a year');
});

test('what-if moves every total, saves nothing, and ends on leaving', async ({ app, page }) => {
  await app.start(HOME);
  await app.tap('What if');
  await app.tap('Include Food', 'switch');
  await app.tap(app.row('Housing'));
  await app.tap('Include Repairs', 'switch');
  await expect(app.total('net')).toHaveText('$1,800.00');
  await expect(app.row('Housing')).toContainText('$1,200.00');
  await expect(page.getByTestId('what-if-banner')).toContainText('+$450.00a month, leaving$1,800.00');
  expect((await app.download(() => app.tap('Export'))).text).toContain('Groceries');
  await app.tap('Reset');
  await expect(app.total('net')).toHaveText('$1,350.00');
  await app.tap('Include Salary', 'switch');
  await app.tap('Back');
  await app.open('Home');
  await expect(app.total('net')).toHaveText('$1,350.00');
  await expect(page.getByTestId('what-if-banner')).toHaveCount(0);
});

test('undo from the notice, and twenty steps back and forth, all stored', async ({ app, page }) => {
  await app.start(HOME);
  await app.tap(app.row('Housing'));
  await app.tap(app.row('Rent'));
  await app.tap('Delete item');
  await expect(app.total('net')).toHaveText('$2,550.00');
  await app.tap(page.getByTestId('notice').getByRole('button', { name: 'Undo' }));
  await expect(order(page, ITEMS)).toHaveText([/^Rent/, /^Repairs/]);
  await expect(page.getByTestId('notice')).toHaveCount(0);

  for (let step = 0; step < 20; step++) await app.menu('Repairs', 'Duplicate');
  await expect(app.total('net')).toHaveText('$350.00');
  await app.control('Undo').click({ clickCount: 20 });
  await expect(app.total('net')).toHaveText('$1,350.00');
  await expect(app.control('Undo')).toBeDisabled();
  await app.tap('Redo');
  await expect(app.total('net')).toHaveText('$1,300.00');
  await page.reload();
  await expect(app.total('net')).toHaveText('$1,300.00');
});

test('a deletion’s notice goes when an editor opens, so that its Undo cannot act behind it', async ({
  app,
  page,
}) => {
  await app.start(HOME);
  await app.menu('Food', 'Delete', 'Delete its items too');
  await expect(page.getByTestId('notice')).toContainText('Deleted “Food”');
  await app.tap('Worksheet');
  await expect(page.getByTestId('notice')).toHaveCount(0, { timeout: 2000 });
});

test('categories and items are arranged without dragging, and stay so', async ({ app, page }) => {
  await app.start(HOME);
  await app.tap('Expand all');
  await app.menu('Food', 'Move to top');
  await app.menu('Rent', 'Move down');
  await expect(order(page, ITEMS)).toHaveText([/^Groceries/, /^Repairs/, /^Rent/]);
  await app.menu('Rent', 'Move to another category', 'Food');
  await app.menu('Rent', 'Move up');
  await expect(order(page, ITEMS)).toHaveText([/^Rent/, /^Groceries/, /^Repairs/]);
  await app.menu('Housing', 'Delete', 'Move its items', 'Food');
  await expect(app.row('Food')).toContainText('3 items');
  await page.reload();
  await app.tap('Expand all');
  await expect(order(page, ITEMS)).toHaveText([/^Rent/, /^Groceries/, /^Repairs/]);
  await app.tap('Collapse all');
  await expect(order(page, ITEMS)).toHaveCount(0);
  await app.menu('Food', 'Delete', 'Delete its items too');
  await expect(app.total('expenses')).toHaveText('$0.00');
});

test('an item is entered with Next and Done alone', async ({ app, page }) => {
  await app.start(HOME);
  await app.tap(app.row('Food'));
  await app.tap('Add item to Food');
  await expect(app.field('Name')).toBeFocused();
  await page.keyboard.type('Snacks\n20\n');
  await expect(app.row('Food')).toContainText('$420.00');

  // A saved amount is selected, so typing replaces it and never runs into it.
  await app.tap(app.row('Snacks'));
  await expect(app.field('Amount')).toHaveJSProperty('selectionStart', 0);
  await expect(app.field('Amount')).toHaveJSProperty('selectionEnd', 5);
  await page.keyboard.type('30\n');
  await expect(app.row('Food')).toContainText('$430.00');
});

test('search reads names and notes, and leaves the summary whole', async ({ app, page }) => {
  await app.start(HOME);
  await app.tap('Search');
  await page.keyboard.type('CAFE');
  await expect(order(page, ITEMS)).toHaveText([/^Repairs/]);
  await expect(app.row('Repairs')).toBeInViewport();
  await expect(app.total('net')).toHaveText('$1,350.00');
  await page.keyboard.type('zz');
  await expect(app.text('No items match.')).toBeVisible();
});

for (const viewport of [
  { width: 840, height: 1180 },
  { width: 1180, height: 840 },
]) {
  test(`at ${viewport.width} wide the summary stands beside the categories`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.start(HOME);
    const [net, category] = [await app.total('net').boundingBox(), await app.row('Salary').boundingBox()];
    expect(net.x + net.width).toBeLessThan(category.x);
    await app.tap('Add item');
    expect((await app.field('Name').boundingBox()).width).toBeLessThan(640);
  });
}
