import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { searchPresets, type Preset } from '@/lib/domain/presets/library';
import { FieldMessage } from '../Field';
import { SearchInput } from '../Field/SearchInput';
import { IconTile } from '../Icon';
import { OptionRow } from '../OptionRow';
import { showSheet, thenClose } from '../Sheet/sheets';

type RowProps = { preset: Preset; inBudget: boolean; onChoose: (preset: Preset) => void };

const PresetRow = memo(function PresetRow({ preset, inBudget, onChoose }: RowProps) {
  const kind = preset.kind === 'income' ? 'Income' : 'Expense';
  return (
    <OptionRow
      title={preset.categoryName}
      detail={inBudget ? `${kind} · already in this budget` : kind}
      leading={<IconTile name={preset.icon} color={preset.color} />}
      onPress={() => onChoose(preset)}
    />
  );
});

type Props = { inBudget: ReadonlySet<Preset | undefined>; onChoose: (preset: Preset) => void };

/** The preset categories, those that the budget lacks first. */
function PresetPicker({ inBudget, onChoose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const found = searchPresets(query);
  if (!query.trim()) found.sort((a, b) => Number(inBudget.has(a)) - Number(inBudget.has(b)));
  return (
    <View>
      <SearchInput
        label="Search presets"
        placeholder="Pets, school, petrol…"
        value={query}
        onChangeText={setQuery}
      />
      {found.map((preset) => (
        <PresetRow key={preset.key} preset={preset} inBudget={inBudget.has(preset)} onChoose={onChoose} />
      ))}
      {found.length === 0 && <FieldMessage hint="No preset matches that." />}
    </View>
  );
}

export function showPresetPicker(
  inBudget: readonly (Preset | undefined)[],
  onChoose: (preset: Preset) => void,
): void {
  showSheet({
    title: 'Category presets',
    content: <PresetPicker inBudget={new Set(inBudget)} onChoose={thenClose(onChoose)} />,
  });
}
