import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Notice } from "@/components/ui/Notice";
import { useActiveOrganisation, useHasSyncFailed } from "@/stores/workspace";

/** Renders nothing while the device receives its colleagues' doses. */
export function LastSyncNotice(): ReactNode {
  const { workspace, location } = useActiveOrganisation();
  const lastSyncTime = useStore(workspace.feed.state, ({ position }) => position?.serverTime);
  if (!useHasSyncFailed() || !lastSyncTime) return null;
  return (
    <Notice
      icon={CloudOff}
      title={t("round.lastSync.title", { time: formatDateTime(lastSyncTime, location.timezone) })}
      message={t("round.lastSync.message")}
    />
  );
}
