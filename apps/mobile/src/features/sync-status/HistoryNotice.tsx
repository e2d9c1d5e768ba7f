import { t } from "@faunaday/shared/i18n/translate";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import type { HistoryStatus } from "@/stores/history";

/** Says why a list may be missing records from before the device's history cutoff. */
export function HistoryNotice({ status }: { status: HistoryStatus }): ReactNode {
  if (status === "loading") return <SkeletonRows rowCount={1} />;
  return (
    status === "unavailable" && (
      <Notice tone="neutral" icon={WifiOff} title={t("sync.historyNeedsConnection")} />
    )
  );
}
