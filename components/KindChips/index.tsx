import type { ReactElement } from 'react';
import { KINDS, type Kind } from '@/lib/domain/budget';
import { Chip, ChipGroup } from '../Chip';

const TITLES: Record<Kind, string> = { income: 'Income', expense: 'Expense' };

export function KindChips({
  value,
  onChange,
}: {
  value: Kind;
  onChange: (kind: Kind) => void;
}): ReactElement {
  return (
    <ChipGroup role="radiogroup" aria-label="Kind">
      {KINDS.map((kind) => (
        <Chip
          key={kind}
          role="radio"
          title={TITLES[kind]}
          checked={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipGroup>
  );
}
