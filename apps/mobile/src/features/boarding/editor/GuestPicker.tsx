import { compact, xor } from "es-toolkit";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { AnimalPicker } from "@/features/animals/picker/AnimalPicker";
import { CompanionChips } from "@/features/animals/picker/CompanionChips";
import { useCacheSelector } from "@/stores/records";

interface GuestPickerProps {
  animalIds: readonly string[];
  onChange: (animalIds: string[]) => void;
  error?: string;
}

/** Picks one animal, then offers the same client's other animals. */
export function GuestPicker({ animalIds, onChange, error }: GuestPickerProps): ReactNode {
  const [firstAnimalId = "", ...companionIds] = animalIds;
  const companions = useCacheSelector((cache) =>
    compact(companionIds.map((id) => cache.getRecord("animals", id))),
  );
  return (
    <>
      <AnimalPicker
        animalId={firstAnimalId}
        error={error}
        onChange={(animalId) => onChange(animalId === "" ? [] : [animalId])}
      >
        <CompanionChips
          animalId={firstAnimalId}
          selectedIds={companionIds}
          onToggle={(animalId) => onChange(xor(animalIds, [animalId]))}
        />
      </AnimalPicker>
      {companions.map(({ id, name, alertText }) =>
        alertText ? <Notice key={id} tone="danger" title={`${name}: ${alertText}`} /> : null,
      )}
    </>
  );
}
