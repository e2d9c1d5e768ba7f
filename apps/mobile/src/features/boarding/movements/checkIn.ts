import { listCheckInWarnings } from "@faunaday/shared/domains/boarding/selectors/checkInWarnings";
import type { Household } from "@faunaday/shared/domains/boarding/selectors/movements";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import { create } from "zustand";

import { saveTransitions } from "./stayTransitions";

/** The state of CheckInSheet. stayIds outlives isOpen, for the closing animation. */
export const useCheckInPrompt = create<{ stayIds: string[]; isOpen: boolean }>(() => ({
  stayIds: [],
  isOpen: false,
}));

export function closeCheckInPrompt(): void {
  useCheckInPrompt.setState({ isOpen: false });
}

/** Checks stays in at once or, if there is a warning, opens CheckInSheet. */
export async function checkInStays(
  workspace: Workspace,
  stays: Household,
  timezone: string,
): Promise<void> {
  if (listCheckInWarnings(workspace.cache, stays, timezone, Date.now()).length === 0)
    await saveTransitions(workspace, stays, "in");
  else useCheckInPrompt.setState({ stayIds: stays.map(({ id }) => id), isOpen: true });
}
