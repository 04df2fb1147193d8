import { createQueue } from '@/lib/storage/queue';
import { loadSettings } from '@/lib/storage/settings';
import { backupActions, type BackupActions } from './backups';
import { budgetActions, type BudgetActions } from './budgets';
import { editingActions, type EditingActions } from './editing';
import { createObservable, type Observable } from './observable';
import type { Context, Services, State } from './state';

export type Store = EditingActions &
  BudgetActions &
  BackupActions &
  Readonly<{ state: Omit<Observable<State>, 'set'> }>;

export async function createStore(services: Services): Promise<Store> {
  const [summaries, settings] = await Promise.all([
    services.repository.list(),
    loadSettings(services.keyValues),
  ]);
  const state = createObservable<State>({ summaries, settings });
  const context: Context = {
    ...services,
    get: state.get,
    patch: (changes) => state.set({ ...state.get(), ...changes }),
    enqueue: createQueue(),
    stamp: () => ({ newId: services.newId, now: new Date().toISOString() }),
  };
  return { state, ...editingActions(context), ...budgetActions(context), ...backupActions(context) };
}
