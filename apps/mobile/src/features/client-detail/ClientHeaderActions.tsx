import { listClientAnimals } from "@faunaday/shared/domains/records/selectors/animals";
import { buildClientDeletion } from "@faunaday/shared/domains/workflows/actions/deletion";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Merge from "lucide-react-native/icons/merge";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { useCloseScreen } from "@/components/layout/SplitView";
import { copyText } from "@/components/ui/copyText";
import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuSheet";
import { confirmDeletion } from "@/features/animals/confirmDeletion";
import { useAccess } from "@/stores/access";
import { reportOutcome } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

export function ClientHeaderActions({ client }: { client: ClientRead }): ReactNode {
  const workspace = useWorkspace();
  const { manager } = useAccess();
  const closeScreen = useCloseScreen();
  const { phone, email } = client;
  const name = formatClientName(client);

  async function deleteClient(): Promise<void> {
    const { cache } = workspace;
    const animalIds = listClientAnimals(cache, client.id).map(({ id }) => id);
    if (!(await confirmDeletion(cache, name, animalIds, client.id))) return;
    closeScreen();
    await reportOutcome(
      workspace.saveMutations(buildClientDeletion(cache, client.id)),
      t("animals.deletion.done", { name }),
    );
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t("clients.edit")}
        onPress={() => router.push(`/clients/${client.id}/edit`)}
      />
      <MenuButton
        title={name}
        actions={[
          phone !== null && {
            icon: Copy,
            label: t("clients.contact.copyPhone"),
            onPress: () => copyText(phone),
          },
          email !== null && {
            icon: Copy,
            label: t("clients.contact.copyEmail"),
            onPress: () => copyText(email),
          },
          manager && {
            icon: Merge,
            label: t("merging.action"),
            description: t("merging.clients.hint"),
            onPress: () => router.push(`/clients/${client.id}/merge`),
          },
          { icon: Trash, label: t("clients.delete"), isDestructive: true, onPress: deleteClient },
        ]}
      />
    </>
  );
}
