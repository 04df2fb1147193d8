import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { FigureCaption } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { attempt } from '@/components/Notice/notices';
import { Tap } from '@/components/Tap';
import { Caption, Label, Text } from '@/components/Text';
import { OPTIONAL_PERIODS, periodsSwitchedOn, type Budget, type Period } from '@/lib/domain/budget';
import { currencyOf } from '@/lib/domain/money/currencies';
import { inPeriod, PERIOD_TITLES } from '@/lib/domain/schedule';
import { currenciesOf, describeShareLeft, totalsIn, type CurrencyTotals } from '@/lib/domain/totals';
import { unfundedCurrencies } from '@/lib/domain/transfer';
import { useStore } from '@/store/hooks';
import type { ViewActions } from '../useBudgetDetail';
import type { Commands } from '../useCommands';
import { PeriodTable } from './PeriodTable';
import { useStyles } from './styles';
import { Total, type TotalsProps } from './Total';

function SetAside({
  totals: { setAside, currency },
  centered,
}: {
  totals: CurrencyTotals;
  centered?: boolean;
}): ReactElement | null {
  const styles = useStyles();
  const monthly = inPeriod(setAside, 'monthly');
  if (monthly === 0n) return null;
  const words = (amount: string): string => `Set aside ${amount} a month for less frequent bills`;
  return (
    <FigureCaption
      minor={monthly}
      currency={currency}
      words={words}
      style={centered ? styles.centered : styles.aside}
    />
  );
}

function Unfunded({ totals: { currency }, commands }: TotalsProps): ReactElement {
  const text = `No income in ${currency}. Add money sent to it`;
  return (
    <Tap label={text} onPress={() => commands.sendMoney(currency)} style={useStyles().hint}>
      <Text size="small" tone="brand">
        {text}
      </Text>
      <Icon name="chevron-forward" size={14} />
    </Tap>
  );
}

function Hero(props: TotalsProps): ReactElement {
  const styles = useStyles();
  const shareLeft = describeShareLeft(props.totals);
  return (
    <>
      <View>
        <Total
          {...props}
          measure="net"
          above={
            <Text medium tone="soft">
              Left each month
            </Text>
          }
          figure={{ size: 'hero', inset: 30, style: styles.heroFigure }}
          style={styles.hero}
        />
        {shareLeft ? (
          <Text tone="soft" centered>
            {shareLeft}
          </Text>
        ) : null}
      </View>
      <View style={styles.tiles}>
        <Total
          {...props}
          measure="income"
          above={<Label>Income</Label>}
          figure={{ size: 'lead', tone: 'good' }}
          style={styles.tile}
        />
        <Total
          {...props}
          measure="expenses"
          above={<Label>Expenses</Label>}
          figure={{ size: 'lead' }}
          style={styles.tile}
        />
      </View>
      <SetAside totals={props.totals} centered />
    </>
  );
}

type OtherProps = TotalsProps & { periods: readonly Period[]; unfunded: boolean; onNarrow: () => void };

function OtherCurrency({ periods, unfunded, onNarrow, ...props }: OtherProps): ReactElement {
  const styles = useStyles();
  const { code, name } = currencyOf(props.totals.currency);
  const shareLeft = describeShareLeft(props.totals);
  return (
    <Card style={styles.card}>
      <View style={styles.currencyHead}>
        <Tap accessibilityHint="Shows only its items" onPress={onNarrow} style={styles.currencyName}>
          <Text medium>{`${code} · ${name}`}</Text>
          {shareLeft ? <Caption>{shareLeft}</Caption> : null}
        </Tap>
        <Total
          {...props}
          measure="net"
          above={<Caption>Left each month</Caption>}
          figure={{ size: 'title' }}
          style={styles.end}
        />
      </View>
      <View style={styles.stats}>
        <Total {...props} measure="income" above={<Label>Income</Label>} figure={{ tone: 'good' }} />
        <Total {...props} measure="expenses" above={<Label>Expenses</Label>} style={styles.end} />
      </View>
      <SetAside totals={props.totals} />
      {unfunded && <Unfunded {...props} />}
      {periods.length > 0 && <PeriodTable {...props} periods={periods} ruled />}
    </Card>
  );
}

type Props = { saved: Budget; shown: Budget; commands: Commands; narrowTo: ViewActions['narrowTo'] };

export const Summary = memo(function Summary({ saved, shown, commands, narrowTo }: Props) {
  const styles = useStyles();
  const store = useStore();
  const periods = periodsSwitchedOn(saved);
  const unfunded = unfundedCurrencies(saved);
  const primary = { totals: totalsIn(shown, saved.primaryCurrency), commands };
  return (
    <View style={styles.summary}>
      <Hero {...primary} />
      <ChipGroup style={styles.toggles}>
        {OPTIONAL_PERIODS.map((period) => (
          <Chip
            key={period}
            role="switch"
            title={PERIOD_TITLES[period]}
            checked={periods.includes(period)}
            onPress={() => attempt(() => store.togglePeriod(saved.id, period))}
          />
        ))}
      </ChipGroup>
      {periods.length > 0 && (
        <Card style={styles.card}>
          <PeriodTable {...primary} periods={periods} />
        </Card>
      )}
      {unfunded.includes(saved.primaryCurrency) && <Unfunded {...primary} />}
      {currenciesOf(saved)
        .slice(1)
        .map((currency) => (
          <OtherCurrency
            key={currency}
            totals={totalsIn(shown, currency)}
            commands={commands}
            periods={periods}
            unfunded={unfunded.includes(currency)}
            onNarrow={() => narrowTo(currency)}
          />
        ))}
    </View>
  );
});
