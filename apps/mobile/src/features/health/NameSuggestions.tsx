import { normaliseHealthRecordName } from "@faunaday/shared/domains/records/rules/health";
import { createTextMatcher, foldText } from "@faunaday/shared/domains/records/rules/textSearch";
import { uniqBy } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";

const MAX_SUGGESTION_COUNT = 6;

interface NameSuggestionsProps {
  /** In order of relevance. */
  names: readonly string[];
  typedName: string;
  onSelect: (name: string) => void;
}

export function NameSuggestions({ names, typedName, onSelect }: NameSuggestionsProps): ReactNode {
  const matchesText = createTextMatcher(typedName);
  const suggestions = uniqBy(names, normaliseHealthRecordName)
    .filter((name) => name !== typedName && matchesText(foldText(name)))
    .slice(0, MAX_SUGGESTION_COUNT);

  if (suggestions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {suggestions.map((name) => (
        <Chip key={name} label={name} onPress={() => onSelect(name)} />
      ))}
    </View>
  );
}
