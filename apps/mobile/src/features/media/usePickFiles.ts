import type { MediaTarget } from "@faunaday/shared/domains/records/actions/media";
import { t } from "@faunaday/shared/i18n/translate";
import { logError } from "@faunaday/shared/logging/logger";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import type { LocalFile } from "@faunaday/shared/offline/uploads/UploadQueue";
import { Linking } from "react-native";

import {
  isCameraSource,
  PermissionDeniedError,
  type MediaPickRequest,
  type MediaSource,
} from "@/platform/mediaPicking";
import type { PlatformServices } from "@/platform/PlatformServices";
import { confirmAction, reportOutcome, showError } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";
import { useWorkspace } from "@/stores/workspace";

import { importPickedFiles } from "./importPickedFiles";

/** Holds the MediaTarget while a picker is open, for InterruptedPickRecovery. */
export const PICK_TARGET_KEY = "mediaPickTarget";

interface PickOptions extends MediaPickRequest {
  target: MediaTarget;
}

async function explainPermission(source: MediaSource): Promise<void> {
  const permission = isCameraSource(source) ? "camera" : "library";
  const isConfirmed = await confirmAction({
    title: t(`media.permission.${permission}.title`),
    message: t(`media.permission.${permission}.message`),
    confirmLabel: t("media.permission.openSettings"),
    cancelLabel: t("media.permission.notNow"),
  });
  if (isConfirmed) await reportOutcome(Linking.openSettings());
}

async function pickFiles(
  services: PlatformServices,
  workspace: Workspace,
  { target, ...request }: PickOptions,
): Promise<LocalFile[]> {
  try {
    // A browser opens its picker only during the press. On a phone the write is synchronous.
    const [, pickedFiles] = await Promise.all([
      workspace.preferences.setValue(PICK_TARGET_KEY, target),
      services.pickMedia(request),
    ]);
    return await importPickedFiles(workspace, pickedFiles);
  } catch (error) {
    if (error instanceof PermissionDeniedError) void explainPermission(request.source);
    else void showError(error);
    return [];
  } finally {
    workspace.preferences
      .removeValue(PICK_TARGET_KEY)
      .catch((error: unknown) => logError("Removing the stored pick target failed", error));
  }
}

/** The returned function shows its own errors, and resolves to no files if the user cancels. */
export function usePickFiles(): (options: PickOptions) => Promise<LocalFile[]> {
  const { services } = useRuntime();
  const workspace = useWorkspace();
  return (options) => pickFiles(services, workspace, options);
}
