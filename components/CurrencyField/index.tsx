import { useState } from 'react';
import { View } from 'react-native';
import { CURRENCIES } from '@/lib/domain/money/currencies';
import { IconButton } from '../Button';
import { ChipGroup } from '../Chip';
import { Select } from '../Select';
import { memoControl } from '../memoControl';
import { CurrencyChips } from './CurrencyChips';
import { CurrencySearch } from './CurrencySearch';
import { styles } from './styles';

const OPTIONS = CURRENCIES.map(({ code, name }) => ({ value: code, title: `${code} · ${name}` }));

type Props = {
  label: string;
  value: string;
  onChange: (code: string) => void;
  /** The budget's currencies, offered as chips. */
  inUse?: readonly string[];
};

export const CurrencyField = memoControl(function CurrencyField({
  label,
  value,
  onChange,
  inUse = [],
}: Props) {
  const [searching, setSearching] = useState(false);

  function choose(code: string): void {
    setSearching(false);
    onChange(code);
  }

  const chips = inUse.some((code) => code !== value) && (
    <ChipGroup role="radiogroup" aria-label="Already in this budget" style={styles.chips}>
      <CurrencyChips codes={inUse} value={value} onChange={choose} />
    </ChipGroup>
  );
  const search = (
    <IconButton
      look="bare"
      icon={searching ? 'close' : 'search'}
      label="Search currencies"
      aria-expanded={searching}
      onPress={() => setSearching(!searching)}
    />
  );
  return (
    <View style={styles.field}>
      <Select
        label={label}
        options={OPTIONS}
        value={value}
        onChange={choose}
        shortcuts={chips}
        trailing={search}
      />
      {searching && <CurrencySearch autoFocus onChoose={choose} />}
    </View>
  );
});
