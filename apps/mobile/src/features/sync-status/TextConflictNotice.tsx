import { t } from "@faunaday/shared/i18n/translate";
import {
  buildCommandMutation,
  buildDeleteMutation,
  buildPatch,
} from "@faunaday/shared/offline/queue/mutationBuilders";
import type { ReactNode } from "react";
import { View } from "react-native";

import { copyText } from "@/components/ui/copyText";
import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";
import { reportOutcome, showSnackbar } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

/** Shows the text that a concurrent edit of this field overwrote. */
export function TextConflictNotice({
  recordId,
  field,
}: {
  recordId: string;
  field: string;
}): ReactNode {
  const workspace = useWorkspace();
  const conflicts = useCacheSelector((cache) =>
    cache
      .listByField("textConflicts", "recordId", recordId)
      .filter((conflict) => conflict.field === field),
  );

  function restoreConflict(id: string): Promise<void> {
    return workspace.saveMutations(
      buildCommandMutation("restore", {}, [buildPatch("textConflicts", id, { deletedAt: null })]),
    );
  }

  async function dismissConflict(id: string): Promise<void> {
    await workspace.saveMutations(buildDeleteMutation("textConflicts", id));
    showSnackbar(t("sync.textConflictDismissed"), {
      label: t("common.undo"),
      onPress: () => void reportOutcome(restoreConflict(id)),
    });
  }

  return conflicts.map(({ id, text }) => (
    <Notice key={id} title={t("sync.textConflict")} message={text}>
      <View className="flex-row justify-end gap-6 py-1">
        <TextButton label={t("common.copy")} onPress={() => copyText(text)} />
        <TextButton
          label={t("common.dismiss")}
          onPress={() => reportOutcome(dismissConflict(id))}
        />
      </View>
    </Notice>
  ));
}
