import { compact } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import {
  getTargetPatch,
  isUnacknowledged,
  type QueuedMutation,
} from "../../../offline/queue/mutation";
import { getRecordPath } from "../../../offline/queue/mutationBuilders";
import type { LocationRead, StayRead } from "../../../types/api";
import type { Replacement } from "../actions/replacementStay";
import { isOpenStay } from "../rules/stays";

export interface RejectedCheckIn {
  closedStay: StayRead;
  location: LocationRead;
  replacement: Replacement;
  /** What the replacement makes obsolete. The check-out is first, because the check-in blocks it. */
  mutations: QueuedMutation[];
}

/** Defined if checkIn is a check-in of a stay that another device has cancelled, ended or deleted. */
export function findRejectedCheckIn(
  cache: RecordCache,
  checkIn: QueuedMutation,
  queuedMutations: readonly QueuedMutation[],
): RejectedCheckIn | undefined {
  const { id } = getTargetPatch(checkIn);
  const path = getRecordPath("stays", id);
  const closedStay = cache.getRecord("stays", id);
  const location = cache.getRecord(
    "locations",
    cache.getRecord("boxes", closedStay?.boxId)?.locationId,
  );
  if (checkIn.request.path !== `${path}/check-in` || !closedStay || !location) return undefined;
  if (isOpenStay(closedStay) && !closedStay.deletedAt) return undefined;
  if (cache.getRecord("animals", closedStay.animalId)?.deletedAt) return undefined;

  const checkOut = queuedMutations
    .filter(isUnacknowledged)
    .find(({ request }) => request.path === `${path}/check-out`);
  const getEventTime = ({ request }: QueuedMutation): string => String(request.body?.occurredAt);
  return {
    closedStay,
    location,
    // Reusing the mutation's id makes a repeated recovery create one stay.
    replacement: {
      id: checkIn.id,
      checkedInAt: getEventTime(checkIn),
      checkedOutAt: checkOut && getEventTime(checkOut),
    },
    mutations: compact([checkOut, checkIn]),
  };
}
