import type { ReactElement } from 'react';
import type { Suggestion } from '@/lib/domain/presets/suggestions';
import { RowGroup } from '../Card';
import { OptionRow } from '../OptionRow';

type Props = {
  suggestions: readonly Suggestion[];
  describe: (suggestion: Suggestion) => string;
  onChoose: (suggestion: Suggestion) => void;
};

export function Suggestions({ suggestions, describe, onChoose }: Props): ReactElement | null {
  if (!suggestions.length) return null;
  return (
    <RowGroup role="group" aria-label="Suggestions">
      {suggestions.map((suggestion, place) => (
        <OptionRow
          key={place}
          title={suggestion.name}
          detail={describe(suggestion)}
          onPress={() => onChoose(suggestion)}
        />
      ))}
    </RowGroup>
  );
}
