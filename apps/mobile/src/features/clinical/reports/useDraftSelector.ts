import { listTypedReportIds } from "@faunaday/shared/domains/clinical/drafts/unsavedReportInput";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import { useStore } from "zustand";

import { useFocusedStore } from "@/stores/focusedSubscriptions";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

/** Like useCacheSelector, for selections that also depend on typed or rejected report input. */
export function useDraftSelector<Selection>(
  selector: (workspace: Workspace) => Selection,
): Selection {
  const workspace = useWorkspace();
  useFocusedStore(workspace.queue.state);
  useFocusedStore(workspace.uploadQueue.state);
  useStore(workspace.drafts.state, () => listTypedReportIds(workspace).join());
  return useCacheSelector(() => selector(workspace));
}
