import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { Caption, Label } from '@/components/Text';
import type { Budget, Kind, PlacedItem } from '@/lib/domain/budget';
import { speakMoney } from '@/lib/domain/money/format';
import type { Payment } from '@/lib/domain/payment';
import { inPeriod, PERIODS, yearlyAmount } from '@/lib/domain/schedule';
import { netAfter, totalsIn } from '@/lib/domain/totals';
import { useStyles } from './styles';

const SPANS = { weekly: 'Per week', biweekly: 'Per 2 weeks', monthly: 'Per month', yearly: 'Per year' };

export function PeriodAmounts({ payment, currency }: { payment?: Payment; currency: string }): ReactElement {
  const styles = useStyles();
  const yearly = payment ? yearlyAmount(payment) : 0n;
  return (
    <Card style={styles.periods}>
      {PERIODS.map((period) => (
        <View key={period} style={styles.period}>
          <Label>{SPANS[period]}</Label>
          <Figure
            testID={`effect-${period}`}
            inset={76}
            tone={payment ? 'ink' : 'soft'}
            minor={inPeriod(yearly, period)}
            currency={currency}
          />
        </View>
      ))}
    </Card>
  );
}

type NetProps = { budget: Budget; replaced?: PlacedItem; kind: Kind; currency: string; payment?: Payment };

export function NetChange({ budget, replaced, kind, currency, payment }: NetProps): ReactElement {
  const styles = useStyles();
  const before = inPeriod(totalsIn(budget, currency).net, 'monthly');
  const after = payment && inPeriod(netAfter(budget, kind, payment, replaced), 'monthly');
  const spoken = `Left each month: ${speakMoney(before, currency)}${after === undefined ? '' : `, after saving ${speakMoney(after, currency)}`}`;
  return (
    <View accessible role="group" aria-label={spoken} style={styles.net}>
      <Caption>Left each month</Caption>
      <Figure testID="net-before" size="small" minor={before} currency={currency} />
      {after !== undefined && (
        <>
          <Icon name="arrow-forward" size={14} />
          <Figure testID="net-after" size="small" minor={after} currency={currency} />
        </>
      )}
    </View>
  );
}
