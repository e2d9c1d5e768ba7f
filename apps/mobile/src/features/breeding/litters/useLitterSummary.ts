import {
  getLitterSummary,
  type LitterSummary,
} from "@faunaday/shared/domains/breeding/selectors/litters";

import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

/** Returns undefined for a litter that is unknown or deleted. */
export function useLitterSummary(litterId: string | null): LitterSummary | undefined {
  const today = useToday();
  return useCacheSelector((cache) => {
    const litter = cache.getRecord("litters", litterId);
    return litter && !litter.deletedAt ? getLitterSummary(cache, litter, today) : undefined;
  });
}
