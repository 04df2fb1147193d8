import { KINDS, Refusal, type Budget, type Category, type OptionalPeriod } from '../budget';
import { colorAt } from '../colors';
import { presetByKey, presetOf } from '../presets/library';
import { LIMITS } from '../text';
import { Entry, isObject, quote } from './entry';
import { BACKUP_FORMAT, BACKUP_VERSION } from './format';
import { withJson } from './json';
import { readItem, type Warn } from './readItem';

/** A checked file. Ids are the file's own, and may be empty or repeated until `withFreeIds`. */
export type Backup = Readonly<{ budgets: readonly Budget[]; warnings: readonly string[] }>;

function readColor(entry: Entry): string | undefined {
  const color = entry.get('color');
  const hex = typeof color === 'string' ? color.trim() : '';
  if (/^#[\da-f]{3}$/i.test(hex)) return hex.replace(/[\da-f]/gi, '$&$&');
  return /^#[\da-f]{6}$/i.test(hex) ? hex : undefined;
}

function readCategory(entry: Entry, sortOrder: number, now: string, warn: Warn): Category {
  const name = entry.name(LIMITS.categoryName);
  const kind = KINDS.find((each) => each === entry.word('kind'));
  if (!kind) entry.refuse('The kind must be “income” or “expense”.');
  const preset = presetByKey(entry.word('preset') ?? null)?.key ?? null;
  return {
    id: entry.id(),
    name,
    kind,
    color: readColor(entry) ?? presetOf({ name, kind, preset })?.color ?? colorAt(sortOrder),
    preset,
    sortOrder,
    items: entry
      .list('items')
      .map((item, index) => readItem(new Entry(item, 'item', index, entry), index, now, warn)),
  };
}

function readPeriod(entry: Entry, period: OptionalPeriod): boolean {
  const periods = entry.get('periods') ?? {};
  const shown = isObject(periods)
    ? (new Entry(periods, 'periods', 0, entry).get(period) ?? false)
    : undefined;
  return typeof shown === 'boolean'
    ? shown
    : entry.refuse(`“periods” must give “${period}” as true or false.`);
}

function readBudget(entry: Entry, now: string, warn: Warn): Budget {
  return {
    id: entry.id(),
    name: entry.name(LIMITS.budgetName),
    primaryCurrency: entry.currency('primaryCurrency'),
    showWeekly: readPeriod(entry, 'weekly'),
    showBiweekly: readPeriod(entry, 'biweekly'),
    showYearly: readPeriod(entry, 'yearly'),
    isSample: false,
    createdAt: now,
    updatedAt: now,
    categories: entry
      .list('categories')
      .map((category, index) =>
        readCategory(new Entry(category, 'category', index, entry), index, now, warn),
      ),
  };
}

function budgetsIn(json: unknown): readonly unknown[] {
  const file = new Entry(isObject(json) ? json : {}, 'file');
  if (file.get('format') !== undefined && file.word('format') !== BACKUP_FORMAT) {
    throw new Refusal(`The file’s format is ${quote(file.get('format'))}, not “${BACKUP_FORMAT}”.`);
  }
  const version = file.get('version') ?? BACKUP_VERSION;
  const number = typeof version === 'object' ? NaN : Number(version);
  if (number > BACKUP_VERSION) {
    throw new Refusal(
      `The file is backup version ${number}, which is newer than this app. Update the app to import it.`,
    );
  }
  if (number !== BACKUP_VERSION) throw new Refusal(`The file has an unknown version, ${quote(version)}.`);
  const budgets = file.get('budgets');
  if (!Array.isArray(budgets))
    throw new Refusal('The file has no “budgets” list, so it is not a budget backup.');
  if (!budgets.length) throw new Refusal('The file has no budgets, so there is nothing to import.');
  return budgets;
}

export function readBackupJson(json: unknown, now: string): Backup {
  const warnings: string[] = [];
  const warn: Warn = (entry, warning) => warnings.push(entry.describe(warning));
  const budgets = budgetsIn(json).map((budget, index) =>
    readBudget(new Entry(budget, 'budget', index), now, warn),
  );
  return { budgets, warnings };
}

/** Checks a whole file. Throws a `Refusal` that names the first problem. */
export function readBackup(bytes: Uint8Array, now: string): Backup {
  return withJson(bytes, (json) => readBackupJson(json, now));
}
