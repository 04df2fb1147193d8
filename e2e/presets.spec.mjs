import { budgetEntry, HOME } from './support/backups.mjs';
import { expect, test } from './support/test.mjs';

test('a starting set ticks several categories, and Save makes only those', async ({ app, page }) => {
  await app.tap('New budget');
  await app.field('Name').fill('Home');
  await expect(page.getByRole('checkbox')).toHaveCount(10);
  await app.tap('More categories');
  await app.tap('Pets', 'checkbox');
  await app.tap('Family');
  await app.tap('Retired');
  await expect(app.control('Children', 'checkbox')).not.toBeChecked();
  await app.save();
  await expect(app.control('Fill in amounts')).toBeVisible();
  await expect(await app.reach(app.row('Pets'))).toContainText('No items yet');
  await expect(app.row('Salary')).toHaveCount(0);
});

test('the worksheet edits in place, flags a bad amount, and saves as one step', async ({ app, page }) => {
  await app.start(HOME);
  await app.tap('Worksheet');
  await expect(app.field('Rent amount')).toHaveValue('1200.00');
  await app.field('Rent amount').fill('1000');
  await app.tap('Plus');
  await page.keyboard.type('100\n');
  await expect(app.field('Repairs amount')).toBeFocused();
  await app.field('Repairs amount').fill('');
  await app.field('Mortgage amount').fill('1.234');
  await expect(page.getByRole('alert')).toContainText('at most 2 decimal places');
  await expect(app.control('Save')).toBeDisabled();
  await (await app.reach(app.field('Car insurance amount'))).fill('600');
  await expect(app.text('Easy to forget')).toBeVisible();
  await app.tap('Fix 1 amount');
  await expect(app.field('Mortgage amount')).toBeFocused();
  await app.field('Mortgage amount').fill('');
  await expect(page.getByTestId('worksheet-net-USD')).toHaveText('$1,400.00');
  await app.save();
  await expect(app.total('net')).toHaveText('$1,400.00');
  await expect(app.row('Housing')).toContainText('2 items');
  await expect(app.row('Insurance')).toContainText('$50.00');
  await app.tap('Undo');
  await expect(app.total('net')).toHaveText('$1,350.00');
  await expect(app.row('Insurance')).toHaveCount(0);
});

test('one category’s worksheet takes new lines, and a third currency in one tap', async ({ app, page }) => {
  await app.start(
    budgetEntry({
      Food: [
        ['Rice', 500, { currency: 'PHP' }],
        ['Kopi', 30, { currency: 'SGD' }],
      ],
      Housing: [],
    }),
  );
  await app.tap(app.row('Food'));
  await app.tap('Fill in Food');
  await expect(app.field('Rent amount')).toHaveCount(0);
  await expect(app.control('Currency of Hawker meals: Singapore dollar')).toBeVisible();
  await app.tap('Add a line to Food');
  await page.keyboard.type('Honey\n');
  await expect(app.field('Honey amount')).toBeFocused();
  await page.keyboard.type('12');
  await app.tap('SGD, Singapore dollar', 'radio');
  await app.tap('Schedule of Honey: monthly');
  await app.field('Times a year').fill('10');
  await page.keyboard.press('Enter');
  await app.save();
  await expect(app.row('Honey')).toContainText('S$12.00 10 times a year');
});

test('a preset chip fills the name and schedule, but never over a chosen schedule', async ({ app }) => {
  await app.start(HOME);
  await app.tap('Add item');
  await expect(app.control('Rent, already in this budget')).toBeAttached();
  await app.tap('Property tax');
  await expect(app.field('Name')).toHaveValue('Property tax');
  await expect(app.field('Amount')).toBeFocused();
  await expect(app.control('Frequency', 'combobox')).toHaveValue('1');
  await app.choose('Frequency', '4');
  await app.tap('Mortgage');
  await expect(app.control('Frequency', 'combobox')).toHaveValue('4');
});

test('typing suggests from the library and other budgets, and makes the category', async ({ app, page }) => {
  await app.import([budgetEntry({ Bees: [['Hive frames', 9]] }, { name: 'Farm' })]);
  await app.start(HOME);
  await app.tap('Add item');
  await page.keyboard.type('hive');
  await expect(app.control('Hive frames, in Bees, a new category')).toBeVisible();
  await app.field('Name').fill('petrol');
  await app.tap('Fuel, in Transport, a new category');
  await page.keyboard.type('30\n');
  await expect(app.row('Transport')).toContainText('$130.00');
});

test('the category picker fills the form and marks what is there; a new name keeps the presets', async ({
  app,
}) => {
  await app.start(HOME);
  await app.tap('Add category');
  await app.tap('Choose a preset');
  await expect(app.control('Housing, Expense · already in this budget')).toBeAttached();
  await app.field('Search presets').fill('dividends');
  await app.tap('Investment and other income, Income');
  await expect(app.control('Income', 'radio')).toBeChecked();
  await expect(app.control('Lime', 'radio')).toBeChecked();
  await app.field('Name').fill('Nest egg');
  await app.save();
  await app.tap(app.row('Nest egg'));
  await app.tap('Add item to Nest egg');
  await expect(app.control('Dividends')).toBeVisible();
});
