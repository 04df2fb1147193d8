import axe from 'axe-core';
import { budgetEntry, fileOf, HOME } from './support/backups.mjs';
import { expect, test } from './support/test.mjs';

const CURRENCIES = ['USD', 'SGD', 'PHP', 'JPY', 'KWD', 'MXN'];
const huge = (frequency) =>
  CURRENCIES.map((currency) => [`Large sum in ${currency}`, 999_999_999, { currency, frequency }]);

/** Four periods, six currencies, twelve-digit totals and the longest names. */
const CROWDED = budgetEntry(
  {
    '+Salary': huge('monthly').slice(1),
    Wohnungsinstandhaltungsrücklagenbeiträge: [
      ...huge('weekly'),
      ...huge('weekly'),
      ['W'.repeat(60), 1, { frequency: 'yearly', note: 'A note' }],
    ],
    Food: [['Remittance', 5]],
  },
  {
    id: 'crowded',
    name: 'A household with a very long name that goes on and on and on',
    periods: { weekly: true, biweekly: true, yearly: true },
  },
);

/** Visits every screen and every kind of sheet, and calls `check` on each. */
async function tour(app, budget, check) {
  const { page } = app;
  const visit = async (name, arrive, leave) => {
    await arrive();
    await page.waitForTimeout(250);
    await test.step(name, () => check(name));
    if (leave) await app.tap(leave);
  };
  const tapping = (name) => async () => app.tap(await app.reach(app.control(name)));
  const [category] = budget.categories.filter(({ kind }) => kind === 'expense');

  await visit('empty list', () => undefined);
  await visit('import error', () => app.pick(fileOf('{')), 'Back');
  await app.import([budget]);
  await visit(
    'import preview',
    () =>
      app
        .pick([budget, budgetEntry({ Bills: [['Water', 1.234]] })])
        .then(() => app.tap('Replace existing', 'radio')),
    'Back',
  );
  await app.tap('Settings');
  await app.tap('Load sample budget');
  await visit('list', () => undefined);
  await visit('confirmation', () => app.menu(budget.name, 'Delete'), 'Cancel');
  await visit('rename', () => app.menu(budget.name, 'Rename'), 'Close');
  await visit('settings', tapping('Settings'));
  await visit('delete all', tapping('Delete all data'), 'Cancel');
  await app.tap('Back');
  await visit('new budget', () => app.tap('New budget').then(() => app.tap('Family')), 'Close');
  await app.tap('Discard');

  await visit('detail', () => app.open(budget.name).then(tapping('Expand all')));
  await visit('working', () => app.tap(app.total('expenses')), 'Close');
  await visit('what if', () => app.tap('What if').then(() => app.tap('Include Salary', 'switch')), 'Done');
  await visit('mix', tapping('Expense mix'), 'Back');
  await visit('send money', tapping('Send money'), 'Close');
  await visit('edit budget', tapping('Edit budget'));
  await visit('relabel', tapping('Wrong currency? Relabel items'), 'Close');
  await app.tap('Close');
  await visit('worksheet', tapping('Worksheet'));
  await visit(
    'schedules',
    () => app.tap(page.getByRole('button', { name: /^Schedule of/ }).first()),
    'Close',
  );
  await visit('currencies', tapping('Add a currency'), 'Close');
  await app.tap('Close');
  await visit('menu', () => app.menu(category.name));
  await visit('category editor', tapping('Edit'));
  await visit('presets', tapping('Choose a preset'), 'Close');
  await app.tap('Close');
  await visit('item editor', async () => app.tap((await app.reach(app.row(category.items[0].name))).first()));
  await visit('notice', tapping('Delete item'));
  await visit('item with errors', () =>
    app
      .tap('Add item')
      .then(() => app.field('Amount').fill('1.234'))
      .then(() => app.field('Name').fill('pe')),
  );
}

function smallTargets() {
  const controls = document.querySelectorAll(
    'button, input, select, textarea, [role=checkbox], [role=radio], [role=switch]',
  );
  return [...controls]
    .filter(
      (control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => control.ariaLabel);
}

for (const colorScheme of ['dark', 'light']) {
  test(`axe finds nothing in the ${colorScheme} palette, and every target is 44 or more`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(axe.source);
    await tour(
      app,
      {
        ...HOME,
        periods: { yearly: true },
        categories: [
          ...HOME.categories,
          ...budgetEntry({ Pets: [['Vet', 5, { currency: 'PHP' }]] }).categories,
        ],
      },
      async (name) => {
        const { violations } = await page.evaluate(() => window.axe.run());
        expect
          .soft(
            violations.flatMap(({ id, nodes }) =>
              nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 160)}`),
            ),
            name,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(smallTargets), name).toEqual([]);
      },
    );
  });
}

/** Text that leaves its box or the window, and figures that wrap or shrink past reading. */
function clippedText() {
  const found = [];
  const walker = document.createTreeWalker(
    document.querySelector('[role=dialog]') ?? document.getElementById('root'),
    NodeFilter.SHOW_TEXT,
  );
  while (walker.nextNode()) {
    const { parentElement, data } = walker.currentNode;
    if (!parentElement.checkVisibility() || parentElement.closest('select, textarea')) continue;
    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    const lines = [...range.getClientRects()];
    // A space at the end of a wrapped line hangs outside its box, unseen.
    const slack = lines.length > 1 ? parseFloat(getComputedStyle(parentElement).fontSize) / 3 : 1.5;
    const { left, right } = range.getBoundingClientRect();
    for (let box = parentElement; box; box = box.parentElement) {
      if (getComputedStyle(box).overflowX === 'auto') break;
      const edges = box.getBoundingClientRect();
      if (edges.width && (left < edges.left - slack || right > edges.right + slack))
        found.push(`cut: ${data}`);
    }
    const digits = /\d[\d,.]+\d/.exec(data);
    if (!digits) continue;
    range.setStart(walker.currentNode, digits.index);
    range.setEnd(walker.currentNode, digits.index + digits[0].length);
    if (range.getClientRects().length > 1) found.push(`wrapped: ${data}`);
    if (parseFloat(getComputedStyle(parentElement).fontSize) < 11) found.push(`tiny: ${data}`);
  }
  return [...new Set(found)];
}

for (const fontSize of [16, 32]) {
  test(`nothing is clipped at 320 wide with a ${fontSize}-pixel browser font`, async ({
    app,
    page,
    context,
  }) => {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.enable');
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    await page.setViewportSize({ width: 320, height: 640 });
    await page.reload();
    await expect(app.text('No budgets yet')).toHaveCSS('font-size', `${(21 * fontSize) / 16}px`);
    await tour(app, CROWDED, async (name) => {
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/${fontSize} ${name}.png` });
      expect.soft(await page.evaluate(clippedText), name).toEqual([]);
    });
  });
}

test('the app works by keyboard alone, sheets hold the focus, and new totals are announced', async ({
  app,
  page,
}) => {
  async function press(name, role, key = 'Enter') {
    const isFocused = () => app.control(name, role).evaluate((control) => control === document.activeElement);
    for (let tabs = 0; tabs < 80 && !(await isFocused()); tabs++) await page.keyboard.press('Tab');
    await expect(app.control(name, role)).toBeFocused();
    await page.keyboard.press(key);
  }

  await press('New budget');
  await expect(app.field('Name')).toBeFocused();
  await page.keyboard.type('Home');
  await press('Food', 'checkbox', 'Space');
  await press('Save');
  await press('Add item');
  await expect(app.field('Name')).toBeFocused();
  await page.keyboard.type('Tea\n5\n');
  await expect(page.locator('[aria-live=polite]')).toHaveText('Left each month: minus 5.00 US dollar');
  await press('Yearly', 'switch', 'Space');
  await expect(app.total('net', 'USD', 'yearly')).toHaveText('−$60.00');

  await press('Options for Tea');
  for (let tabs = 0; tabs < 8; tabs++) {
    await page.keyboard.press('Tab');
    await expect(app.sheet.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(app.control('Options for Tea')).toBeFocused();
});
