import { t } from "@faunaday/shared/i18n/translate";
import { useQueryClient } from "@tanstack/react-query";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { TextButton } from "@/components/ui/TextButton";
import { HISTORY_QUERY_KEY, type HistoryStatus } from "@/stores/history";

/** Explains why a list may lack records from before the history cutoff. */
export function HistoryNotice({ status }: { status: HistoryStatus }): ReactNode {
  const queryClient = useQueryClient();
  if (status === "complete") return null;
  if (status === "loading") return <SkeletonRows rowCount={1} />;
  if (status === "offline")
    return <Notice tone="neutral" icon={WifiOff} title={t("sync.historyNeedsConnection")} />;

  function retryHistory(): void {
    void queryClient.refetchQueries({ queryKey: HISTORY_QUERY_KEY, type: "active" });
  }
  return (
    <Notice
      tone="warning"
      title={t("sync.historyFailed")}
      trailing={<TextButton label={t("common.retry")} onPress={retryHistory} />}
    />
  );
}
