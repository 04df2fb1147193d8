import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Caption, Label } from '@/components/Text';
import type { Period } from '@/lib/domain/budget';
import { formatMoney } from '@/lib/domain/money/format';
import { inPeriod, PERIOD_TITLES } from '@/lib/domain/schedule';
import { MEASURE_TITLES, MEASURES, type CurrencyTotals } from '@/lib/domain/totals';
import { TYPE_SIZES } from '@/lib/theme/metrics';
import { CARD_INSET, figureWidth, useRoom } from '@/lib/theme/room';
import { useStyles } from './styles';
import { Total, type TotalsProps } from './Total';

const ROW_TITLE_WIDTH = 62;
const TITLE_LETTER_WIDTH = 8.4;
const COLUMN_GAP = 4;
const SMALL = { size: 'small' } as const;

type Column = { period: Period; width: number };

function widthOf(totals: CurrencyTotals, period: Period): number {
  const figures = MEASURES.map((measure) =>
    figureWidth(formatMoney(inPeriod(totals[measure], period), totals.currency)),
  );
  return (
    Math.max(PERIOD_TITLES[period].length * TITLE_LETTER_WIDTH, Math.max(...figures) * TYPE_SIZES.small) +
    COLUMN_GAP
  );
}

/** Fills a table with columns until the next would not fit, then starts another. */
function inTables(columns: readonly Column[], room: number): Column[][] {
  const tables: Column[][] = [];
  let used = Infinity;
  for (const column of columns) {
    if (used + column.width > room) {
      tables.push([]);
      used = 0;
    }
    tables[tables.length - 1]?.push(column);
    used += column.width;
  }
  return tables;
}

/** One currency's totals, with a column for each period. */
export function PeriodTable({
  periods,
  ...props
}: TotalsProps & { periods: readonly Period[] }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useRoom();
  const { totals } = props;
  const rowTitle = { width: ROW_TITLE_WIDTH * fontScale };
  const room = width - CARD_INSET - rowTitle.width;
  const tables = inTables(
    periods.map((period) => ({ period, width: widthOf(totals, period) * fontScale })),
    room,
  );

  return (
    <Card style={styles.card}>
      {tables.map((columns, index) => {
        // A lone column too wide to stand beside its titles goes under them.
        const stacked = columns.some((column) => column.width > room);
        const row = stacked ? styles.stackedRow : styles.tableRow;
        const share = (column: Column): object =>
          stacked ? styles.end : { flexGrow: 1, flexBasis: column.width, alignItems: 'flex-end' };
        return (
          <View key={index} style={[styles.table, index > 0 && styles.ruled]}>
            <View aria-hidden style={row}>
              <Label tone="brand" style={rowTitle}>
                {totals.currency}
              </Label>
              {columns.map((column) => (
                <View key={column.period} style={share(column)}>
                  <Label>{PERIOD_TITLES[column.period]}</Label>
                </View>
              ))}
            </View>
            {MEASURES.map((measure) => (
              <View key={measure} style={row}>
                <Caption aria-hidden style={rowTitle}>
                  {MEASURE_TITLES[measure]}
                </Caption>
                {columns.map((column) => (
                  <Total
                    key={column.period}
                    {...props}
                    measure={measure}
                    period={column.period}
                    figure={SMALL}
                    style={share(column)}
                  />
                ))}
              </View>
            ))}
          </View>
        );
      })}
    </Card>
  );
}
