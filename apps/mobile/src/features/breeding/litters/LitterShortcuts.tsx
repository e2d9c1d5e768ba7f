import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead, HealthRecordKind } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { useState, type ReactNode } from "react";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListCard } from "@/components/ui/Card";
import { Shortcut, ShortcutRow } from "@/components/ui/Shortcut";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { HEALTH_KIND_ICONS } from "@/features/health/healthOptions";

interface LitterShortcutsProps {
  litterId: string;
  remainingYoung: readonly AnimalRead[];
}

export function LitterShortcuts({ litterId, remainingYoung }: LitterShortcutsProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openHealthForm(kind: HealthRecordKind): void {
    router.push({ pathname: "/litters/[litterId]/health", params: { litterId, kind } });
  }

  function openHandOver(animalId: string): void {
    setIsSheetOpen(false);
    router.push(`/animals/${animalId}/hand-over`);
  }

  return (
    <ShortcutRow>
      <Shortcut
        icon={HEALTH_KIND_ICONS.parasite_treatment}
        label={t("breeding.health.worming")}
        onPress={() => openHealthForm("parasite_treatment")}
      />
      <Shortcut
        icon={HEALTH_KIND_ICONS.vaccination}
        label={t("health.kinds.vaccination")}
        onPress={() => openHealthForm("vaccination")}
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
            <AnimalListItem
              key={animal.id}
              animal={animal}
              subtitle={animal.coatColor}
              onPress={() => openHandOver(animal.id)}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </ShortcutRow>
  );
}
