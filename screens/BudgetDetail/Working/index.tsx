import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Figure } from '@/components/Figure';
import { showSheet } from '@/components/Sheet/sheets';
import { Caption, Text } from '@/components/Text';
import { categoriesOfKind, type Budget, type Category, type Period } from '@/lib/domain/budget';
import { PER_PERIOD } from '@/lib/domain/schedule';
import { MEASURE_TITLES, totalsIn, type Measure } from '@/lib/domain/totals';
import { workingOfNet, workingOfSum, type Working, type WorkingLine } from '@/lib/domain/working';
import { STOP_ON_TAB } from '@/lib/platform/browserProps';
import { useStyles } from './styles';

function Line({ line, currency }: { line?: WorkingLine; currency: string }): ReactElement | null {
  const styles = useStyles();
  if (!line) return null;
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text>{line.name}</Text>
        <Caption>{line.formula}</Caption>
      </View>
      <Figure tone="ink" minor={line.minor} currency={currency} style={styles.figure} />
    </View>
  );
}

function WorkingList({ working, currency }: { working: Working; currency: string }): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      {...STOP_ON_TAB}
      data={Array.from({ length: working.lineCount }, (_, index) => index)}
      keyExtractor={String}
      renderItem={({ item }) => <Line line={working.lineAt(item)} currency={currency} />}
      ListHeaderComponent={
        <View style={styles.head}>
          <Figure size="title" minor={working.total} currency={currency} />
          {working.notes.map((note) => (
            <Caption key={note}>{note}</Caption>
          ))}
        </View>
      }
      ListEmptyComponent={<Caption>{`There are no items in ${currency} here yet.`}</Caption>}
      contentContainerStyle={styles.content}
    />
  );
}

function explain(name: string, working: Working, currency: string, period: Period): void {
  showSheet({
    title: `${name}, ${PER_PERIOD[period]}`,
    list: <WorkingList working={working} currency={currency} />,
  });
}

export function explainTotal(budget: Budget, measure: Measure, currency: string, period: Period): void {
  const working =
    measure === 'net'
      ? workingOfNet(totalsIn(budget, currency), period)
      : workingOfSum(categoriesOfKind(budget, measure === 'income' ? 'income' : 'expense'), currency, period);
  explain(MEASURE_TITLES[measure], working, currency, period);
}

export function explainCategory(category: Category, currency: string, period: Period): void {
  explain(category.name, workingOfSum([category], currency, period), currency, period);
}
