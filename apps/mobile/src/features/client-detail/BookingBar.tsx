import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { formatBreed } from "@/features/animals/animalOptions";
import {
  STAY_ACTION,
  useBookingAction,
  type BookingAction,
} from "@/features/boarding/useBookingAction";
import { useAccess } from "@/stores/access";

/** Opens an animal picker only when there are several animals. */
export function BookingBar({ animals }: { animals: readonly AnimalRead[] }): ReactNode {
  const [pendingAction, setPendingAction] = useState<BookingAction>();
  const mainAction = useBookingAction();
  const hasSecondAction = useAccess().boarding && mainAction !== STAY_ACTION;
  const onlyAnimal = animals.length === 1 ? animals[0] : undefined;

  function startBooking(action: BookingAction): void {
    if (onlyAnimal) action.openEditor(onlyAnimal.id);
    else setPendingAction(action);
  }

  function bookAnimal({ id }: AnimalRead): void {
    setPendingAction(undefined);
    pendingAction?.openEditor(id);
  }

  return (
    <ActionBar>
      {hasSecondAction && (
        <Button
          label={STAY_ACTION.label}
          variant="secondary"
          onPress={() => startBooking(STAY_ACTION)}
        />
      )}
      <Button
        label={mainAction.label}
        icon={hasSecondAction ? undefined : mainAction.icon}
        className="flex-1"
        onPress={() => startBooking(mainAction)}
      />
      <BottomSheet
        isOpen={pendingAction !== undefined}
        title={t("clients.bookFor")}
        onClose={() => setPendingAction(undefined)}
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
