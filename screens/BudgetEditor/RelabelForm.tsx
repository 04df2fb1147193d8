import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chip';
import { CurrencyField } from '@/components/CurrencyField';
import { CurrencyChips } from '@/components/CurrencyField/CurrencyChips';
import { notify } from '@/components/Notice/notices';
import { Problem } from '@/components/Problem';
import { closeSheet } from '@/components/Sheet/sheets';
import { Label } from '@/components/Text';
import { itemsInCurrency, type Budget } from '@/lib/domain/budget';
import { relabel, relabelProblem } from '@/lib/domain/relabel';
import { counted } from '@/lib/domain/text';
import { currenciesOf } from '@/lib/domain/totals';
import { describeFailure } from '@/lib/storage/errors';
import { useStore } from '@/store/hooks';

type Props = { budget: Budget; suggested: string; onRelabelled: (from: string, to: string) => void };

export function RelabelForm({ budget, suggested, onRelabelled }: Props): ReactElement {
  const store = useStore();
  const used = currenciesOf(budget).filter((code) => itemsInCurrency(budget.categories, code).length);
  const [from, setFrom] = useState(used[0] ?? budget.primaryCurrency);
  const [to, setTo] = useState(suggested);
  const [failure, setFailure] = useState<string>();
  const misfit = relabelProblem(budget, from, to);
  const problem = misfit ?? failure;
  const items = counted(itemsInCurrency(budget.categories, from).length, `${from} item`);

  async function confirm(): Promise<void> {
    try {
      await store.change(budget.id, `relabelling ${from} as ${to}`, (current, stamp) =>
        relabel(current, from, to, stamp),
      );
      closeSheet();
      onRelabelled(from, to);
      notify({ message: `Relabelled ${items} as ${to}` });
    } catch (error) {
      setFailure(describeFailure(error));
    }
  }

  return (
    <>
      <Label>Items now in</Label>
      <ChipGroup role="radiogroup" aria-label="Items now in">
        <CurrencyChips codes={used} value={from} onChange={setFrom} />
      </ChipGroup>
      <CurrencyField label="Relabel as" value={to} onChange={setTo} />
      {problem ? <Problem message={problem} /> : null}
      <Button
        title={from === to ? 'Choose another currency' : `Relabel ${items} as ${to}`}
        disabled={from === to || Boolean(misfit)}
        onPress={confirm}
      />
    </>
  );
}
