import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Caption, Label } from '@/components/Text';
import type { Period } from '@/lib/domain/budget';
import { formatMoney } from '@/lib/domain/money/format';
import { inPeriod, PERIOD_TITLES } from '@/lib/domain/schedule';
import { MEASURE_TITLES, MEASURES } from '@/lib/domain/totals';
import { TYPE_SIZES } from '@/lib/theme/metrics';
import { CARD_INSET, figureWidth, useRoom } from '@/lib/theme/room';
import { useStyles } from './styles';
import { Total, type TotalsProps } from './Total';

const ROW_TITLE_WIDTH = 62;
const COLUMN_TITLE_WIDTH = 76;
const COLUMN_GAP = 6;
const SMALL = { size: 'small' } as const;

/** Splits the periods into as few tables as the width allows, of even size. */
function inTables(periods: readonly Period[], columnsThatFit: number): Period[][] {
  const count = Math.ceil(periods.length / Math.max(1, columnsThatFit));
  const size = Math.ceil(periods.length / count);
  return Array.from({ length: count }, (_, index) => periods.slice(index * size, (index + 1) * size));
}

/** A column for each period. Columns that do not fit start another table below. */
export function PeriodTable({
  periods,
  ruled,
  ...props
}: TotalsProps & { periods: readonly Period[]; ruled?: boolean }): ReactElement[] {
  const styles = useStyles();
  const { width, fontScale } = useRoom();
  const { totals } = props;
  const figures = periods.flatMap((period) =>
    MEASURES.map((measure) => formatMoney(inPeriod(totals[measure], period), totals.currency)),
  );
  const columnWidth =
    Math.max(COLUMN_TITLE_WIDTH, Math.max(...figures.map(figureWidth)) * TYPE_SIZES.small + COLUMN_GAP) *
    fontScale;
  const rowTitle = { width: ROW_TITLE_WIDTH * fontScale };
  const columnsThatFit = Math.floor((width - CARD_INSET - rowTitle.width) / columnWidth);
  const stacked = columnsThatFit < 1;

  return inTables(periods, columnsThatFit).map((columns, index) => (
    <View key={index} style={[styles.table, (ruled || index > 0) && styles.ruled]}>
      <View aria-hidden style={styles.tableRow}>
        {!stacked && <View style={rowTitle} />}
        {columns.map((period) => (
          <Label key={period} style={styles.columnTitle}>
            {PERIOD_TITLES[period]}
          </Label>
        ))}
      </View>
      {MEASURES.map((measure) => (
        <View key={measure} style={stacked ? styles.stackedRow : styles.tableRow}>
          <Caption aria-hidden style={!stacked && rowTitle}>
            {MEASURE_TITLES[measure]}
          </Caption>
          {columns.map((period) => (
            <Total
              key={period}
              {...props}
              measure={measure}
              period={period}
              figure={SMALL}
              style={stacked ? styles.end : styles.cell}
            />
          ))}
        </View>
      ))}
    </View>
  ));
}
