import { isLivingOwnAnimal } from "@faunaday/shared/domains/breeding/rules/litters";
import { listParentLitters } from "@faunaday/shared/domains/breeding/selectors/litters";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { EmptySection } from "@/components/ui/EmptySection";
import { Section } from "@/components/ui/Section";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { OwnershipSection } from "./hand-over/OwnershipSection";
import { BreedingRecordSection } from "./health/BreedingRecordSection";
import { LitterListItem } from "./litters/LitterListItem";
import { useLitterSummary } from "./litters/useLitterSummary";
import { openNewLitter } from "./navigation";
import { PedigreeSection } from "./pedigree/PedigreeSection";
import { CollarCard } from "./young/CollarPicker";

function ParentLittersSection({
  animal,
  canBreed,
}: {
  animal: AnimalRead;
  canBreed: boolean;
}): ReactNode {
  const today = useToday();
  const litters = useCacheSelector((cache) => listParentLitters(cache, animal.id, today));
  const addAction = { label: t("breeding.litter.add"), onPress: () => openNewLitter(animal.id) };
  if (litters.length === 0) return canBreed && <EmptySection {...addAction} />;

  return (
    <Section title={t("breeding.litters")} action={canBreed ? addAction : undefined}>
      <ListCard>
        {litters.map((summary) => (
          <LitterListItem key={summary.id} summary={summary} />
        ))}
      </ListCard>
    </Section>
  );
}

export function AnimalBreedingSection({ animal }: { animal: AnimalRead }): ReactNode {
  const isInCurrentLitter = useLitterSummary(animal.litterId)?.status === "current";
  const isOwn = isLivingOwnAnimal(animal);
  const canBreed = isOwn && !animal.isNeutered && !isInCurrentLitter;
  return (
    <>
      {isOwn && (isInCurrentLitter || animal.collarColor) ? <CollarCard animal={animal} /> : null}
      <ParentLittersSection animal={animal} canBreed={canBreed} />
      <BreedingRecordSection animal={animal} kind="heat" canAdd={canBreed && animal.sex === "f"} />
      <BreedingRecordSection
        animal={animal}
        kind="health_test"
        canAdd={canBreed || (animal.isExternal && !animal.deletedAt)}
      />
      <PedigreeSection animal={animal} />
      <OwnershipSection animal={animal} />
    </>
  );
}
