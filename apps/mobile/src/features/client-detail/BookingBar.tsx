import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { formatBreed } from "@/features/animals/animalOptions";
import { useBookingAction } from "@/features/boarding/useBookingAction";

/** Opens an animal picker only when there are several animals. */
export function BookingBar({ animals }: { animals: readonly AnimalRead[] }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, label, openEditor } = useBookingAction();
  const onlyAnimal = animals.length === 1 ? animals[0] : undefined;

  function bookAnimal({ id }: AnimalRead): void {
    setIsSheetOpen(false);
    openEditor(id);
  }

  return (
    <ActionBar>
      <Button
        label={label}
        icon={icon}
        className="flex-1"
        onPress={() => (onlyAnimal ? bookAnimal(onlyAnimal) : setIsSheetOpen(true))}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title={t("clients.bookFor")}
        onClose={() => setIsSheetOpen(false)}
      >
        <ListCard>
          {animals.map((animal) => (
            <AnimalListItem
              key={animal.id}
              animal={animal}
              subtitle={formatBreed(animal)}
              onPress={() => bookAnimal(animal)}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </ActionBar>
  );
}
