import { listCurrentMedicines } from "@faunaday/shared/domains/records/selectors/medicines";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { AnimalRead, MedicineRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { TextButton } from "@/components/ui/TextButton";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { MedicineItem } from "./MedicineItem";

export function AnimalMedicinesSection({ animal }: { animal: AnimalRead }): ReactNode {
  const workspace = useWorkspace();
  const access = useAccess();
  const today = useToday();
  const medicines = useCacheSelector((cache) => listCurrentMedicines(cache, animal.id, today));
  if (medicines.length === 0 || animal.deceasedOn || animal.deletedAt) return null;

  async function stopMedicine(medicine: MedicineRead): Promise<void> {
    const { name } = medicine;
    const isConfirmed = await confirmAction({
      title: t("health.medicines.stopTitle", { name }),
      message: t("health.medicines.stopMessage"),
      confirmLabel: t("health.medicines.stop"),
    });
    if (!isConfirmed) return;
    await reportOutcome(
      workspace.saveMutations(buildUpdateMutation("medicines", medicine, { stoppedOn: today })),
      t("health.medicines.stopped", { name }),
    );
  }

  return (
    <Section title={t("health.medicines.title")}>
      <ListCard>
        {medicines.map((medicine) => (
          <MedicineItem
            key={medicine.id}
            medicine={medicine}
            action={
              access.clinical && (
                <TextButton
                  label={t("health.medicines.stop")}
                  accessibilityLabel={t("health.medicines.stopName", { name: medicine.name })}
                  onPress={() => void stopMedicine(medicine)}
                />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
