import {
  buildReplacementMutations,
  planReplacementStay,
} from "@faunaday/shared/domains/boarding/actions/replacementStay";
import {
  formatBoxNames,
  formatGuestNames,
} from "@faunaday/shared/domains/boarding/formatters/guests";
import { formatOccupants } from "@faunaday/shared/domains/boarding/formatters/warnings";
import type { StayFields } from "@faunaday/shared/domains/boarding/rules/stays";
import type { RejectedCheckIn } from "@faunaday/shared/domains/boarding/selectors/rejectedCheckIn";
import { checkStayAvailability } from "@faunaday/shared/domains/boarding/selectors/stayAvailability";
import { getDepartureTime } from "@faunaday/shared/domains/boarding/selectors/stays";
import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import type { LocationRead, StayRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";

import { confirmAction, reportOutcome, showSnackbar } from "@/stores/feedback";

import { openStay } from "../navigation";

/** Appends the guests of another client or species in stay's box, if there are any. */
function addSharingWarning(
  cache: RecordCache,
  stay: StayFields,
  location: LocationRead,
  message: string,
): string {
  const nowMs = Date.now();
  const { animalId, boxId } = stay;
  const query = { animalId, boxId, stays: [stay], location, nowMs };
  const otherStays = checkStayAvailability(cache, query).selectedBox?.incompatibleStays ?? [];
  return compact([message, formatOccupants(cache, otherStays, location.timezone, nowMs)]).join(
    "\n\n",
  );
}

/** Starts a checked-in stay at the time of closedStay's mistaken check-out. */
export async function continueStay(
  workspace: Workspace,
  closedStay: StayRead,
  location: LocationRead,
): Promise<void> {
  const { cache } = workspace;
  const replacement = { id: generateId(), checkedInAt: getDepartureTime(closedStay) };
  const stay = planReplacementStay(cache, closedStay, replacement, location);
  const message = t("stayMovements.continuation.message", {
    box: formatBoxNames(cache, [stay]),
    time: formatDateTime(replacement.checkedInAt, location.timezone),
  });
  const isConfirmed = await confirmAction({
    title: t("stayMovements.continuation.title", { name: formatGuestNames(cache, [stay]) }),
    message: addSharingWarning(cache, stay, location, message),
    confirmLabel: t("stayMovements.continuation.action"),
  });
  if (!isConfirmed) return;
  if (await reportOutcome(workspace.saveMutations(...buildReplacementMutations(stay, replacement))))
    openStay(stay.id);
}

/** Replaces a check-in that was rejected because its stay had been closed with a new stay. */
export async function recordRejectedCheckIn(
  workspace: Workspace,
  rejectedCheckIn: RejectedCheckIn,
): Promise<void> {
  const { cache, queue } = workspace;
  const { closedStay, location, replacement, mutations } = rejectedCheckIn;
  const { checkedInAt, checkedOutAt } = replacement;
  const stay = planReplacementStay(cache, closedStay, replacement, location);
  const details = compact([
    formatBoxNames(cache, [stay]),
    t("boarding.inAt", { time: formatDateTime(checkedInAt, location.timezone) }),
    checkedOutAt && t("boarding.outAt", { time: formatDateTime(checkedOutAt, location.timezone) }),
  ]);
  const message = t("stayMovements.replacement.message", { details: details.join("\n") });
  const isConfirmed = await confirmAction({
    title: t("stayMovements.replacement.title", { name: formatGuestNames(cache, [stay]) }),
    message: addSharingWarning(cache, stay, location, message),
    confirmLabel: t("stayMovements.replacement.confirm"),
  });
  if (!isConfirmed) return;

  await workspace.saveMutations(...buildReplacementMutations(stay, replacement));
  for (const mutation of mutations) await queue.discardRejected(mutation);
  showSnackbar(t("stayMovements.replacement.done"));
}
