import { setDeviceLocale } from "@faunaday/shared/formatters/locale";
import { SessionManager } from "@faunaday/shared/offline/session/SessionManager";
import { createContext, use } from "react";

import type { PlatformServices } from "@/platform/PlatformServices";

export interface Runtime {
  services: PlatformServices;
  sessions: SessionManager;
}

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function createRuntime(services: PlatformServices): Runtime {
  setDeviceLocale(services.locale);
  const sessions = new SessionManager(services);

  function startSync(): void {
    void (services.isInBackground?.() ? sessions.sendQueuedChanges() : sessions.resumeSync());
  }

  services.addResumeListener(startSync);
  startSync();
  return { services, sessions };
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime requires a RuntimeContext provider");
  return runtime;
}
