import { t } from "@faunaday/shared/i18n/translate";
import type { UserSession } from "@faunaday/shared/offline/UserSession";
import { Redirect } from "expo-router";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useStore } from "zustand";

import { showMessage } from "@/stores/feedback";
import { SessionContext, useAuthentication } from "@/stores/session";

function useRevocationNotice(session: UserSession): void {
  const notice = useStore(session.state, (state) => state.revocationNotice);
  useEffect(() => {
    if (!notice) return;
    session.state.setState({ revocationNotice: undefined });
    void showMessage(
      t("organisations.revoked.title", { name: notice.organisationName }),
      t("organisations.revoked.message", { count: notice.unsentChangeCount }),
    );
  }, [notice, session]);
}

function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: UserSession }>): ReactNode {
  useRevocationNotice(session);
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function SessionGate({ children }: PropsWithChildren): ReactNode {
  const { session } = useAuthentication();
  return session ? (
    <SessionProvider session={session}>{children}</SessionProvider>
  ) : (
    <Redirect href="/sign-in" />
  );
}
