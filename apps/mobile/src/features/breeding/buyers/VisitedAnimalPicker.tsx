import {
  formatLitterName,
  formatLitterTiming,
} from "@faunaday/shared/domains/breeding/formatters/litters";
import { isLivingOwnAnimal } from "@faunaday/shared/domains/breeding/rules/litters";
import {
  listActiveLitters,
  listOwnAnimals,
  type LitterSummary,
} from "@faunaday/shared/domains/breeding/selectors/litters";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";

import { Field, FieldError } from "@/components/forms/Field";
import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Card } from "@/components/ui/Card";
import { ChipGroup, type ChoiceOption } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { AnimalPicker } from "@/features/animals/picker/AnimalPicker";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

const MAX_OWN_ANIMAL_COUNT = 12;

interface AnimalGroup {
  id: string;
  label: string;
  options: ChoiceOption<string>[];
}

function buildOption(animal: AnimalRead, label = animal.name): ChoiceOption<string> {
  return { value: animal.id, label, leading: <AnimalAvatar animal={animal} size={24} /> };
}

/** A visit to a whole litter, or to one that is expected, is booked for its dam. */
function buildLitterGroup(summary: LitterSummary, today: string): AnimalGroup {
  const { id, dam, young } = summary;
  const options = young.filter(isLivingOwnAnimal).map((animal) => buildOption(animal));
  if (dam && isLivingOwnAnimal(dam))
    options.unshift(buildOption(dam, t("breeding.namedDam", { name: dam.name })));
  return {
    id,
    label: joinDetails(formatLitterName(summary), formatLitterTiming(summary, today)),
    options,
  };
}

/** The current and expected litters or, without any, the organisation's own animals. */
function listAnimalGroups(cache: RecordCache, today: string): AnimalGroup[] {
  const litterGroups = listActiveLitters(cache, today)
    .map((summary) => buildLitterGroup(summary, today))
    .filter(({ options }) => options.length > 0);
  if (litterGroups.length > 0) return litterGroups;

  const options = listOwnAnimals(cache, "", today)
    .filter(isLivingOwnAnimal)
    .slice(0, MAX_OWN_ANIMAL_COUNT)
    .map((animal) => buildOption(animal));
  return options.length > 0 ? [{ id: "own", label: t("breeding.ownAnimals"), options }] : [];
}

interface VisitedAnimalPickerProps {
  /** An empty string when nothing is selected. */
  animalId: string;
  error?: string;
  onChange: (animalId: string) => void;
}

export function VisitedAnimalPicker(props: VisitedAnimalPickerProps): ReactNode {
  const { animalId, error, onChange } = props;
  const today = useToday();
  const groups = useCacheSelector((cache) => listAnimalGroups(cache, today));
  const [isSearching, setIsSearching] = useState(false);
  const isInOptions = groups.some(({ options }) => options.some(({ value }) => value === animalId));
  const showsSearch = isSearching || groups.length === 0 || (animalId !== "" && !isInOptions);

  function toggleSearch(): void {
    onChange("");
    setIsSearching(!showsSearch);
  }

  const toggleAction = {
    label: t(showsSearch ? "common.cancel" : "common.search"),
    onPress: toggleSearch,
  };
  return (
    <Section
      title={t("breeding.visit.animal")}
      action={groups.length > 0 ? toggleAction : undefined}
    >
      {showsSearch ? (
        <AnimalPicker {...props} />
      ) : (
        <Card>
          <FieldError message={error} />
          {groups.map(({ id, label, options }) => (
            <Field key={id} label={label}>
              <ChipGroup label={label} options={options} value={animalId} onChange={onChange} />
            </Field>
          ))}
        </Card>
      )}
    </Section>
  );
}
