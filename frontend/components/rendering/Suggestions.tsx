import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui';

interface SuggestionsProps {
  suggestions: readonly string[];
  onSelect: (suggestion: string) => void;
}

export function Suggestions({ suggestions, onSelect }: SuggestionsProps): ReactElement {
  return (
    <ChipRow>
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} variant="card" onPress={() => onSelect(suggestion)} />
      ))}
    </ChipRow>
  );
}
