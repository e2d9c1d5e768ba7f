import { countDaysBetween, toLocalDate } from "@faunaday/shared/time/time";

import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

const VISIBLE_DAY_COUNT = 30;
const WORK_COLLECTIONS = ["appointments", "stays", "litters"] as const;

/** Where Home shows the SetupChecklist, if at all. It is first only until there is work to list. */
export function useSetupPosition(): "first" | "last" | undefined {
  const { organisation, location } = useActiveOrganisation();
  const isManager = useAccess().manager;
  const createdOn = toLocalDate(organisation.createdAt, location.timezone);
  const isNewOrganisation = countDaysBetween(createdOn, useToday()) < VISIBLE_DAY_COUNT;
  const isVisible = isManager && isNewOrganisation && !organisation.isSetupDismissed;

  return useCacheSelector((cache) => {
    if (!isVisible) return undefined;
    return WORK_COLLECTIONS.some((name) => cache.listRecords(name).length > 0) ? "last" : "first";
  });
}
