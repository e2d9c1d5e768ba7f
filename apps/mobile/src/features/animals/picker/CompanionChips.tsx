import { isBookable, listClientAnimals } from "@faunaday/shared/domains/records/selectors/animals";
import { t } from "@faunaday/shared/i18n/translate";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useCacheSelector } from "@/stores/records";

interface CompanionChipsProps {
  animalId: string;
  selectedIds: readonly string[];
  onToggle: (animalId: string) => void;
}

/** Offers the other animals of animalId's client. Renders nothing if there are none. */
export function CompanionChips({
  animalId,
  selectedIds,
  onToggle,
}: CompanionChipsProps): ReactNode {
  const companions = useCacheSelector((cache) => {
    const clientId = cache.getRecord("animals", animalId)?.clientId;
    const animals = clientId ? listClientAnimals(cache, clientId) : [];
    return animals.filter((animal) => animal.id !== animalId && isBookable(animal));
  });
  if (companions.length === 0) return null;

  return (
    <View className="mx-cardPadding flex-row flex-wrap items-center gap-2 border-t border-border py-2.5">
      <Text variant="label" className="mr-1">
        {t("animals.picker.also")}
      </Text>
      {companions.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          leading={<Icon icon={Plus} color="heading" size={15} />}
          isSelected={selectedIds.includes(id)}
          onPress={() => onToggle(id)}
        />
      ))}
    </View>
  );
}
