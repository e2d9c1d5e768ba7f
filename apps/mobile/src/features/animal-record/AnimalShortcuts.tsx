import { isLivingOwnAnimal } from "@faunaday/shared/domains/breeding/rules/litters";
import { isBookable } from "@faunaday/shared/domains/records/selectors/animals";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Syringe from "lucide-react-native/icons/syringe";
import Weight from "lucide-react-native/icons/weight";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Shortcut, ShortcutRow } from "@/components/ui/Shortcut";
import { useBookingAction } from "@/features/boarding/useBookingAction";
import { useLitterSummary } from "@/features/breeding/litters/useLitterSummary";
import { openNewHealthRecord, openNewWeightEntry } from "@/features/health/healthNavigation";
import { useHasHealthShortcuts } from "@/features/health/useHasHealthShortcuts";
import { AnimalMediaShortcuts } from "@/features/media/AnimalMediaShortcuts";

const BUTTON_PROPS = { variant: "secondary", size: "small", className: "flex-1" } as const;

export function AnimalShortcuts({ animal }: { animal: AnimalRead }): ReactNode {
  const bookingAction = useBookingAction();
  const isNewborn =
    useLitterSummary(animal.litterId)?.status === "current" && isLivingOwnAnimal(animal);
  const hasHealthShortcuts = useHasHealthShortcuts();
  return (
    <View className="gap-2.5">
      <ShortcutRow>
        {isNewborn && (
          <Shortcut
            icon={Weight}
            label={t("breeding.weights.weigh")}
            isPrimary
            onPress={() => router.push(`/litters/${animal.litterId}/weights?animalId=${animal.id}`)}
          />
        )}
        {isBookable(animal) && (
          <Shortcut
            icon={bookingAction.icon}
            label={bookingAction.shortLabel}
            isPrimary={!isNewborn}
            onPress={() => bookingAction.openEditor(animal.id)}
          />
        )}
        <AnimalMediaShortcuts animal={animal} />
      </ShortcutRow>
      {hasHealthShortcuts && (
        <View className="flex-row gap-2.5">
          <Button
            {...BUTTON_PROPS}
            icon={Syringe}
            label={t("health.shortcuts.vaccine")}
            onPress={() => openNewHealthRecord({ animalId: animal.id })}
          />
          {!isNewborn && (
            <Button
              {...BUTTON_PROPS}
              icon={Weight}
              label={t("health.shortcuts.weight")}
              onPress={() => openNewWeightEntry(animal.id)}
            />
          )}
        </View>
      )}
    </View>
  );
}
