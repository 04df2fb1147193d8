import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { chromium, expect, test } from '@playwright/test';
import { launchOptions } from '../scripts/chromium.mjs';
import { App } from './support/App.mjs';
import { generatedBudget, HOME, seeded } from './support/backups.mjs';
import { sqlValue, tapIntoSqlite } from './support/sql.mjs';

// KILLS=50 gives the long run.
const KILLS = Number(process.env.KILLS ?? 4);
const LARGE = generatedBudget('Large', 12_000);

/** Starts Chromium as its own process group, so that it can be killed with no chance to tidy up. */
async function launch(profile) {
  const { executablePath = chromium.executablePath(), args } = launchOptions();
  const sandbox = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
  const flags = [
    '--headless',
    '--no-first-run',
    '--disable-background-networking',
    '--remote-debugging-port=0',
    `--user-data-dir=${profile}`,
  ];
  const child = spawn(executablePath, [...args, ...sandbox, ...flags], {
    detached: true,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(child, 'exit');
  const address = await new Promise((resolve) => {
    child.stderr.on('data', (output) => {
      const found = /ws:\/\/\S+/.exec(output);
      if (found) resolve(found[0]);
    });
  });
  const page = await (await chromium.connectOverCDP(address)).contexts()[0].newPage();
  await page.addInitScript(tapIntoSqlite);
  await page.goto(process.env.APP_URL);
  const kill = async () => {
    if (child.signalCode === null) process.kill(-child.pid, 'SIGKILL');
    await exited;
  };
  return { app: new App(page), page, kill };
}

const counts = async (page) =>
  JSON.parse(
    await sqlValue(
      page,
      'SELECT json_array((SELECT count(*) FROM budgets), (SELECT count(*) FROM categories), (SELECT count(*) FROM items))',
    ),
  );

/** Each makes ready one write, and gives its last button, the counts after it and how long it may take. */
const WRITES = [
  async (app, [budgets, categories, items]) => {
    await app.open('Home');
    await app.tap('Add item');
    await app.fillItem({ name: 'Honey', amount: '4', category: 'New category…' });
    return ['Save', [budgets, categories + 1, items + 1], 15];
  },
  async (app, [budgets, categories, items]) => {
    await app.pick([LARGE]);
    return ['Import', [budgets + 1, categories + 12, items + 12_000], 450];
  },
  async (app) => {
    await app.tap('Settings');
    await app.tap('Delete all data');
    await app.field('Type DELETE to confirm').fill('DELETE');
    return ['Delete all data', [0, 0, 0], 150];
  },
];

// eslint-disable-next-line no-empty-pattern -- Playwright requires the fixtures to be destructured
test('a killed browser reopens with each confirmed save, and no half of another', async ({}, testInfo) => {
  test.setTimeout(60_000 + KILLS * 40_000);
  const profile = testInfo.outputPath('profile');
  const random = seeded(20270106);
  const outcomes = { 'rolled back': 0, committed: 0 };
  let possible = [[0, 0, 0]];

  for (let round = 0; round <= KILLS; round++) {
    const { app, page, kill } = await launch(profile);
    try {
      await app.control('Settings').waitFor();
      expect(await sqlValue(page, 'PRAGMA integrity_check')).toBe('ok');
      const found = await counts(page);
      expect(possible).toContainEqual(found);
      if (round) outcomes[String(found) === String(possible[0]) ? 'rolled back' : 'committed']++;
      if (round === KILLS) break;

      // Saves that the screen has confirmed, moments before the kill.
      const write = WRITES[round % WRITES.length];
      if (!found[0]) await app.import([HOME]);
      if (write === WRITES[2] && found[2] < 12_000) await app.import([LARGE]);
      await app.open('Home');
      await app.addItem({ name: `Confirmed ${round}`, amount: '1' });
      await app.tap('Back');

      const before = await counts(page);
      const [button, after, span] = await write(app, before);
      possible = [before, after];
      const begun = new Promise((resolve) =>
        page.on('console', (message) => message.text() === 'BEGIN' && resolve()),
      );
      await page.evaluate(() => (window.onTransaction = () => console.log('BEGIN')));
      app.tap(button).catch(() => undefined);
      await begun;
      await new Promise((resolve) => setTimeout(resolve, random() * span));
    } finally {
      await kill();
    }
  }
  console.log(`${KILLS} kills:`, outcomes);
  fs.rmSync(profile, { recursive: true, force: true, maxRetries: 5 });
});
