import { inTransaction, runJson, type SqlDatabase } from './connection';
import { NewerDatabaseError } from './errors';

/** Entry n takes the database from version n to n + 1. Add to the end; never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE budgets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    primaryCurrency TEXT NOT NULL CHECK (primaryCurrency GLOB '[A-Z][A-Z][A-Z]'),
    showWeekly INTEGER NOT NULL CHECK (showWeekly IN (0, 1)),
    showBiweekly INTEGER NOT NULL CHECK (showBiweekly IN (0, 1)),
    showYearly INTEGER NOT NULL CHECK (showYearly IN (0, 1)),
    isSample INTEGER NOT NULL CHECK (isSample IN (0, 1)),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    budgetId TEXT NOT NULL REFERENCES budgets (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    kind TEXT NOT NULL CHECK (kind IN ('income', 'expense')),
    color TEXT NOT NULL CHECK (color GLOB '#??????'),
    preset TEXT,
    sortOrder INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE items (
    id TEXT PRIMARY KEY,
    categoryId TEXT NOT NULL REFERENCES categories (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    amountMinor INTEGER NOT NULL CHECK (amountMinor BETWEEN 0 AND 999999999999),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    frequency TEXT NOT NULL CHECK (frequency = 'monthly' OR frequency = 'yearly' OR frequency = 'weekly' OR frequency = 'biweekly'),
    paymentsPerYear INTEGER CHECK (paymentsPerYear IS NULL
      OR (frequency = 'yearly' AND paymentsPerYear BETWEEN 2 AND 365 AND amountMinor % paymentsPerYear = 0)),
    note TEXT CHECK (length(note) <= 200),
    sortOrder INTEGER NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX categoriesByBudget ON categories (budgetId);
  CREATE INDEX itemsByCategory ON items (categoryId);`,
];

export async function migrate(db: SqlDatabase, migrations = MIGRATIONS): Promise<void> {
  const version = (await runJson<number>(db, 'SELECT user_version AS json FROM pragma_user_version')) ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(`Database version ${version}`);
  if (version === migrations.length) return;
  const steps = migrations.slice(version).join(';\n');
  await inTransaction(db, () => db.execAsync(`${steps}; PRAGMA user_version = ${migrations.length}`));
}
