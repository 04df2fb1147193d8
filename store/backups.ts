import { MAX_BACKUP_BYTES } from '@/lib/domain/backup/format';
import { withFreeIds } from '@/lib/domain/backup/ids';
import { backupFileName, writeBackup } from '@/lib/domain/backup/write';
import type { Budget } from '@/lib/domain/budget';
import type { Anchor } from '@/lib/files/backupFiles';
import type { Context } from './state';
import { storedBudget, summariesWith } from './summaries';

export type ExportFile = Readonly<{ name: string; text: string; tooLargeToImport: boolean }>;

export type BackupActions = Readonly<{
  /** Opens the system picker. Resolves to false if the user cancels. */
  pickBackup: () => Promise<boolean>;
  forgetPicked: () => void;
  /** One transaction. Budgets in `replacing` take the place of the stored ones with their ids. */
  importBudgets: (budgets: readonly Budget[], replacing: ReadonlySet<Budget>) => Promise<void>;
  /** One budget or, with no id, all of them. */
  prepareExport: (id?: string) => Promise<ExportFile>;
  shareExport: (file: ExportFile, anchor: Anchor) => Promise<'offered' | 'unavailable'>;
}>;

export function backupActions(context: Context): BackupActions {
  const { get, patch, enqueue, repository, files, newId, stamp } = context;
  let picking = false;

  return {
    async pickBackup() {
      // Both systems reject a second picker while one is open.
      if (picking) return false;
      picking = true;
      try {
        const picked = await files.pickJson();
        if (picked) patch({ picked });
        return picked !== undefined;
      } finally {
        picking = false;
      }
    },
    forgetPicked: () => patch({ picked: undefined }),
    importBudgets: (incoming, replacing) =>
      enqueue(async () => {
        const taken = await repository.idsOutside([...replacing].map((budget) => budget.id));
        const { now } = stamp();
        const budgets = withFreeIds(incoming, replacing, taken, newId).map((budget) => ({
          ...budget,
          updatedAt: now,
        }));
        await repository.replace(budgets);
        patch({ summaries: summariesWith(context, budgets), open: undefined });
      }),
    prepareExport: (id) =>
      enqueue(async () => {
        const ids = id === undefined ? get().summaries.map((summary) => summary.id) : [id];
        const budgets = await Promise.all(ids.map((each) => storedBudget(context, each)));
        const date = new Date();
        const text = writeBackup(budgets, date);
        return {
          name: backupFileName(id === undefined ? 'all' : (budgets[0]?.name ?? ''), date),
          text,
          tooLargeToImport: new TextEncoder().encode(text).length > MAX_BACKUP_BYTES,
        };
      }),
    shareExport: async ({ name, text }, anchor) => files.share(await files.writeCache(name, text), anchor),
  };
}
