import { isLivingOwnAnimal } from "@faunaday/shared/domains/breeding/rules/litters";
import { getLatestGainGrams } from "@faunaday/shared/domains/breeding/selectors/growth";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { formatWeight } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWeightUnit } from "@/stores/workspace";

import { WeightGainBadge } from "./WeightGainBadge";

export function YoungListItem({ animal }: { animal: AnimalRead }): ReactNode {
  const buyer = useRecord("clients", animal.clientId);
  const weightUnit = useWeightUnit();
  const gainGrams = useCacheSelector((cache) => getLatestGainGrams(cache, animal.id));
  const weight =
    animal.weightKg !== null && isLivingOwnAnimal(animal) ? (
      <View className="items-end gap-0.5">
        <Text variant="title">{formatWeight(animal.weightKg, weightUnit)}</Text>
        {gainGrams !== undefined && <WeightGainBadge gainGrams={gainGrams} />}
      </View>
    ) : undefined;

  return (
    <AnimalListItem
      animal={animal}
      subtitle={joinDetails(
        animal.sex !== "unknown" && t(`animals.sexes.${animal.sex}`),
        buyer
          ? t("breeding.handOver.withBuyer", { buyer: formatClientName(buyer) })
          : animal.coatColor,
      )}
      trailing={weight}
      onPress={() => router.push(`/animals/${animal.id}`)}
    />
  );
}
