import { t } from "@faunaday/shared/i18n/translate";
import { buildDeleteMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { ReactNode } from "react";
import { View } from "react-native";

import { copyText } from "@/components/ui/copyText";
import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";
import { reportOutcome } from "@/stores/feedback";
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

  return conflicts.map(({ id, text }) => (
    <Notice key={id} title={t("sync.textConflict")} message={text}>
      <View className="flex-row justify-end gap-6 py-1">
        <TextButton label={t("common.copy")} onPress={() => copyText(text)} />
        <TextButton
          label={t("common.dismiss")}
          onPress={() =>
            reportOutcome(workspace.saveMutations(buildDeleteMutation("textConflicts", id)))
          }
        />
      </View>
    </Notice>
  ));
}
