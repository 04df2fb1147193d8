import { memo } from 'react';
import { View } from 'react-native';
import { Figure } from '@/components/Figure';
import { Icon, IconTile } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Caption, Text } from '@/components/Text';
import type { Category } from '@/lib/domain/budget';
import { iconOf } from '@/lib/domain/presets/library';
import { inPeriod } from '@/lib/domain/schedule';
import { counted } from '@/lib/domain/text';
import { MEASURE_OF_KIND } from '@/lib/domain/totals';
import { useRoom } from '@/lib/theme/room';
import { sameRowProps, type Subtotal } from '../rows';
import type { Commands } from '../useCommands';
import { ROW_INSET, RowControl } from './RowControl';
import { useStyles } from './styles';

/** A name wraps down to this width before its figure moves to a line of its own. */
const NAME_WIDTH = 150;

type Props = {
  category: Category;
  subtotals: readonly Subtotal[];
  expanded: boolean;
  /** Whether shares must say which currency they are of. */
  severalCurrencies: boolean;
  /** Undefined outside what-if. */
  on: boolean | undefined;
  onToggle: (id: string) => void;
  commands: Commands;
};

export const CategoryRow = memo(function CategoryRow({
  category,
  subtotals,
  expanded,
  severalCurrencies,
  on,
  onToggle,
  commands,
}: Props) {
  const styles = useStyles();
  const { fontScale } = useRoom();
  const { id, name, kind, color, items } = category;
  const lines = subtotals.map(({ currency, yearly, label }) => ({
    currency,
    monthly: inPeriod(yearly, 'monthly'),
    share:
      yearly > 0n ? `${label} of ${severalCurrencies ? `${currency} ` : ''}${MEASURE_OF_KIND[kind]}` : '',
  }));
  const [first, ...others] = lines;
  const count = items.length ? counted(items.length, 'item') : 'No items yet';
  const showMenu = (): void => commands.showCategoryMenu(id);

  return (
    <View style={[styles.top, !expanded && styles.closed]}>
      <View style={styles.parts}>
        <Tap
          aria-expanded={expanded}
          repeatable
          onPress={() => onToggle(id)}
          onLongPress={showMenu}
          style={styles.main}
        >
          <View style={styles.spread}>
            <View style={[styles.name, { flexBasis: NAME_WIDTH * fontScale }]}>
              <IconTile name={iconOf(category)} color={color} />
              <Text
                size="lead"
                medium
                tone={on === false ? 'soft' : 'ink'}
                style={on === false && styles.off}
              >
                {name}
              </Text>
            </View>
            {first && (
              <Figure
                size="lead"
                inset={ROW_INSET}
                minor={first.monthly}
                currency={first.currency}
                style={styles.end}
              />
            )}
          </View>
          <View style={styles.spread}>
            <View style={styles.count}>
              <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={14} />
              <Caption>{count}</Caption>
            </View>
            <Caption style={styles.end}>{first?.share}</Caption>
          </View>
          {others.map(({ currency, monthly, share }) => (
            <View key={currency} style={styles.end}>
              <Figure size="lead" inset={ROW_INSET} minor={monthly} currency={currency} />
              <Caption>{share}</Caption>
            </View>
          ))}
        </Tap>
        <RowControl
          name={name}
          on={on}
          onSwitch={(next) => commands.switchItems(items, next)}
          onMenu={showMenu}
        />
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${subtotals[0]?.percent ?? 0}%`, backgroundColor: color }]} />
      </View>
    </View>
  );
}, sameRowProps);
