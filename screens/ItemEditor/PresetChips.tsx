import { Chip, ChipStrip } from '@/components/Chip';
import { memoControl } from '@/components/memoControl';
import type { Budget } from '@/lib/domain/budget';
import type { CategoryFields } from '@/lib/domain/edits';
import { presetChips, type Suggestion } from '@/lib/domain/presets/suggestions';

type Props = {
  budget: Budget;
  category: CategoryFields;
  currencies: readonly string[];
  onChoose: (preset: Suggestion) => void;
};

export const PresetChips = memoControl(function PresetChips({
  budget,
  category,
  currencies,
  onChoose,
}: Props) {
  const presets = presetChips(budget, category, currencies);
  if (!presets.length) return null;
  return (
    <ChipStrip key={category.name}>
      {presets.map((preset) => (
        <Chip
          key={preset.name}
          title={preset.name}
          label={preset.used ? `${preset.name}, already in this budget` : preset.name}
          color={category.color}
          faded={preset.used}
          onPress={() => onChoose(preset)}
        />
      ))}
    </ChipStrip>
  );
});
