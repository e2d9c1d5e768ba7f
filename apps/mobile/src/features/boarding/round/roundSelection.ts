import { getCurrentRound, type DatedRound } from "@faunaday/shared/domains/boarding/rules/rounds";
import { listOnSiteStays } from "@faunaday/shared/domains/boarding/selectors/onSite";
import { listRoundStays } from "@faunaday/shared/domains/boarding/selectors/round";
import { MINUTE_MS } from "@faunaday/shared/time/time";
import type { StayRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import { create } from "zustand";

import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

/** A round in use does not change with the clock, and one that was left open does not go stale. */
const SELECTION_TIMEOUT_MS = 20 * MINUTE_MS;

const useSelection = create<{ datedRound?: DatedRound; expiresAtMs: number }>(() => ({
  expiresAtMs: 0,
}));

export function selectRound(datedRound: DatedRound): void {
  useSelection.setState({ datedRound, expiresAtMs: Date.now() + SELECTION_TIMEOUT_MS });
}

export function openRound(datedRound: DatedRound): void {
  selectRound(datedRound);
  router.navigate({ pathname: "/boxes", params: { view: "round" } });
}

export function useCurrentRound(): DatedRound {
  const { id, timezone } = useActiveLocation();
  const nowMs = useNowMs();
  return useCacheSelector((cache) => getCurrentRound(listOnSiteStays(cache, id), timezone, nowMs));
}

export function useSelectedRound(): DatedRound {
  const currentRound = useCurrentRound();
  const nowMs = useNowMs();
  const selectedRound = useSelection(({ datedRound, expiresAtMs }) =>
    nowMs < expiresAtMs ? datedRound : undefined,
  );
  return selectedRound ?? currentRound;
}

export function useRoundStays(datedRound: DatedRound): StayRead[] {
  const location = useActiveLocation();
  return useCacheSelector((cache) => listRoundStays(cache, location, datedRound));
}
