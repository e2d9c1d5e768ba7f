import { searchAnimals, searchClients } from "@faunaday/shared/selectors/search";
import { useEffect } from "react";

import { useWorkspace } from "@/stores/workspace";

const STEP_RECORD_COUNT = 1000;

/** Builds the search indexes in short steps while the keyboard opens, instead of on a keystroke. */
export function useSearchIndexPreload(): void {
  const { cache } = useWorkspace();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleStep(limit: number): void {
      timer = setTimeout(() => {
        const results = [searchAnimals(cache, "", { limit }), searchClients(cache, "", { limit })];
        if (results.some(({ length }) => length === limit)) scheduleStep(limit + STEP_RECORD_COUNT);
      });
    }
    scheduleStep(STEP_RECORD_COUNT);
    return () => clearTimeout(timer);
  }, [cache]);
}
