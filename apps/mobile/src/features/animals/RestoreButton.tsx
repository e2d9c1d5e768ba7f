import {
  buildAnimalRestoration,
  buildClientRestoration,
} from "@faunaday/shared/domains/workflows/actions/deletion";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import type { AnimalRead, ClientRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { reportOutcome } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

function restoreClient(workspace: Workspace, client: ClientRead): Promise<boolean> {
  return reportOutcome(
    workspace.saveMutations(buildClientRestoration(workspace.cache, client)),
    t("animals.deleted.restored", { name: formatClientName(client) }),
  );
}

function restoreAnimal(workspace: Workspace, animal: AnimalRead): Promise<boolean> {
  const client = workspace.cache.getRecord("clients", animal.clientId);
  const message = t(
    client?.deletedAt ? "animals.deleted.restoredWithClient" : "animals.deleted.restored",
    { name: animal.name, clientName: formatClientName(client) },
  );
  return reportOutcome(workspace.saveMutations(buildAnimalRestoration(animal)), message);
}

export function RestoreButton({
  record,
  variant,
}: { record: ClientRead | AnimalRead } & Pick<ButtonProps, "variant">): ReactNode {
  const workspace = useWorkspace();
  const isAnimal = "species" in record;
  return (
    <Button
      size="small"
      variant={variant}
      label={t("animals.deleted.restore")}
      accessibilityLabel={t("animals.deleted.restoreName", {
        name: isAnimal ? record.name : formatClientName(record),
      })}
      onPress={() =>
        isAnimal ? restoreAnimal(workspace, record) : restoreClient(workspace, record)
      }
    />
  );
}
