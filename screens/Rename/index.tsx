import type { ReactElement } from 'react';
import { object } from 'yup';
import { Editor, Fields, SaveButton } from '@/components/Editor';
import { rule, useForm } from '@/components/Editor/useForm';
import { useSaving } from '@/components/Editor/useSaving';
import { NameField } from '@/components/NameField';
import { cleanName, LIMITS, nameProblem } from '@/lib/domain/text';
import type { ScreenProps } from '@/navigation/routes';
import { useStore, useStoreState } from '@/store/hooks';

const SCHEMA = object({ name: rule((name) => nameProblem(name, LIMITS.budgetName)) });

export function RenameScreen({ route }: ScreenProps<'Rename'>): ReactElement {
  const { budgetId } = route.params;
  const store = useStore();
  const saved = useStoreState(({ summaries }) => summaries.find(({ id }) => id === budgetId)?.name ?? '');
  const form = useForm({ name: saved }, SCHEMA);
  const { save, failure } = useSaving(form.dirty);

  const name = cleanName(form.values.name);
  const submit = form.whenValid(() =>
    save(() =>
      store.change(budgetId, 'renaming', (budget) => (budget.name === name ? budget : { ...budget, name })),
    ),
  );

  return (
    <Editor
      title="Rename budget"
      failure={failure}
      footer={<SaveButton valid={form.valid} onPress={submit} />}
    >
      <Fields>
        <NameField autoFocus selectTextOnFocus {...form.field('name')} onSubmitEditing={submit} />
      </Fields>
    </Editor>
  );
}
