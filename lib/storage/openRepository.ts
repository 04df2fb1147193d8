import { openDatabaseAsync } from 'expo-sqlite';
import type { BudgetRepository } from './repository';
import { openSqliteRepository } from './sqliteRepository';

export async function openRepository(): Promise<BudgetRepository> {
  return openSqliteRepository(await openDatabaseAsync('budgets.db'));
}
