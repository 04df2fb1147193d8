import sample from '@/assets/data/sample-budget.json';
import { withFreeIds } from './backup/ids';
import { readBackupJson } from './backup/read';
import type { Budget, Stamp } from './budget';

/** A new copy of the sample, which is bundled as a backup file without ids. */
export function sampleBudget({ now, newId }: Stamp): Budget {
  const [budget] = withFreeIds(readBackupJson(sample, now).budgets, new Set(), [], newId);
  return { ...(budget as Budget), isSample: true };
}
