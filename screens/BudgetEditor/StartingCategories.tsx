import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { Caption, Label } from '@/components/Text';
import { memoControl } from '@/components/memoControl';
import { PRESETS, STARTING_SETS } from '@/lib/domain/presets/library';
import { styles } from './styles';

type Props = { chosen: readonly string[]; onChange: (keys: readonly string[]) => void };

export const StartingCategories = memoControl(function StartingCategories({ chosen, onChange }: Props) {
  const [showAll, setShowAll] = useState(false);
  const [setName, setSetName] = useState<string>();
  // A category that a set ticked stays on show after it is unticked, so that chips do not jump.
  const [revealed, setRevealed] = useState<readonly string[]>([]);
  const extras = PRESETS.filter(({ key, starter }) => !starter && (showAll || revealed.includes(key)));
  const shown = [...PRESETS.filter(({ starter }) => starter), ...extras];

  /** Swaps the last set's categories for this one's, and keeps those ticked by hand. */
  function chooseSet(name: string, keys: readonly string[]): void {
    const previous = STARTING_SETS.find((set) => set.name === setName)?.presets ?? [];
    const kept = chosen.filter((key) => !previous.includes(key));
    const next = name === setName ? kept : [...new Set([...kept, ...keys])];
    setSetName(name === setName ? undefined : name);
    setRevealed(next);
    onChange(next);
  }

  return (
    <>
      <View style={styles.group}>
        <Label heading={2}>Start from</Label>
        <ChipGroup>
          {STARTING_SETS.map(({ name, presets }) => (
            <Chip
              key={name}
              title={name}
              selected={name === setName}
              onPress={() => chooseSet(name, presets)}
            />
          ))}
        </ChipGroup>
      </View>
      <View style={styles.group}>
        <Label heading={2}>Starting categories</Label>
        <ChipGroup>
          {shown.map(({ key, categoryName, color }) => (
            <Chip
              key={key}
              role="checkbox"
              title={categoryName}
              color={color}
              checked={chosen.includes(key)}
              onPress={() =>
                onChange(chosen.includes(key) ? chosen.filter((other) => other !== key) : [...chosen, key])
              }
            />
          ))}
          {!showAll && (
            <Button look="link" icon="add" title="More categories" onPress={() => setShowAll(true)} />
          )}
        </ChipGroup>
        <Caption>Optional. You can add, rename and delete categories later.</Caption>
      </View>
    </>
  );
});
