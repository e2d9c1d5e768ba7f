import { t } from "@faunaday/shared/i18n/translate";
import type { UserSession } from "@faunaday/shared/offline/session/UserSession";
import { useEffect, type ReactNode } from "react";
import { useStore } from "zustand";

import { showMessage } from "@/stores/feedback";

/** Opens a dialog when the user has been removed from an organisation. */
export function RevocationNotice({ session }: { session: UserSession }): ReactNode {
  const notice = useStore(session.state, (state) => state.revocationNotice);
  useEffect(() => {
    if (!notice) return;
    session.state.setState({ revocationNotice: undefined });
    void showMessage(
      t("organisations.revoked.title", { name: notice.organisationName }),
      t("organisations.revoked.message", { count: notice.unsentChangeCount }),
    );
  }, [notice, session]);
  return null;
}
