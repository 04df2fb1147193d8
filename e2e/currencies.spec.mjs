import { budgetEntry, casePath, HOME, readCase } from './support/backups.mjs';
import { expect, test } from './support/test.mjs';

for (const name of ['destatis-2022', 'edges', 'singapore-philippines', 'us-biweekly']) {
  test(`every figure of ${name} is on the screen`, async ({ app, page }) => {
    await app.import(casePath(name));
    for (const [budget, currencies] of Object.entries(readCase(`${name}.totals`))) {
      await app.open(budget);
      const expected = Object.entries(currencies).flatMap(([currency, measures]) =>
        Object.entries(measures).flatMap(([measure, periods]) =>
          Object.entries(periods).map(([period, figure]) => [
            `total-${measure}-${currency}-${period}`,
            figure,
          ]),
        ),
      );
      const shown = await page
        .getByTestId(/^total-/)
        .evaluateAll((figures) =>
          figures.map(({ dataset, textContent }) => [
            dataset.testid,
            textContent.replace('−', '-').replace(/[^\d.-]/g, ''),
          ]),
        );
      expect(Object.fromEntries(shown)).toEqual(Object.fromEntries(expected));
      await app.tap('Back');
    }
  });
}

for (const [locale, typed, shown] of [
  ['en-US', '1,234,567.5', '$1,234,567.50'],
  ['de-DE', '1.234.567,5', '$1.234.567,50'],
  ['fr-FR', '1 234 567,5', '$1\u202f234\u202f567,50'],
  ['en-IN', '12,34,567.5', '$12,34,567.50'],
  ['ja-JP', '１２３４５６７．５', '$1,234,567.50'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('amounts are typed and shown the local way, and exported the same everywhere', async ({ app }) => {
      await app.createBudget('Home');
      await app.addItem({ name: 'Rent', amount: typed });
      expect(await app.total('expenses').textContent()).toBe(shown);
      expect((await app.download(() => app.tap('Export'))).text).toContain('"amount":1234567.5,');
    });
  });
}

test('a remittance that is already listed gets its arrival, and is not counted twice', async ({ app }) => {
  await app.import(casePath('singapore-philippines'));
  await expect(app.row('Working in Singapore')).toContainText('−₱43,240.67');
  await app.open('Working in Singapore');
  await app.tap('No income in PHP. Add money sent to it');
  await app.field('Amount sent').fill('1100');
  await expect(app.control('Already listed as Remittance', 'switch')).toBeChecked();
  await app.field('Amount that arrives').fill('47,000');
  await app.save();
  await expect(app.total('net', 'SGD')).toHaveText('S$509.50');
  await expect(app.total('net', 'PHP')).toHaveText('₱3,759.33');
  await expect(app.text('No income in PHP')).toHaveCount(0);
  await app.tap('Back');
  await expect(app.row('Working in Singapore')).toContainText(/S\$509\.50.*₱3,759\.33/);
});

test('sending money makes two items and their categories, in one undo step', async ({ app }) => {
  await app.start(HOME);
  await app.tap('Send money');
  await app.field('Amount sent').fill('100');
  await app.field('Amount that arrives').fill('1700');
  await app.choose('Arrives in', 'USD');
  await expect(app.control('Save')).toBeDisabled();
  await app.choose('Arrives in', 'MXN');
  await app.save();
  await expect(app.total('net')).toHaveText('$1,250.00');
  await expect(app.row('Money received')).toContainText('MX$1,700.00');
  await app.tap('Undo');
  await expect(app.total('net')).toHaveText('$1,350.00');
  await expect(app.row('Money received')).toHaveCount(0);
});

test('any currency is found by name, re-checks the amount, and is kept for the next item', async ({
  app,
  page,
}) => {
  await app.start(HOME);
  await app.tap('Add item');
  await app.fillItem({ name: 'Tea', amount: '12.5', currency: 'JPY' });
  await expect(page.getByRole('alert')).toContainText('no decimal places');
  await app.tap('Search currencies');
  await page.keyboard.type('kuwait');
  await app.tap('KWD · Kuwaiti dinar');
  await expect(page.getByTestId('amount-echo')).toHaveText('KWD 12.500');
  await app.tap('Save and add another');
  await expect(app.field('Name')).toBeFocused();
  await expect(app.control('Currency', 'combobox')).toHaveValue('KWD');
  await app.tap('Close');
  await expect(app.control('Left each month minus 12.500 Kuwaiti dinar')).toBeVisible();
  await app.tap('Add item');
  await expect(app.control('USD, US dollar', 'radio')).toBeChecked();
});

test('a category has a line per currency, and tapping a currency narrows the list', async ({ app }) => {
  await app.start(
    budgetEntry({
      Food: [
        ['Bread', 10],
        ['Rice', 500, { currency: 'PHP' }],
      ],
      Fun: [['Film', 10]],
    }),
  );
  await expect(app.row('Food')).toContainText(
    /\$10\.00.*50% of USD expenses.*₱500\.00.*100% of PHP expenses/,
  );
  await app.tap('PHP · Philippine peso');
  await expect(app.row('Rice')).toBeVisible();
  await expect(app.row('Bread').or(app.row('Fun'))).toHaveCount(0);
  await app.tap('All currencies', 'radio');
  await expect(app.row('Fun')).toBeVisible();
});

test('a new primary currency converts nothing', async ({ app, page }) => {
  await app.start(HOME);
  await app.tap('Edit budget');
  await expect(app.text('converts nothing')).toBeVisible();
  await app.choose('Primary currency', 'EUR');
  await app.save();
  await expect(page.getByTestId(/^total-net/)).toHaveText(['€0.00', '$1,350.00']);
});

test('relabelling keeps the numbers, refuses by name, and can be undone', async ({ app }) => {
  await app.start(budgetEntry({ Food: [['Tea', 12.5]] }));
  await app.tap('Edit budget');
  await app.tap('Wrong currency? Relabel items');
  await app.choose('Relabel as', 'JPY');
  await expect(app.sheet).toContainText('“Tea” is 12.50');
  await expect(app.control('Relabel 1 USD item as JPY')).toBeDisabled();
  await app.choose('Relabel as', 'SGD');
  await app.tap('Relabel 1 USD item as SGD');
  await expect(app.control('Primary currency', 'combobox')).toHaveValue('SGD');
  await app.tap('Close');
  await expect(app.total('expenses', 'SGD')).toHaveText('S$12.50');
  await app.tap('Undo');
  await expect(app.total('expenses')).toHaveText('$12.50');
});
