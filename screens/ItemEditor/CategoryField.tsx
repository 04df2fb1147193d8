import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Form } from '@/components/Editor/useForm';
import { Field } from '@/components/Field';
import { KindChips } from '@/components/KindChips';
import { Select } from '@/components/Select';
import { categoriesInViewOrder, type Budget } from '@/lib/domain/budget';
import { NEW_CATEGORY, type ItemValues } from './itemForm';
import { useStyles } from './styles';

export function CategoryField({ budget, form }: { budget: Budget; form: Form<ItemValues> }): ReactElement {
  const styles = useStyles();
  const { values, set } = form;
  const options = useMemo(
    () => [
      ...categoriesInViewOrder(budget).map(({ id, name, kind }) => ({
        value: id,
        title: kind === 'income' ? `${name} (income)` : name,
      })),
      { value: NEW_CATEGORY, title: 'New category…' },
    ],
    [budget],
  );
  return (
    <>
      <Select
        label="Category"
        options={options}
        value={values.categoryId}
        onChange={(categoryId) => set({ categoryId })}
      />
      {values.categoryId === NEW_CATEGORY && (
        <View style={styles.newCategory}>
          <Field label="Call it" selectTextOnFocus {...form.field('newCategoryName')} />
          <KindChips
            value={values.newCategoryKind}
            onChange={(newCategoryKind) => set({ newCategoryKind })}
          />
        </View>
      )}
    </>
  );
}
