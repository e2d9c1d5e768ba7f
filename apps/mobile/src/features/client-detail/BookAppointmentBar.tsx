import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { useState, type ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { formatBreed } from "@/features/animals/animalOptions";

/** Asks which animal the appointment is for only when there are several. */
export function BookAppointmentBar({ animals }: { animals: readonly AnimalRead[] }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onlyAnimal = animals.length === 1 ? animals[0] : undefined;

  function bookAnimal({ id }: AnimalRead): void {
    setIsSheetOpen(false);
    router.push({ pathname: "/calendar/appointments/new", params: { animalId: id } });
  }

  return (
    <ActionBar>
      <Button
        label={t("clients.book")}
        icon={CalendarPlus}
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
