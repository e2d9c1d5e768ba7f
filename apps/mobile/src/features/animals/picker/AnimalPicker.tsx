import { isBookable } from "@faunaday/shared/domains/records/selectors/animals";
import { searchAnimals } from "@faunaday/shared/domains/records/selectors/search";
import { listRecentAnimals } from "@faunaday/shared/domains/scheduling/selectors/recentAnimals";
import { t } from "@faunaday/shared/i18n/translate";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { FieldError } from "@/components/forms/Field";
import { AddListItem } from "@/components/ui/AddListItem";
import { ListCard } from "@/components/ui/Card";
import { SearchInput } from "@/components/ui/SearchInput";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";

import { AnimalListItem } from "../AnimalListItem";
import { NewAnimalSheet } from "./NewAnimalSheet";

const RECENT_COUNT = 3;
const MAX_RESULT_COUNT = 8;

function AnimalSearch({ onSelect }: { onSelect: (animalId: string) => void }): ReactNode {
  const [query, setQuery] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const nowMs = useNowMs();
  const isSearching = query.trim() !== "";
  const animals = useCacheSelector((cache) =>
    isSearching
      ? searchAnimals(cache, query, { limit: MAX_RESULT_COUNT + 1, isIncluded: isBookable })
      : listRecentAnimals(cache, nowMs, RECENT_COUNT),
  );

  return (
    <>
      <SearchInput
        placeholder={t("clients.searchPlaceholder")}
        value={query}
        onChangeText={setQuery}
        autoFocus
      />
      <ListCard>
        {animals.slice(0, MAX_RESULT_COUNT).map((animal) => (
          <AnimalListItem
            key={animal.id}
            animal={animal}
            trailing={null}
            onPress={() => onSelect(animal.id)}
          />
        ))}
        {animals.length > MAX_RESULT_COUNT && (
          <Text variant="secondary" className="p-cardPadding text-center">
            {t("animals.picker.moreResults")}
          </Text>
        )}
        <AddListItem
          title={t("animals.picker.add")}
          subtitle={
            isSearching && animals.length === 0
              ? t("clients.noResults.message", { query: query.trim() })
              : undefined
          }
          iconSize={44}
          onPress={() => setIsAdding(true)}
        />
      </ListCard>
      <NewAnimalSheet
        isOpen={isAdding}
        query={query}
        onClose={() => setIsAdding(false)}
        onCreate={onSelect}
      />
    </>
  );
}

interface AnimalPickerProps {
  /** An empty string when nothing is selected. */
  animalId: string;
  onChange: (animalId: string) => void;
  error?: string;
  /** Shown in the card, under the selected animal. */
  children?: ReactNode;
}

/** One search that picks client and animal together. It collapses to a row once one is chosen. */
export function AnimalPicker({
  animalId,
  onChange,
  error,
  children,
}: AnimalPickerProps): ReactNode {
  const animal = useRecord("animals", animalId);

  if (animal) {
    return (
      <ListCard>
        <View>
          <AnimalListItem
            animal={animal}
            action={<TextButton label={t("common.change")} onPress={() => onChange("")} />}
          />
          {children}
        </View>
      </ListCard>
    );
  }
  return (
    <View className="gap-2.5">
      <AnimalSearch onSelect={onChange} />
      <FieldError message={error} />
    </View>
  );
}
