import type { Budget, Stamp } from '@/lib/domain/budget';
import type { BudgetSummary } from '@/lib/domain/totals';
import type { SwitchedOff } from '@/lib/domain/whatIf';
import type { BackupFiles, PickedFile } from '@/lib/files/backupFiles';
import type { Queue } from '@/lib/storage/queue';
import type { BudgetRepository } from '@/lib/storage/repository';
import type { AppSettings, KeyValueStore } from '@/lib/storage/settings';

/** A budget as it was on the other side of one change. */
export type Step = Readonly<{ label: string; budget: Budget; countsAsUpdate: boolean }>;

/** The budget that is open, and all that ends when the user leaves it. */
export type OpenBudget = Readonly<{
  budget: Budget;
  past: readonly Step[];
  future: readonly Step[];
  /** Null outside what-if. */
  switchedOff: SwitchedOff | null;
  /** The category that the last change added items to, for the detail screen to expand. */
  revealed?: Readonly<{ categoryId: string }>;
}>;

/** Holds only what storage has committed. */
export type State = Readonly<{
  summaries: readonly BudgetSummary[];
  open?: OpenBudget;
  settings: AppSettings;
  /** The file on the import screen. */
  picked?: PickedFile;
}>;

export type Services = Readonly<{
  repository: BudgetRepository;
  keyValues: KeyValueStore;
  files: BackupFiles;
  newId: () => string;
}>;

/** What each group of actions is built from. */
export type Context = Services &
  Readonly<{
    get: () => State;
    patch: (changes: Partial<State>) => void;
    /** An action reads the state, writes, and updates the state before the next one starts. */
    enqueue: Queue;
    stamp: () => Stamp;
  }>;
