import { t } from "@faunaday/shared/i18n/translate";

import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";
import { useSession } from "@/stores/session";

/** Returns the function that signs out after a confirmation, which reports unsent changes. */
export function useSignOut(): () => Promise<void> {
  const { sessions } = useRuntime();
  const session = useSession();

  return async () => {
    const count = await session.countUnsentChanges();
    const isConfirmed = await confirmAction({
      title: t("auth.signOutTitle"),
      message: t("auth.signOutMessage", { count }),
      confirmLabel: t(count > 0 ? "auth.signOutAndLoseChanges" : "auth.signOut"),
      isDestructive: count > 0,
    });
    if (isConfirmed) await reportOutcome(sessions.signOut());
  };
}
