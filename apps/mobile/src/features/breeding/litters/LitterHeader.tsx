import { formatLitterName } from "@faunaday/shared/domains/breeding/formatters/litters";
import { listLitterBuyers } from "@faunaday/shared/domains/breeding/selectors/buyers";
import type { LitterSummary } from "@faunaday/shared/domains/breeding/selectors/litters";
import { t } from "@faunaday/shared/i18n/translate";
import { buildDeleteMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useCloseScreen } from "@/components/layout/SplitView";
import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuSheet";
import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

export function LitterHeader({ summary }: { summary: LitterSummary }): ReactNode {
  const { id, young, species } = summary;
  const workspace = useWorkspace();
  const closeScreen = useCloseScreen();

  async function deleteLitter(): Promise<void> {
    const buyerCount = listLitterBuyers(workspace.cache, id).length;
    const isConfirmed = await confirmAction({
      title: t("breeding.litter.deleteTitle"),
      message: compact([
        t("breeding.litter.deleteMessage", { count: young.length }),
        buyerCount > 0 && t("litterBuyers.deletedWithLitter", { count: buyerCount }),
      ]).join(" "),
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
    <ScreenHeader title={formatLitterName(summary)}>
      <IconButton
        icon={Pencil}
        label={t("breeding.litter.edit")}
        onPress={() => router.push(`/litters/${id}/edit`)}
      />
      <MenuButton
        title={t("breeding.litter.title")}
        actions={[
          {
            icon: Plus,
            label: t(`breeding.young.add.${species}`),
            onPress: () => router.push(`/litters/${id}/young`),
          },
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
