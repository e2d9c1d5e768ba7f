import { t } from "@faunaday/shared/i18n/translate";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { useHasUnsentChanges } from "@/stores/records";
import { useHasSyncFailed } from "@/stores/workspace";

/** Marks a record that has queued mutations. */
export function UnsentMarker({ recordId }: { recordId: string }): ReactNode {
  const hasUnsentChanges = useHasUnsentChanges(recordId);
  const hasSyncFailed = useHasSyncFailed();
  if (!hasUnsentChanges || !hasSyncFailed) return null;
  return (
    <View accessible role="img" aria-label={t("sync.notSentYet")}>
      <Icon icon={CloudUpload} color="warningText" size={16} />
    </View>
  );
}
