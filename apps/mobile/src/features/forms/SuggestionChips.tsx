import { normalizeSearchText } from '@spineout/logic';
import type { ReactNode } from 'react';
import { FilterChip, FilterChipRow } from '@/components';

const MAX_SUGGESTION_COUNT = 12;

interface SuggestionChipsProps {
  suggestions: readonly string[];
  text: string;
  onSelect: (suggestion: string) => void;
}

/** Offers the `suggestions` that complete `text`, below a free-text field. */
export function SuggestionChips({ suggestions, text, onSelect }: SuggestionChipsProps): ReactNode {
  const normalizedText = normalizeSearchText(text.trim());
  const matches = suggestions
    .filter(
      (suggestion) =>
        suggestion !== text && normalizeSearchText(suggestion).includes(normalizedText),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  if (matches.length === 0) return null;

  return (
    <FilterChipRow>
      {matches.map((match) => (
        <FilterChip key={match} label={match} role="button" onPress={() => onSelect(match)} />
      ))}
    </FilterChipRow>
  );
}
