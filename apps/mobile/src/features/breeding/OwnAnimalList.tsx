import { formatLitterName } from "@faunaday/shared/domains/breeding/formatters/litters";
import { listOwnAnimals } from "@faunaday/shared/domains/breeding/selectors/litters";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { formatAge } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { RecordList } from "@/components/layout/RecordList";
import { EmptyState } from "@/components/ui/EmptyState";
import { SearchInput } from "@/components/ui/SearchInput";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { formatBreed } from "@/features/animals/animalOptions";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { contentWidth } from "@/theme/tokens";

import { useLitterSummary } from "./litters/useLitterSummary";
import { openNewOwnAnimal } from "./navigation";

function OwnAnimalRow({ animal }: { animal: AnimalRead }): ReactNode {
  const today = useToday();
  const birthLitter = useLitterSummary(animal.litterId);
  const age = animal.birthDate && formatAge(animal.birthDate, today);

  return (
    <AnimalListItem
      animal={animal}
      subtitle={joinDetails(
        animal.sex !== "unknown" && t(`animals.sexes.${animal.sex}`),
        !animal.deceasedOn && age,
        birthLitter?.status === "current" ? formatLitterName(birthLitter) : formatBreed(animal),
      )}
      onPress={() => router.push(`/animals/${animal.id}`)}
    />
  );
}

export function OwnAnimalList(): ReactNode {
  const [query, setQuery] = useState("");
  const today = useToday();
  const animals = useCacheSelector((cache) => listOwnAnimals(cache, query, today));
  const isSearching = query.trim() !== "";

  const emptyState = (
    <EmptyState
      artwork={isSearching ? "rabbit" : "dog"}
      title={t(isSearching ? "clients.noResults.title" : "breeding.animals.emptyTitle")}
      message={t(isSearching ? "breeding.animals.noResults" : "breeding.animals.emptyMessage", {
        query: query.trim(),
      })}
      action={{ label: t("animals.add"), icon: Plus, onPress: openNewOwnAnimal }}
    />
  );

  return (
    <>
      {(animals.length > 0 || query !== "") && (
        <View className="w-full self-center px-5 pt-3" style={{ maxWidth: contentWidth.page }}>
          <SearchInput
            placeholder={t("breeding.animals.searchPlaceholder")}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <RecordList
        isOneCard
        records={animals}
        emptyState={emptyState}
        renderRecord={(animal) => <OwnAnimalRow animal={animal} />}
      />
    </>
  );
}
