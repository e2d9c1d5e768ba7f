import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import Columns2 from "lucide-react-native/icons/columns-2";
import { useState, type ReactNode } from "react";

import { Shortcut } from "@/components/ui/Shortcut";
import { useAccess } from "@/stores/access";

import { MediaSourceSheet } from "./MediaSourceSheet";

export function AnimalMediaShortcuts({ animal }: { animal: AnimalRead }): ReactNode {
  const access = useAccess();
  const [isAdding, setIsAdding] = useState(false);
  if (animal.deletedAt) return null;

  return (
    <>
      <Shortcut icon={Camera} label={t("media.add")} onPress={() => setIsAdding(true)} />
      {access.grooming && !animal.deceasedOn && (
        <Shortcut
          icon={Columns2}
          label={t("media.pair.shortcut")}
          onPress={() => router.push(`/animals/${animal.id}/before-after`)}
        />
      )}
      <MediaSourceSheet
        isOpen={isAdding}
        target={{ animalId: animal.id }}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}
