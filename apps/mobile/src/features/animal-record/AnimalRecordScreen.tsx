import type { AnimalRead } from "@faunaday/shared/types/api";
import { Fragment, type ReactNode } from "react";

import { ColumnListScreen } from "@/components/layout/ColumnListScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { DeletedRecordNotice } from "@/features/animals/DeletedRecordNotice";
import { AnimalStaysSection } from "@/features/boarding/AnimalStaysSection";
import { AnimalBreedingSection } from "@/features/breeding/AnimalBreedingSection";
import { AnimalPlansSection } from "@/features/clinical/AnimalPlansSection";
import { AnimalReportsSection } from "@/features/clinical/AnimalReportsSection";
import { AnimalHealthSection } from "@/features/health/AnimalHealthSection";
import { AnimalMedicinesSection } from "@/features/health/AnimalMedicinesSection";
import { AnimalWeightSection } from "@/features/health/AnimalWeightSection";
import { AnimalMediaSection } from "@/features/media/AnimalMediaSection";
import { NotesCard } from "@/features/sync-status/NotesCard";
import { useAccess } from "@/stores/access";
import { useRecord } from "@/stores/records";

import { AnimalHeaderActions } from "./AnimalHeaderActions";
import { AnimalHistorySection } from "./AnimalHistory";
import { AnimalIdentityCard } from "./AnimalIdentityCard";
import { AnimalShortcuts } from "./AnimalShortcuts";
import { AnimalUpcomingSection } from "./AnimalUpcoming";

function AnimalRecord({ animal }: { animal: AnimalRead }): ReactNode {
  const access = useAccess();
  const isEditable = !animal.deletedAt;

  const header = (
    <ScreenHeader title={animal.name}>
      {isEditable && <AnimalHeaderActions animal={animal} />}
    </ScreenHeader>
  );
  const plansSection = access.clinical && <AnimalPlansSection key="plans" animal={animal} />;
  const reportsSection = access.clinical && <AnimalReportsSection key="reports" animal={animal} />;
  const firstColumn = [
    <Fragment key="summary">
      <DeletedRecordNotice record={animal} />
      <AnimalIdentityCard animal={animal} />
      {isEditable && !animal.deceasedOn && <AnimalShortcuts animal={animal} />}
      <NotesCard record={animal} />
    </Fragment>,
    <AnimalMedicinesSection key="medicines" animal={animal} />,
    access.boarding && <AnimalStaysSection key="stays" animal={animal} />,
    access.physio ? plansSection : reportsSection,
    <AnimalUpcomingSection key="upcoming" animalId={animal.id} />,
    <AnimalHistorySection key="history" animalId={animal.id} />,
  ];
  const secondColumn = [
    access.physio ? reportsSection : plansSection,
    access.breeding && <AnimalBreedingSection key="breeding" animal={animal} />,
    <AnimalMediaSection key="media" animal={animal} />,
    <AnimalHealthSection key="health" animal={animal} />,
    <AnimalWeightSection key="weight" animal={animal} />,
  ];

  return <ColumnListScreen header={header} columns={[firstColumn, secondColumn]} />;
}

export function AnimalRecordScreen({ animalId }: { animalId: string }): ReactNode {
  const mergedIntoId = useRecord("animals", animalId)?.mergedIntoId;
  const animal = useRecord("animals", mergedIntoId ?? animalId);
  return animal ? <AnimalRecord animal={animal} /> : <NotFoundScreen />;
}
