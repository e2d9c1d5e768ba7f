import { updateSearchIndexes } from "@faunaday/shared/domains/records/selectors/search";
import { useEffect } from "react";

import { useIsCacheLoaded, useWorkspace } from "@/stores/workspace";

/** Brings the search indexes up to date in short background steps, instead of on a keystroke. */
export function useSearchIndexPreload({ delayMs = 0 } = {}): void {
  const { cache } = useWorkspace();
  const isCacheLoaded = useIsCacheLoaded();
  useEffect(() => {
    if (!isCacheLoaded) return;
    const steps = updateSearchIndexes(cache);
    function runStep(): void {
      if (!steps.next().done) timer = setTimeout(runStep);
    }
    let timer = setTimeout(runStep, delayMs);
    return () => clearTimeout(timer);
  }, [cache, isCacheLoaded, delayMs]);
}
