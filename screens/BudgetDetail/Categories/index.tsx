import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Label } from '@/components/Text';
import { periodsSwitchedOn, type Budget, type Item } from '@/lib/domain/budget';
import { PERIODS } from '@/lib/domain/schedule';
import { currenciesOf, MEASURE_OF_KIND, MEASURE_TITLES } from '@/lib/domain/totals';
import type { Row } from '../rows';
import type { BudgetDetail } from '../useBudgetDetail';
import type { Commands } from '../useCommands';
import { CategoryFooter } from './CategoryFooter';
import { CategoryRow } from './CategoryRow';
import { ItemRow } from './ItemRow';
import { useStyles } from './styles';

export function useRowRenderer(
  budget: Budget,
  detail: BudgetDetail,
  commands: Commands,
): (entry: { item: Row }) => ReactElement {
  const styles = useStyles();
  const { switchedOff, anyExpanded, view } = detail;
  const periods = PERIODS.filter(
    (period) => period === 'monthly' || periodsSwitchedOn(budget).includes(period),
  );
  const severalCurrencies = currenciesOf(budget).length > 1;
  const anyOn = (items: readonly Item[]): boolean | undefined =>
    switchedOff && items.length ? items.some(({ id }) => !switchedOff.has(id)) : undefined;

  return function renderRow({ item: row }) {
    switch (row.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <Label heading={2}>{MEASURE_TITLES[MEASURE_OF_KIND[row.kind]]}</Label>
            {row.first && (
              <Button
                look="link"
                title={anyExpanded ? 'Collapse all' : 'Expand all'}
                onPress={() => view.expandAll(!anyExpanded)}
              />
            )}
          </View>
        );
      case 'category':
        return (
          <CategoryRow
            category={row.category}
            subtotals={row.subtotals}
            expanded={row.expanded}
            severalCurrencies={severalCurrencies}
            on={anyOn(row.category.items)}
            onToggle={view.toggleCategory}
            commands={commands}
          />
        );
      case 'item':
        return <ItemRow item={row.item} on={anyOn([row.item])} commands={commands} />;
      case 'footer':
        return (
          <CategoryFooter
            category={row.category}
            subtotals={row.subtotals}
            periods={periods}
            commands={commands}
          />
        );
    }
  };
}
