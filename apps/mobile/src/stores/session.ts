import type { SessionManagerState } from "@faunaday/shared/offline/session/SessionManager";
import type { UserSession, UserSessionState } from "@faunaday/shared/offline/session/UserSession";
import type { Theme } from "@faunaday/shared/types/api";
import { noop } from "es-toolkit";
import { createContext, use, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { useRuntime } from "./runtime";

export const SessionContext = createContext<UserSession | undefined>(undefined);

export function useAuthentication(): SessionManagerState {
  return useStore(useRuntime().sessions.state);
}

export function useSession(): UserSession {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession requires a route in the (signed-in) group");
  return session;
}

export function useSessionState<Selection>(
  selector: (state: UserSessionState) => Selection,
): Selection {
  return useStore(useSession().state, selector);
}

export function useThemePreference(): Theme {
  const { session } = useAuthentication();
  return useSyncExternalStore(
    session?.state.subscribe ?? (() => noop),
    () => session?.profile.theme ?? "system",
  );
}
