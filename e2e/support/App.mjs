import fs from 'node:fs';
import { fileOf } from './backups.mjs';

/** Drives the app as a user would, by role and name. */
export class App {
  /** Every tap and every Next since the page was opened. Typing and scrolling are free. */
  taps = 0;

  constructor(page) {
    this.page = page;
  }

  control(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** A budget, category or item, whose accessible name goes on with its figures. */
  row(name) {
    return this.page.getByRole('button').filter({ has: this.page.getByText(name, { exact: true }) });
  }

  field(name) {
    return this.control(name, 'textbox');
  }

  total(measure, currency = 'USD', period = 'monthly') {
    return this.page.getByTestId(`total-${measure}-${currency}-${period}`);
  }

  /** Screens lower in the stack stay in the page, hidden. */
  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  get sheet() {
    return this.page.getByRole('dialog');
  }

  async tap(target, role) {
    this.taps++;
    await (typeof target === 'string' ? this.control(target, role) : target).click();
  }

  /** Picks from a picker: one tap to open it, one to choose. */
  async choose(label, option) {
    this.taps += 2;
    await this.control(label, 'combobox').selectOption(option);
  }

  async menu(name, ...choices) {
    await this.reach(this.control(`Options for ${name}`));
    await this.tap(`Options for ${name}`);
    for (const choice of choices)
      await this.tap(this.sheet.getByRole('button', { name: choice, exact: true }));
  }

  /** Scrolls a virtualised list, from its top, until it has drawn the target. */
  async reach(target) {
    for (let step = 0; step < 200 && !(await target.count()); step++) {
      await this.page.waitForTimeout(60);
      if (step < 5) continue;
      await this.page.evaluate(
        (top) => {
          for (const list of document.querySelectorAll('div')) {
            if (getComputedStyle(list).overflowY === 'auto') list.scrollTop = top;
          }
        },
        ((step - 5) % 40) * 500,
      );
    }
    return target;
  }

  async createBudget(name, { currency, presets = [] } = {}) {
    await this.tap('New budget');
    await this.field('Name').fill(name);
    if (currency) await this.choose('Primary currency', currency);
    for (const preset of presets) await this.tap(preset, 'checkbox');
    await this.save();
  }

  async fillItem({ name, amount, times, currency, category }) {
    if (category) await this.choose('Category', { label: category });
    await this.field('Name').fill(name);
    await this.field('Amount').fill(amount);
    if (times) await this.choose('Frequency', String(times));
    if (currency) await this.choose('Currency', currency);
  }

  async addItem(item) {
    await this.tap('Add item');
    await this.fillItem(item);
    await this.save();
  }

  /** Saves an editor, and waits to be back at the budget. */
  async save() {
    await this.tap('Save');
    await this.control('Edit budget').waitFor();
  }

  /** `file` is a path, a file, or a list of budget entries. */
  async pick(file, button = 'Import') {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles(Array.isArray(file) ? fileOf(file) : file);
    await this.control('Import backup', 'heading').waitFor();
  }

  async import(file) {
    await this.pick(file);
    await this.tap(this.page.getByTestId('import-confirm'));
    await this.control('Settings').waitFor();
  }

  async open(name) {
    await this.tap(await this.reach(this.row(name)));
    await this.control('Edit budget').waitFor();
  }

  async start(budget) {
    await this.import([budget]);
    await this.open(budget.name);
  }

  async download(action) {
    const started = this.page.waitForEvent('download');
    await action();
    const download = await started;
    return { name: download.suggestedFilename(), text: fs.readFileSync(await download.path(), 'utf8') };
  }
}
