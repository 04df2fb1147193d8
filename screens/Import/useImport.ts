import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSaving } from '@/components/Editor/useSaving';
import { notify } from '@/components/Notice/notices';
import { replaceable } from '@/lib/domain/backup/ids';
import { readBackup, type Backup } from '@/lib/domain/backup/read';
import type { Budget } from '@/lib/domain/budget';
import { counted } from '@/lib/domain/text';
import type { PickedFile } from '@/lib/files/backupFiles';
import { afterNextFrame } from '@/lib/platform/nextFrame';
import { describeFailure } from '@/lib/storage/errors';
import { useStore } from '@/store/hooks';

/** `replaces` names the stored budget with the same id, if there is one. */
export type Incoming = Readonly<{ budget: Budget; replaces?: string }>;

type Outcome =
  { incoming: readonly Incoming[]; warnings: Backup['warnings']; problem?: undefined } | { problem: string };

export type Import = Readonly<{
  /** Undefined while the file is being checked. */
  outcome?: Outcome;
  replacing: ReadonlySet<Budget>;
  setReplacing: (budget: Budget, replace: boolean) => void;
  importing: boolean;
  failure?: string;
  confirm: () => Promise<void>;
}>;

export function useImport(file: PickedFile): Import {
  const store = useStore();
  const navigation = useNavigation();
  const [outcome, setOutcome] = useState<Outcome>();
  const [replacing, setReplacing] = useState<ReadonlySet<Budget>>(new Set());
  const [importing, setImporting] = useState(false);
  const { save, failure } = useSaving(importing);

  useEffect(() => {
    function check(): Outcome {
      if ('problem' in file) return { problem: file.problem };
      try {
        const { budgets, warnings } = readBackup(file.bytes, new Date().toISOString());
        const names = new Map(store.state.get().summaries.map(({ id, name }) => [id, name]));
        const mayReplace = replaceable(budgets, names.keys());
        return {
          warnings,
          incoming: budgets.map((budget, index) => ({
            budget,
            replaces: mayReplace[index] ? names.get(budget.id) : undefined,
          })),
        };
      } catch (error) {
        return { problem: describeFailure(error, 'The file could not be read as a budget backup.') };
      }
    }
    void afterNextFrame().then(() => setOutcome(check()));
  }, [file, store]);

  async function confirm(): Promise<void> {
    if (!outcome || outcome.problem !== undefined) return;
    const { incoming, warnings } = outcome;
    setImporting(true);
    await save(
      async () => {
        await afterNextFrame();
        await store.importBudgets(
          incoming.map(({ budget }) => budget),
          replacing,
        );
      },
      () => {
        navigation.goBack();
        notify({
          message: `Imported ${counted(incoming.length, 'budget')}${warnings.length ? `, with ${counted(warnings.length, 'warning')}` : ''}`,
        });
      },
    );
    setImporting(false);
  }

  return {
    outcome,
    replacing,
    setReplacing: (budget, replace) =>
      setReplacing(
        new Set(replace ? [...replacing, budget] : [...replacing].filter((other) => other !== budget)),
      ),
    importing,
    failure,
    confirm,
  };
}
