import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import type { LocationRead } from "@faunaday/shared/types/api";

import { reportOutcome } from "@/stores/feedback";

export function saveChangeover(
  workspace: Workspace,
  location: LocationRead,
  allowSameDayChangeover: boolean,
): void {
  const mutation = buildUpdateMutation("locations", location, { allowSameDayChangeover });
  void reportOutcome(workspace.saveMutations(mutation));
}
