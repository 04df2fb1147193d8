import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { Tap } from '@/components/Tap';
import { Label } from '@/components/Text';
import type { Category, Period } from '@/lib/domain/budget';
import { inPeriod, PERIOD_TITLES } from '@/lib/domain/schedule';
import { sameRowProps, type Subtotal } from '../rows';
import type { Commands } from '../useCommands';
import { useStyles } from './styles';

type Props = {
  category: Category;
  subtotals: readonly Subtotal[];
  periods: readonly Period[];
  commands: Commands;
};

export const CategoryFooter = memo(function CategoryFooter({
  category: { id, name, items },
  subtotals,
  periods,
  commands,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      {items.length > 0 &&
        subtotals.map(({ currency, yearly }) => (
          <View key={currency} style={[styles.periods, styles.ruled]}>
            {periods.map((period) => (
              <Tap
                key={period}
                accessibilityHint="Shows how it is worked out"
                onPress={() => commands.showCategoryWorking(id, currency, period)}
                style={periods.length === 1 && styles.subtotal}
              >
                <Label>{periods.length === 1 ? 'Subtotal' : PERIOD_TITLES[period]}</Label>
                <Figure size="small" minor={inPeriod(yearly, period)} currency={currency} />
              </Tap>
            ))}
          </View>
        ))}
      <View style={styles.links}>
        <Button
          look="link"
          icon="add"
          title="Add item"
          label={`Add item to ${name}`}
          onPress={() => commands.addItem(id)}
        />
        <Button
          look="link"
          icon="list-outline"
          title="Fill in"
          label={`Fill in ${name}`}
          onPress={() => commands.openWorksheet(id)}
        />
      </View>
    </View>
  );
}, sameRowProps);
