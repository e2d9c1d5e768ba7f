import { groupBy, sortBy } from "es-toolkit";

import { listLocationBoxes } from "./boxes";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { StayRead } from "../../../types/api";

/** The checked-in stays of a location, in box order. */
export function listOnSiteStays(cache: RecordCache, locationId: string): StayRead[] {
  const staysByBoxId = groupBy(cache.listByField("stays", "status", "in"), ({ boxId }) => boxId);
  return listLocationBoxes(cache, locationId).flatMap(({ id }) =>
    sortBy(staysByBoxId[id] ?? [], [
      ({ animalId }) => cache.getRecord("animals", animalId)?.name,
      "id",
    ]),
  );
}
