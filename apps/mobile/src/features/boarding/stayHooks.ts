import {
  getTodayMovements,
  toHousehold,
  type DayMovements,
  type Household,
} from "@faunaday/shared/domains/boarding/selectors/movements";
import { t } from "@faunaday/shared/i18n/translate";
import type { LocationRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";

import { useNowMs } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

/** A stay is shown in the time zone of its box's location, which may not be the active one. */
export function useBoxLocation(boxId: string | undefined): LocationRead {
  const activeLocation = useActiveLocation();
  const box = useRecord("boxes", boxId);
  return useRecord("locations", box?.locationId) ?? activeLocation;
}

/** A member without the calendar permission receives stays but no animals. */
export function useGuestName(animalId: string): string {
  return useRecord("animals", animalId)?.name ?? t("boarding.unknownGuest");
}

/** The result keeps its identity until one of its stays changes. */
export function useHousehold(stayIds: readonly string[]): Household | undefined {
  return useCacheSelector((cache) =>
    toHousehold(compact(stayIds.map((id) => cache.getRecord("stays", id)))),
  );
}

export function useTodayMovements(): DayMovements {
  const location = useActiveLocation();
  const nowMs = useNowMs();
  return useCacheSelector((cache) => getTodayMovements(cache, location, nowMs));
}
