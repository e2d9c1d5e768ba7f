import { formatErrorCode } from "@faunaday/shared/formatters/errors";
import { t } from "@faunaday/shared/i18n/translate";
import { hasUploadFailed } from "@faunaday/shared/offline/uploads/UploadQueue";
import type { MediaRead } from "@faunaday/shared/types/api";
import type { LucideIcon } from "lucide-react-native";
import Clock from "lucide-react-native/icons/clock";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useStore } from "zustand";

import { reportOutcome } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";
import type { Tone } from "@/theme/tones";

export interface UploadStatus {
  label: string;
  tone: Tone;
  icon: LucideIcon;
  explanation?: string;
  /** From 0 to 1, while this device is sending the file. */
  progress?: number;
  /** Present when the upload failed on this device. */
  retryUpload?: () => void;
}

function describePending(explanation: string): UploadStatus {
  return { label: t("media.status.pending"), tone: "warning", icon: Clock, explanation };
}

function describeFailure(explanation: string): UploadStatus {
  return { label: t("media.status.failed"), tone: "danger", icon: TriangleAlert, explanation };
}

/** Returns undefined once the server has the file. */
export function useUploadStatus(media: MediaRead): UploadStatus | undefined {
  const workspace = useWorkspace();
  const upload = useStore(workspace.uploadQueue.state, ({ uploads }) =>
    uploads.find(({ id }) => id === media.id),
  );
  const progress = useStore(workspace.uploadSender.state, (state) =>
    state.activeId === media.id ? state.progress : undefined,
  );

  if (media.uploadState === "uploaded" || upload?.isAcknowledged) return undefined;
  if (!upload) {
    return media.uploadState === "failed"
      ? describeFailure(t("media.status.failedElsewhere"))
      : describePending(t("media.status.pendingElsewhere"));
  }
  if (progress !== undefined)
    return { label: t("media.status.uploading"), tone: "accent", icon: CloudUpload, progress };
  if (!hasUploadFailed(upload)) return describePending(t("media.status.pendingHere"));

  const errorCode = upload.rejectionCode ?? upload.lastErrorCode;
  return {
    ...describeFailure(errorCode ? formatErrorCode(errorCode) : t("media.status.failedHere")),
    retryUpload: media.deletedAt
      ? undefined
      : () => void reportOutcome(workspace.retryUpload(media.id)),
  };
}
