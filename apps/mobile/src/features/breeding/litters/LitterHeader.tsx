import type { LitterSummary } from "@faunaday/shared/domains/breeding/selectors/litters";
import { t } from "@faunaday/shared/i18n/translate";
import { buildDeleteMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useCloseScreen } from "@/components/layout/SplitView";
import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuSheet";
import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

export function LitterHeader({ summary: { id, young } }: { summary: LitterSummary }): ReactNode {
  const workspace = useWorkspace();
  const closeScreen = useCloseScreen();

  async function deleteLitter(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("breeding.litter.deleteTitle"),
      message: t("breeding.litter.deleteMessage", { count: young.length }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    closeScreen();
    await reportOutcome(
      workspace.saveMutations(buildDeleteMutation("litters", id)),
      t("breeding.litter.deleted"),
    );
  }

  return (
    <ScreenHeader title={t("breeding.litter.title")}>
      <IconButton
        icon={Pencil}
        label={t("breeding.litter.edit")}
        onPress={() => router.push(`/litters/${id}/edit`)}
      />
      <MenuButton
        title={t("breeding.litter.title")}
        actions={[
          {
            icon: Trash,
            label: t("breeding.litter.delete"),
            isDestructive: true,
            onPress: deleteLitter,
          },
        ]}
      />
    </ScreenHeader>
  );
}
