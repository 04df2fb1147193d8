import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { OperatorKeys, withOperator } from '@/components/AmountField';
import { Button } from '@/components/Button';
import { CurrencyChips } from '@/components/CurrencyField/CurrencyChips';
import { Figure } from '@/components/Figure';
import { Label } from '@/components/Text';
import { inPeriod } from '@/lib/domain/schedule';
import { counted } from '@/lib/domain/text';
import { netsWith, readEntry } from '@/lib/domain/worksheet/entries';
import { KEEP_FOCUS } from '@/lib/platform/browserProps';
import { useObserved } from '@/store/hooks';
import { useStyles } from './styles';
import type { Worksheet } from './useWorksheet';

/** The bar's gutters, and the Save button. */
const BESIDE_SAVE = 118;

type Props = { worksheet: Worksheet };

/** Keys for the line in hand. With two currencies the line's own sign switches; with more, these chips do. */
function Keys({ worksheet: { draft, currencies, lineFocus } }: Props): ReactElement {
  const styles = useStyles();
  const line = useObserved(draft.active, (active) => active);
  const currency = useObserved(draft.entries, () => line && draft.typedIn(line).currency);

  function addOperator(sign: string): void {
    if (!line) return;
    draft.edit(line, { amount: withOperator(draft.typedIn(line).amount, sign) });
    lineFocus.focus(line.key);
  }

  return (
    <View style={styles.keys} {...KEEP_FOCUS}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keyStrip}
      >
        {line && currency && currencies.length > 2 && (
          <CurrencyChips
            codes={currencies}
            value={currency}
            onChange={(code) => draft.edit(line, { currency: code })}
          />
        )}
        <OperatorKeys disabled={!line} onKey={addOperator} />
      </ScrollView>
      <Button
        look="brand"
        title="Next"
        repeatable
        onPress={() => lineFocus.next(line?.key)}
        style={styles.save}
      />
    </View>
  );
}

function Totals({ worksheet: { budget, draft, lineFocus, submit } }: Props): ReactElement {
  const styles = useStyles();
  const entries = [...useObserved(draft.entries, (all) => all).values()];
  const nets = netsWith(budget, entries);
  const faulty = entries.filter((entry) => readEntry(entry)?.problem);
  const active = useObserved(draft.active, (line) => line?.key);
  // The line in hand shows its own problem; others may be out of sight.
  const elsewhere = faulty.find(({ line }) => line.key !== active);
  return (
    <>
      {elsewhere && (
        <Button
          look="danger"
          title={`Fix ${counted(faulty.length, 'amount')}`}
          onPress={() => lineFocus.focus(elsewhere.line.key)}
        />
      )}
      <View style={styles.totals}>
        <View style={styles.nets}>
          <Label>Left each month</Label>
          <View style={styles.netFigures}>
            {nets.map(({ currency, net }) => (
              <Figure
                key={currency}
                testID={`worksheet-net-${currency}`}
                size={nets.length > 2 ? 'small' : 'lead'}
                inset={BESIDE_SAVE}
                minor={inPeriod(net, 'monthly')}
                currency={currency}
              />
            ))}
          </View>
        </View>
        <Button title="Save" disabled={faulty.length > 0} onPress={submit} style={styles.save} />
      </View>
    </>
  );
}

export function Footer(props: Props): ReactElement {
  return (
    <>
      <Keys {...props} />
      <Totals {...props} />
    </>
  );
}
