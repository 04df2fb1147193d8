import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Budget } from '@/lib/domain/budget';
import { inPeriod } from '@/lib/domain/schedule';
import { totalsIn } from '@/lib/domain/totals';
import { netDifferences } from '@/lib/domain/whatIf';
import { BAR_FONT_SCALE } from '@/lib/theme/metrics';
import { useStore } from '@/store/hooks';
import { Button } from '../Button';
import { Figure } from '../Figure';
import { Room } from '../Room';
import { Text } from '../Text';
import { useStyles } from './styles';

export function WhatIfBanner({ saved, tried }: { saved: Budget; tried: Budget }): ReactElement {
  const styles = useStyles();
  const store = useStore();
  return (
    <Room maxFontScale={BAR_FONT_SCALE}>
      <View testID="what-if-banner" style={styles.banner}>
        <View style={styles.words}>
          <Text size="small" medium tone="warning">
            What if · nothing is saved
          </Text>
          {saved === tried && <Text size="small">Switch things off below.</Text>}
          {netDifferences(saved, tried).map(({ currency, net }) => (
            <View key={currency} style={styles.difference}>
              <Figure signed size="small" minor={inPeriod(net, 'monthly')} currency={currency} />
              <Text size="small">a month, leaving</Text>
              <Figure
                size="small"
                minor={inPeriod(totalsIn(tried, currency).net, 'monthly')}
                currency={currency}
              />
            </View>
          ))}
        </View>
        <View style={styles.buttons}>
          <Button
            look="link"
            title="Reset"
            disabled={saved === tried}
            onPress={() => store.setSwitchedOff(new Set())}
          />
          <Button look="link" title="Done" onPress={() => store.setSwitchedOff(null)} />
        </View>
      </View>
    </Room>
  );
}
