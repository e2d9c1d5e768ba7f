import { listClientAnimals } from "@faunaday/shared/domains/records/selectors/animals";
import { t } from "@faunaday/shared/i18n/translate";
import { xor } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Chip } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { AnimalPicker } from "@/features/animals/picker/AnimalPicker";
import { useCacheSelector } from "@/stores/records";

interface GuestPickerProps {
  animalIds: readonly string[];
  onChange: (animalIds: string[]) => void;
  error?: string;
}

/** Picks one animal, then offers the same client's other animals. */
export function GuestPicker({ animalIds, onChange, error }: GuestPickerProps): ReactNode {
  const [firstAnimalId = ""] = animalIds;
  const companions = useCacheSelector((cache) => {
    const clientId = cache.getRecord("animals", firstAnimalId)?.clientId;
    const animals = clientId ? listClientAnimals(cache, clientId) : [];
    return animals.filter((animal) => animal.id !== firstAnimalId && !animal.deceasedOn);
  });
  return (
    <>
      <AnimalPicker
        animalId={firstAnimalId}
        error={error}
        onChange={(animalId) => onChange(animalId === "" ? [] : [animalId])}
      >
        {companions.length > 0 && (
          <View
            role="group"
            aria-label={t("boarding.editor.companions")}
            className="flex-row flex-wrap items-center gap-2 px-cardPadding py-2.5"
          >
            <Text variant="secondary">{t("boarding.editor.companionsShort")}</Text>
            {companions.map((animal) => (
              <Chip
                key={animal.id}
                role="checkbox"
                label={animal.name}
                leading={<AnimalAvatar animal={animal} size={24} />}
                isSelected={animalIds.includes(animal.id)}
                onPress={() => onChange(xor(animalIds, [animal.id]))}
              />
            ))}
          </View>
        )}
      </AnimalPicker>
      {companions.map(({ id, name, alertText }) =>
        alertText && animalIds.includes(id) ? (
          <Notice key={id} tone="danger" title={`${name}: ${alertText}`} />
        ) : null,
      )}
    </>
  );
}
