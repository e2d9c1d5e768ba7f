import { useEffect } from "react";

import { useSession, useSessionState } from "@/stores/session";

const POLL_INTERVAL_MS = 10_000;

/** Detects new and revoked memberships while no organisation is active, so no WebSocket is open. */
export function useOrganisationPolling(): void {
  const session = useSession();
  const activeOrgId = useSessionState((state) => state.activeOrgId);

  useEffect(() => {
    if (activeOrgId) return;
    const timer = setInterval(() => void session.syncAllOrganisations(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session, activeOrgId]);
}
