import {
  listParentCandidates,
  type ParentCriteria,
} from "@faunaday/shared/domains/breeding/selectors/pedigree";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { useState, type ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { AddListItem } from "@/components/ui/AddListItem";
import { ListCard } from "@/components/ui/Card";
import { ListItem } from "@/components/ui/ListItem";
import { SearchInput } from "@/components/ui/SearchInput";
import { Text } from "@/components/ui/Text";
import { formatBreed } from "@/features/animals/animalOptions";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

const MAX_RESULT_COUNT = 6;

interface ParentSearchProps {
  criteria: ParentCriteria;
  onSelect: (animalId: string) => void;
  onAdd: (name: string) => void;
}

export function ParentSearch({ criteria, onSelect, onAdd }: ParentSearchProps): ReactNode {
  const [query, setQuery] = useState("");
  const today = useToday();
  const name = query.trim();
  const candidates = useCacheSelector((cache) =>
    listParentCandidates(cache, criteria, { query, today, maxCount: MAX_RESULT_COUNT + 1 }),
  );

  return (
    <>
      <SearchInput
        placeholder={t("breeding.parents.searchPlaceholder")}
        value={query}
        onChangeText={setQuery}
      />
      <ListCard>
        <AddListItem
          title={
            name
              ? t("breeding.parents.newNamed", { name })
              : t(`breeding.parents.new.${criteria.role}`)
          }
          subtitle={t("breeding.parents.newHint")}
          iconSize={44}
          onPress={() => onAdd(name)}
        />
        {candidates.slice(0, MAX_RESULT_COUNT).map(({ animal, isDescendant }) => (
          <ListItem
            key={animal.id}
            title={animal.name}
            titleColor={isDescendant ? "textMuted" : undefined}
            subtitle={
              isDescendant
                ? t("breeding.parents.descendant")
                : joinDetails(animal.coatColor ?? formatBreed(animal), animal.registrationNumber)
            }
            leading={<AnimalAvatar animal={animal} />}
            trailing={null}
            onPress={isDescendant ? undefined : () => onSelect(animal.id)}
          />
        ))}
        {candidates.length > MAX_RESULT_COUNT && (
          <Text variant="secondary" className="p-cardPadding text-center">
            {t("breeding.moreResults")}
          </Text>
        )}
      </ListCard>
    </>
  );
}
