import type { MediaTarget } from "@faunaday/shared/domains/records/actions/media";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import { useEffect, type ReactNode } from "react";

import type { PlatformServices } from "@/platform/PlatformServices";
import { showError } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";
import { useWorkspace } from "@/stores/workspace";

import { importPickedFiles } from "./importPickedFiles";
import { addFilesToRecord } from "./mediaActions";
import { PICK_TARGET_KEY } from "./usePickFiles";

async function recoverInterruptedPick(
  workspace: Workspace,
  services: PlatformServices,
): Promise<void> {
  const target = workspace.preferences.getValue<MediaTarget>(PICK_TARGET_KEY);
  if (!target) return;
  await workspace.loadFromStorage();
  await workspace.preferences.removeValue(PICK_TARGET_KEY);

  const files = await importPickedFiles(workspace, await services.recoverPickedMedia());
  // If the report was never saved, the file is attached only to the animal.
  const visitReportId = workspace.cache.getRecord("visitReports", target.visitReportId)?.id;
  await addFilesToRecord(workspace, files, { ...target, visitReportId });
}

/** Android may kill the app while the camera is open. This adds the photo on the next launch. */
export function InterruptedPickRecovery(): ReactNode {
  const { services } = useRuntime();
  const workspace = useWorkspace();
  useEffect(() => {
    recoverInterruptedPick(workspace, services).catch(showError);
  }, [workspace, services]);
  return null;
}
