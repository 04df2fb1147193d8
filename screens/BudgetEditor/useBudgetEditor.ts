import { StackActions, useNavigation } from '@react-navigation/native';
import { object } from 'yup';
import { rule, useForm, type Form } from '@/components/Editor/useForm';
import { useSaving } from '@/components/Editor/useSaving';
import type { Budget } from '@/lib/domain/budget';
import { fieldsOfPreset, PRESETS } from '@/lib/domain/presets/library';
import { cleanName, LIMITS, nameProblem } from '@/lib/domain/text';
import { useStore, useStoreState } from '@/store/hooks';

const SCHEMA = object({ name: rule((name) => nameProblem(name, LIMITS.budgetName)) });

type Values = { name: string; primaryCurrency: string; presets: readonly string[] };

export type BudgetEditor = Readonly<{
  form: Form<Values>;

  failure?: string;
  submit: () => unknown;
}>;

export function useBudgetEditor(budget: Budget | undefined): BudgetEditor {
  const store = useStore();
  const navigation = useNavigation();
  const defaultCurrency = useStoreState(({ settings }) => settings.defaultCurrency);
  const saved = { name: budget?.name ?? '', primaryCurrency: budget?.primaryCurrency ?? defaultCurrency };
  const form = useForm<Values>({ ...saved, presets: [] }, SCHEMA);
  const { values } = form;

  // Compared with the budget as it is now, since relabelling changes it while this form is open.
  const dirty =
    values.name !== saved.name ||
    values.primaryCurrency !== saved.primaryCurrency ||
    values.presets.length > 0;
  const { save, failure } = useSaving(dirty);
  const fields = { name: cleanName(values.name), primaryCurrency: values.primaryCurrency };

  const create = (): Promise<string> =>
    store.create(fields, PRESETS.filter(({ key }) => values.presets.includes(key)).map(fieldsOfPreset));

  return {
    form,
    failure,

    submit: form.whenValid(() =>
      budget
        ? save(() =>
            store.change(budget.id, 'editing the budget', (current) =>
              dirty ? { ...current, ...fields } : current,
            ),
          )
        : save(create, (budgetId) => navigation.dispatch(StackActions.replace('BudgetDetail', { budgetId }))),
    ),
  };
}
