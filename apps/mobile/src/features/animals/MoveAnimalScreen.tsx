import { buildAnimalMove } from "@faunaday/shared/domains/workflows/actions/animalMove";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead, ClientRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { ClientPickerScreen } from "@/features/clients/ClientPickerScreen";
import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

function MoveAnimal({ animal }: { animal: AnimalRead }): ReactNode {
  const workspace = useWorkspace();

  async function moveAnimal(client: ClientRead): Promise<void> {
    const names = { name: animal.name, clientName: formatClientName(client) };
    const isConfirmed = await confirmAction({
      title: t("animals.move.confirmTitle", names),
      message: t("animals.move.confirmMessage"),
      confirmLabel: t("animals.move.confirm"),
    });
    if (!isConfirmed) return;
    const isMoved = await reportOutcome(
      workspace.saveMutations(buildAnimalMove(workspace.cache, animal, { clientId: client.id })),
      t("animals.move.done", names),
    );
    if (isMoved) goBack();
  }

  return (
    <ClientPickerScreen
      title={t("animals.move.title", { name: animal.name })}
      excludedClientIds={[animal.clientId]}
      onSelect={moveAnimal}
      onAddClient={(query) =>
        router.push({ pathname: "/clients/new", params: { query, next: "back" } })
      }
    />
  );
}

export function MoveAnimalScreen({ animalId }: { animalId: string }): ReactNode {
  const animal = useRecord("animals", animalId);
  return animal && !animal.deletedAt ? <MoveAnimal animal={animal} /> : <NotFoundScreen />;
}
