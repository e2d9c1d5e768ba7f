import { t } from "@faunaday/shared/i18n/translate";
import { isPending, type QueuedMutation } from "@faunaday/shared/offline/queue/mutation";
import { hasUploadFailed } from "@faunaday/shared/offline/uploads/UploadQueue";
import type { MediaUpload } from "@faunaday/shared/offline/uploads/UploadSender";
import { sumBy } from "es-toolkit";
import Check from "lucide-react-native/icons/check";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { Badge, type BadgeProps } from "@/components/ui/Badge";
import { Touchable } from "@/components/ui/Touchable";
import { useFocusedStore } from "@/stores/focusedSubscriptions";
import { useUnsentUploads } from "@/stores/media";
import {
  useHasServerError,
  useIsOffline,
  useIsUpdateRequired,
  useWorkspace,
} from "@/stores/workspace";
import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

import { openPendingChanges } from "./pendingChangesVisibility";
import { useOtherOrganisations, type OrganisationSyncStatus } from "./useOtherOrganisations";

interface SyncState {
  mutations: readonly QueuedMutation[];
  unreadableCount: number;
  uploads: readonly MediaUpload[];
  isOffline: boolean;
  isUpdateRequired: boolean;
  hasServerError: boolean;
  otherOrganisations: readonly OrganisationSyncStatus[];
}

/** A screen reader hears fullLabel, which would leave the header too little room. */
type SyncDescription = BadgeProps & { fullLabel?: string };

function describeSyncState({
  mutations,
  unreadableCount,
  uploads,
  isOffline,
  isUpdateRequired,
  hasServerError,
  otherOrganisations,
}: SyncState): SyncDescription {
  const waitingCount =
    mutations.filter(isPending).length +
    uploads.length +
    sumBy(otherOrganisations, (status) => status.waitingCount);
  if (
    unreadableCount > 0 ||
    otherOrganisations.some((status) => status.needsAttention) ||
    mutations.some((mutation) => mutation.rejection) ||
    uploads.some(({ upload }) => hasUploadFailed(upload))
  )
    return {
      tone: "danger",
      icon: TriangleAlert,
      label: t("sync.attention"),
      fullLabel: t("sync.needsAttention"),
    };
  if (isUpdateRequired) return { tone: "warning", icon: Download, label: t("sync.update.badge") };
  if (hasServerError)
    return {
      tone: "warning",
      icon: CloudAlert,
      label: t("sync.serverError.shortBadge"),
      fullLabel: t("sync.serverError.badge"),
    };
  if (isOffline)
    return {
      tone: "warning",
      icon: CloudOff,
      label: waitingCount > 0 ? t("sync.waitingCount", { count: waitingCount }) : t("sync.offline"),
    };
  if (waitingCount > 0) return { tone: "accent", icon: RefreshCw, label: t("sync.syncing") };
  return { tone: "success", icon: Check, label: t("sync.synced") };
}

export function SyncBadge(): ReactNode {
  const { fullLabel, ...badge } = describeSyncState({
    ...useFocusedStore(useWorkspace().queue.state),
    uploads: useUnsentUploads(),
    isOffline: useIsOffline(),
    isUpdateRequired: useIsUpdateRequired(),
    hasServerError: useHasServerError(),
    otherOrganisations: useOtherOrganisations(),
  });
  return (
    <Touchable
      aria-label={t("sync.status", { status: fullLabel ?? badge.label })}
      className="min-h-11 shrink justify-center rounded-badge"
      onPress={openPendingChanges}
    >
      <Badge {...badge} maxFontScale={MAX_HEADER_FONT_SCALE} />
    </Touchable>
  );
}
