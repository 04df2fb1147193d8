import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { CurrencyField } from '@/components/CurrencyField';
import { Editor, Fields, SaveButton } from '@/components/Editor';
import { NameField } from '@/components/NameField';
import { showSheet } from '@/components/Sheet/sheets';
import { Caption } from '@/components/Text';
import { WithBudget } from '@/components/WithBudget';
import { countItems, type Budget } from '@/lib/domain/budget';
import { currenciesOf } from '@/lib/domain/totals';
import type { ScreenProps } from '@/navigation/routes';
import { RelabelForm } from './RelabelForm';
import { StartingCategories } from './StartingCategories';
import { styles } from './styles';
import { useBudgetEditor } from './useBudgetEditor';

function BudgetEditor({ budget }: { budget?: Budget }): ReactElement {
  const { form, failure, submit } = useBudgetEditor(budget);
  const { primaryCurrency, presets } = form.values;

  const setCurrency = (code: string): void => form.set({ primaryCurrency: code });

  const offerRelabel = (saved: Budget): void =>
    showSheet({
      title: 'Relabel a currency',
      message: 'The numbers stay as they are and only their currency changes. You can undo this.',
      content: (
        <RelabelForm
          budget={saved}
          suggested={primaryCurrency}
          onRelabelled={(from, to) => from === primaryCurrency && setCurrency(to)}
        />
      ),
    });

  return (
    <Editor
      title={budget ? 'Edit budget' : 'New budget'}
      failure={failure}
      footer={<SaveButton valid={form.valid} onPress={submit} />}
    >
      <Fields>
        {/* A new budget has more to choose, so there Done only puts the keyboard away. */}
        <NameField
          autoFocus={!budget}
          placeholder="Home"
          {...form.field('name')}
          onSubmitEditing={budget && submit}
        />
        <CurrencyField
          label="Primary currency"
          value={primaryCurrency}
          onChange={setCurrency}
          inUse={budget && currenciesOf(budget)}
        />
        {budget ? (
          <>
            <Caption>
              The primary currency is shown first. Changing it converts nothing: every item keeps its own
              currency and amount.
            </Caption>
            {countItems(budget) > 0 && (
              <Button
                look="link"
                icon="swap-horizontal"
                title="Wrong currency? Relabel items"
                onPress={() => offerRelabel(budget)}
                style={styles.start}
              />
            )}
          </>
        ) : (
          <StartingCategories chosen={presets} onChange={(keys) => form.set({ presets: keys })} />
        )}
      </Fields>
    </Editor>
  );
}

export function BudgetEditorScreen({ route }: ScreenProps<'BudgetEditor'>): ReactElement {
  if (!route.params) return <BudgetEditor />;
  return <WithBudget id={route.params.budgetId}>{(budget) => <BudgetEditor budget={budget} />}</WithBudget>;
}
