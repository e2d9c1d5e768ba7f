import { findReservation } from "@faunaday/shared/domains/breeding/selectors/buyers";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { useState, type ReactNode } from "react";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListCard } from "@/components/ui/Card";
import { Shortcut, ShortcutRow } from "@/components/ui/Shortcut";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { getHealthKindIcon } from "@/features/health/healthOptions";
import { useCacheSelector } from "@/stores/records";

import { openLitterHealthForm } from "../navigation";

function HandOverOption({
  animal,
  onPress,
}: {
  animal: AnimalRead;
  onPress: () => void;
}): ReactNode {
  const client = useCacheSelector((cache) => findReservation(cache, animal)?.client);
  const subtitle = client
    ? t("litterBuyers.reservedFor", { buyer: formatClientName(client) })
    : animal.coatColor;
  return <AnimalListItem animal={animal} subtitle={subtitle} onPress={onPress} />;
}

interface LitterShortcutsProps {
  litterId: string;
  remainingYoung: readonly AnimalRead[];
}

export function LitterShortcuts({ litterId, remainingYoung }: LitterShortcutsProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openHandOver(animalId: string): void {
    setIsSheetOpen(false);
    router.push(`/animals/${animalId}/hand-over`);
  }

  return (
    <ShortcutRow>
      <Shortcut
        icon={getHealthKindIcon("parasite_treatment")}
        label={t("breeding.health.worming")}
        onPress={() => openLitterHealthForm({ litterId, kind: "parasite_treatment" })}
      />
      <Shortcut
        icon={getHealthKindIcon("vaccination")}
        label={t("health.kinds.vaccination")}
        onPress={() => openLitterHealthForm({ litterId, kind: "vaccination" })}
      />
      <Shortcut
        icon={HeartHandshake}
        label={t("breeding.handOver.title")}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title={t("breeding.handOver.choose")}
        onClose={() => setIsSheetOpen(false)}
      >
        <ListCard>
          {remainingYoung.map((animal) => (
            <HandOverOption
              key={animal.id}
              animal={animal}
              onPress={() => openHandOver(animal.id)}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </ShortcutRow>
  );
}
