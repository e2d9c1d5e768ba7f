/** Fetches records from before the cache's history cutoff into the cache. */
import { getDateInterval } from "@faunaday/shared/time/intervals";
import { addDays, formatInstant, getMonthStart } from "@faunaday/shared/time/time";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useRecord, useCacheSelector } from "./records";
import { useActiveLocation, useIsOffline, useWorkspace } from "./workspace";

export type HistoryStatus = "complete" | "loading" | "offline" | "failed";

export const HISTORY_QUERY_KEY = ["history"];

function useHistoryCutoffDate(): string | null | undefined {
  return useStore(useWorkspace().feed.state, (state) => state.position?.historyCutoffDate);
}

function useHistoryPaths(paths: readonly string[]): HistoryStatus {
  const { feed, orgId } = useWorkspace();
  const resetCount = useStore(feed.state, (state) => state.resetCount);
  const isComplete = useStore(feed.state, ({ historyPaths }) =>
    paths.every((path) => historyPaths.includes(path)),
  );
  const isOffline = useIsOffline();
  const { isError, isFetching } = useQuery({
    queryKey: [...HISTORY_QUERY_KEY, orgId, resetCount, paths],
    queryFn: async () => {
      for (const path of paths) await feed.loadHistory(path);
      return true;
    },
    enabled: !isComplete && !isOffline,
  });

  if (isComplete) return "complete";
  if (isOffline) return "offline";
  return isError && !isFetching ? "failed" : "loading";
}

export function useAnimalHistory(animalIds: readonly string[]): HistoryStatus {
  const syncedIds = useCacheSelector((cache) =>
    animalIds.filter((id) => cache.getRecord("animals", id)?.syncVersion),
  );
  return useHistoryPaths(
    useHistoryCutoffDate() ? syncedIds.map((id) => `/animals/${id}/history`) : [],
  );
}

export function useClientHistory(clientId: string): HistoryStatus {
  const isSynced = Boolean(useRecord("clients", clientId)?.syncVersion);
  return useHistoryPaths(
    useHistoryCutoffDate() && isSynced ? [`/clients/${clientId}/history`] : [],
  );
}

/** Both dates are inclusive, and local to the active location. */
export function useDateRangeHistory(firstDate: string, lastDate: string): HistoryStatus {
  const cutoffDate = useHistoryCutoffDate();
  const { startMs, endMs } = getDateInterval(firstDate, useActiveLocation().timezone, lastDate);
  const path = `/history?from=${formatInstant(startMs)}&to=${formatInstant(endMs)}`;
  return useHistoryPaths(cutoffDate && firstDate < cutoffDate ? [path] : []);
}

/** Covers the month of date, and the weeks that overlap it. */
export function useMonthHistory(date: string): HistoryStatus {
  return useDateRangeHistory(addDays(getMonthStart(date), -7), addDays(getMonthStart(date, 1), 7));
}
