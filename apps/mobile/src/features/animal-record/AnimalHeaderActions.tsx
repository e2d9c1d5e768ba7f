import { buildAnimalDeletion } from "@faunaday/shared/domains/workflows/actions/deletion";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead, DocumentKind } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import FileText from "lucide-react-native/icons/file-text";
import Flower2 from "lucide-react-native/icons/flower-2";
import Merge from "lucide-react-native/icons/merge";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";

import { useCloseScreen } from "@/components/layout/SplitView";
import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuSheet";
import { confirmDeletion } from "@/features/animals/confirmDeletion";
import { SendDocumentSheet } from "@/features/documents/SendDocumentSheet";
import { useAccess, type Access } from "@/stores/access";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

function listDocumentKinds(access: Access): [DocumentKind, ...DocumentKind[]] {
  if (access.clinic) return ["full_history", "vaccination_certificate", "animal_record"];
  return access.clinical ? ["full_history", "animal_record"] : ["animal_record"];
}

export function AnimalHeaderActions({ animal }: { animal: AnimalRead }): ReactNode {
  const workspace = useWorkspace();
  const access = useAccess();
  const closeScreen = useCloseScreen();
  const [isSendOpen, setIsSendOpen] = useState(false);
  const { id, name, clientId } = animal;
  const hasOtherAnimal = useCacheSelector(
    (cache) => clientId !== null && cache.listByField("animals", "clientId", clientId).length > 1,
  );
  // A breeder's own animal goes to a client by hand-over, in the breeding section.
  const canMove = animal.clientId !== null || !access.breeding;

  async function deleteAnimal(): Promise<void> {
    if (!(await confirmDeletion(workspace.cache, name, [id]))) return;
    closeScreen();
    await reportOutcome(
      workspace.saveMutations(buildAnimalDeletion(workspace.cache, id)),
      t("animals.deletion.done", { name }),
    );
  }

  const actions = [
    {
      icon: FileText,
      label: t("documents.sendDocument"),
      onPress: () => setIsSendOpen(true),
    },
    canMove && {
      icon: ArrowRightLeft,
      label: t("animals.move.action"),
      onPress: () => router.push(`/animals/${id}/move`),
    },
    access.manager &&
      hasOtherAnimal && {
        icon: Merge,
        label: t("merging.action"),
        description: t("merging.animals.hint"),
        onPress: () => router.push(`/animals/${id}/merge`),
      },
    !animal.deceasedOn && {
      icon: Flower2,
      label: t("animals.deceased.mark"),
      onPress: () => router.push(`/animals/${id}/deceased`),
    },
    { icon: Trash, label: t("animals.delete"), isDestructive: true, onPress: deleteAnimal },
  ];

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t("animals.edit")}
        onPress={() => router.push(`/animals/${id}/edit`)}
      />
      <MenuButton title={name} actions={actions} />
      <SendDocumentSheet
        animal={animal}
        kinds={listDocumentKinds(access)}
        isOpen={isSendOpen}
        onClose={() => setIsSendOpen(false)}
      />
    </>
  );
}
