import { isBookable } from "@faunaday/shared/domains/records/selectors/animals";
import type { AnimalRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { DeferredChildren } from "@/components/layout/DeferredChildren";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { TwoColumnScreen } from "@/components/layout/TwoColumnScreen";
import { Shortcut, ShortcutRow } from "@/components/ui/Shortcut";
import { DeletedRecordNotice } from "@/features/animals/DeletedRecordNotice";
import { AnimalStaysSection } from "@/features/boarding/AnimalStaysSection";
import { useBookingAction } from "@/features/boarding/useBookingAction";
import { AnimalBreedingSection } from "@/features/breeding/AnimalBreedingSection";
import { AnimalPlansSection } from "@/features/clinical/AnimalPlansSection";
import { AnimalReportsSection } from "@/features/clinical/AnimalReportsSection";
import { AnimalHealthSection } from "@/features/health/AnimalHealthSection";
import { AnimalWeightSection } from "@/features/health/AnimalWeightSection";
import { AnimalMediaSection } from "@/features/media/AnimalMediaSection";
import { AnimalMediaShortcuts } from "@/features/media/AnimalMediaShortcuts";
import { NotesCard } from "@/features/sync-status/NotesCard";
import { useAccess } from "@/stores/access";
import { useRecord } from "@/stores/records";

import { AnimalHeaderActions } from "./AnimalHeaderActions";
import { AnimalHistorySection } from "./AnimalHistory";
import { AnimalIdentityCard } from "./AnimalIdentityCard";
import { AnimalUpcomingSection } from "./AnimalUpcoming";

function AnimalRecord({ animal }: { animal: AnimalRead }): ReactNode {
  const access = useAccess();
  const bookingAction = useBookingAction();
  const isEditable = !animal.deletedAt;

  const firstColumn = (
    <>
      <DeletedRecordNotice record={animal} />
      <AnimalIdentityCard animal={animal} />
      {isEditable && !animal.deceasedOn && (
        <ShortcutRow>
          {isBookable(animal) && (
            <Shortcut
              icon={bookingAction.icon}
              label={bookingAction.shortLabel}
              isPrimary
              onPress={() => bookingAction.openEditor(animal.id)}
            />
          )}
          <AnimalMediaShortcuts animal={animal} />
        </ShortcutRow>
      )}
      <DeferredChildren initialCount={1}>
        <NotesCard record={animal} />
        {access.boarding && <AnimalStaysSection animal={animal} />}
        {access.clinical && <AnimalPlansSection animal={animal} />}
        <AnimalUpcomingSection animalId={animal.id} />
        <AnimalHistorySection animal={animal} />
      </DeferredChildren>
    </>
  );

  return (
    <TwoColumnScreen
      header={
        <ScreenHeader title={animal.name}>
          {isEditable && <AnimalHeaderActions animal={animal} />}
        </ScreenHeader>
      }
      firstColumn={firstColumn}
    >
      <DeferredChildren initialCount={0}>
        {access.clinical && <AnimalReportsSection animal={animal} />}
        {access.breeding && <AnimalBreedingSection animal={animal} />}
        <AnimalMediaSection animal={animal} />
        <AnimalHealthSection animal={animal} />
        <AnimalWeightSection animal={animal} />
      </DeferredChildren>
    </TwoColumnScreen>
  );
}

export function AnimalRecordScreen({ animalId }: { animalId: string }): ReactNode {
  const animal = useRecord("animals", animalId);
  return animal ? <AnimalRecord animal={animal} /> : <NotFoundScreen />;
}
