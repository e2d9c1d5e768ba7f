import { t } from "@faunaday/shared/i18n/translate";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { goBack } from "@/components/layout/navigation";
import { IconButton } from "@/components/ui/IconButton";
import { confirmAction, reportOutcome } from "@/stores/feedback";

interface DeleteEntryButtonProps {
  /** Selects the button's label and the texts of its confirmation. */
  collection: "healthRecords" | "weightEntries";
  onDelete: () => Promise<void>;
}

/** An editor's header button. It confirms, deletes, and closes the editor. */
export function DeleteEntryButton({ collection, onDelete }: DeleteEntryButtonProps): ReactNode {
  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`health.deletion.${collection}.title`),
      message: t(`health.deletion.${collection}.message`),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await reportOutcome(onDelete(), t(`health.deletion.${collection}.done`))) goBack();
  }

  return (
    <IconButton
      icon={Trash}
      label={t(`health.deletion.${collection}.label`)}
      onPress={confirmAndDelete}
    />
  );
}
