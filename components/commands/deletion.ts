import { categoriesOfKind, type Budget, type Category, type Item } from '@/lib/domain/budget';
import { removeCategory, removeItem } from '@/lib/domain/edits';
import { counted } from '@/lib/domain/text';
import type { Store } from '@/store/createStore';
import type { Edit } from '@/store/editing';
import { attempt, hideNotice, notify } from '../Notice/notices';
import { showSheet } from '../Sheet/sheets';

type Write = () => Promise<void>;

async function deleteWithUndo(store: Store, budgetId: string, name: string, edit: Edit): Promise<void> {
  await store.change(budgetId, `deleting “${name}”`, edit);
  notify({ message: `Deleted “${name}”`, undo: () => attempt(store.undo) });

  // The notice's Undo means this deletion, so it goes as soon as anything else has changed.
  const afterDeletion = store.state.get().open?.budget;
  const stop = store.state.subscribe(() => {
    if (store.state.get().open?.budget === afterDeletion) return;
    stop();
    hideNotice();
  });
}

export function deleteItem(store: Store, budgetId: string, item: Item): Promise<void> {
  return deleteWithUndo(store, budgetId, item.name, (budget) => removeItem(budget, item.id));
}

/** Asks what should become of the category's items, if it has any. `run` carries out the write. */
export function askToDeleteCategory(
  store: Store,
  budget: Budget,
  category: Category,
  run: (write: Write) => unknown,
): void {
  const remove = (heirId?: string) => (): unknown =>
    run(() =>
      deleteWithUndo(store, budget.id, category.name, (current) =>
        removeCategory(current, category.id, heirId),
      ),
    );
  if (!category.items.length) return void remove()();

  const heirs = categoriesOfKind(budget, category.kind).filter(({ id }) => id !== category.id);
  const menu = heirs.map(({ id, name }) => ({ title: name, run: remove(id) }));
  showSheet({
    title: `Delete “${category.name}”?`,
    message: `It has ${counted(category.items.length, 'item')}.`,
    buttons: [
      { title: 'Delete its items too', look: 'danger', run: remove() },
      heirs.length > 0 && {
        title: 'Move its items',
        look: 'secondary',
        run: () => showSheet({ title: 'Move its items to', menu }),
      },
    ],
  });
}
