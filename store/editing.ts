import { PERIOD_SWITCHES, type Budget, type OptionalPeriod, type Stamp } from '@/lib/domain/budget';
import { PERIOD_TITLES } from '@/lib/domain/schedule';
import type { SwitchedOff } from '@/lib/domain/whatIf';
import type { Context, OpenBudget, Step } from './state';
import { storedBudget, summariesWith } from './summaries';

export const UNDO_STEPS = 100;

export type Edit = (budget: Budget, stamp: Stamp) => Budget;

export type EditingActions = Readonly<{
  /** Loads a budget, unless it is already open. */
  open: (id: string) => Promise<void>;
  /** Ends the budget's undo history and what-if. */
  close: (id: string) => Promise<void>;
  /** One transaction and one undo step. `label` completes "Undo …". */
  change: (id: string, label: string, edit: Edit) => Promise<void>;
  togglePeriod: (id: string, period: OptionalPeriod) => Promise<void>;
  /** Each resolves to the step's label, or to undefined if there was none. */
  undo: () => Promise<string | undefined>;
  redo: () => Promise<string | undefined>;
  setSwitchedOff: (switchedOff: SwitchedOff | null) => void;
}>;

function soleCategoryThatGrew(before: Budget, after: Budget): OpenBudget['revealed'] {
  const sizes = new Map(before.categories.map(({ id, items }) => [id, items.length]));
  const [first, second] = after.categories.filter(({ id, items }) => items.length > (sizes.get(id) ?? 0));
  return first && !second ? { categoryId: first.id } : undefined;
}

export function editingActions(context: Context): EditingActions {
  const { get, patch, enqueue, repository, stamp } = context;

  async function commit(
    stored: Budget,
    { budget: edited, ...step }: Step,
    history: (open: OpenBudget, reverse: Step) => Pick<OpenBudget, 'past' | 'future'>,
  ): Promise<void> {
    const budget = { ...edited, updatedAt: step.countsAsUpdate ? stamp().now : stored.updatedAt };
    await repository.save(budget, stored);
    const { open } = get();
    patch({
      summaries: summariesWith(context, [budget]),
      open:
        open?.budget.id === budget.id
          ? {
              ...open,
              budget,
              revealed: soleCategoryThatGrew(stored, budget),
              ...history(open, { ...step, budget: stored }),
            }
          : open,
    });
  }

  const apply = (id: string, label: string, edit: Edit, countsAsUpdate: boolean): Promise<void> =>
    enqueue(async () => {
      const stored = await storedBudget(context, id);
      const budget = edit(stored, stamp());
      if (budget === stored) return;
      await commit(stored, { label, budget, countsAsUpdate }, ({ past }, reverse) => ({
        past: [...past, reverse].slice(-UNDO_STEPS),
        future: [],
      }));
    });

  const travel = (from: 'past' | 'future', to: 'past' | 'future'): Promise<string | undefined> =>
    enqueue(async () => {
      const { open } = get();
      const step = open?.[from][open[from].length - 1];
      if (!open || !step) return undefined;
      await commit(open.budget, step, ({ past, future }, reverse) => ({
        past,
        future,
        [from]: open[from].slice(0, -1),
        [to]: [...open[to], reverse],
      }));
      return step.label;
    });

  return {
    open: (id) =>
      enqueue(async () => {
        if (get().open?.budget.id === id) return;
        patch({ open: { budget: await storedBudget(context, id), past: [], future: [], switchedOff: null } });
      }),
    close: (id) =>
      enqueue(async () => {
        if (get().open?.budget.id === id) patch({ open: undefined });
      }),
    change: (id, label, edit) => apply(id, label, edit, true),
    togglePeriod(id, period) {
      const key = PERIOD_SWITCHES[period];
      const label = `switching the ${PERIOD_TITLES[period].toLowerCase()} column`;
      return apply(id, label, (budget) => ({ ...budget, [key]: !budget[key] }), false);
    },
    undo: () => travel('past', 'future'),
    redo: () => travel('future', 'past'),
    setSwitchedOff(switchedOff) {
      const { open } = get();
      if (open) patch({ open: { ...open, switchedOff } });
    },
  };
}
