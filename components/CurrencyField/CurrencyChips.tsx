import type { ReactElement } from 'react';
import { currencyOf } from '@/lib/domain/money/currencies';
import { Chip } from '../Chip';

type Props = { codes: readonly string[]; value: string | null; onChange: (code: string) => void };

export function CurrencyChips({ codes, value, onChange }: Props): ReactElement[] {
  return codes.map((code) => (
    <Chip
      key={code}
      role="radio"
      title={code}
      label={`${code}, ${currencyOf(code).name}`}
      checked={code === value}
      onPress={() => onChange(code)}
    />
  ));
}
