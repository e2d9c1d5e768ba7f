import { logOutUser } from "@faunaday/shared/api/auth";
import { formatEmail } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { takeInterruptedInvite } from "@faunaday/shared/offline/session/interruptedInvite";
import type { UserSession } from "@faunaday/shared/offline/session/UserSession";
import type { AuthResponse } from "@faunaday/shared/types/api";
import { noop } from "es-toolkit";
import { router } from "expo-router";

import { goHome } from "@/components/layout/navigation";
import { confirmAction, showSnackbar } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";

async function confirmAccountSwitch(session: UserSession, email: string): Promise<boolean> {
  const count = await session.countUnsentChanges();
  const switchMessage = t("auth.reset.switchMessage", {
    email: formatEmail(email),
    currentEmail: formatEmail(session.state.getState().user.email),
  });
  return confirmAction({
    title: t("auth.reset.switchTitle"),
    message: `${switchMessage}\n\n${t("auth.signOutMessage", { count })}`,
    confirmLabel: t(count > 0 ? "auth.signOutAndLoseChanges" : "auth.reset.switchAccount"),
    cancelLabel: t("auth.reset.staySignedIn"),
    isDestructive: count > 0,
  });
}

/** Returns the action that signs in after a password reset. It asks before replacing another user. */
export function useCompleteReset(): (credentials: AuthResponse) => Promise<void> {
  const { sessions, services } = useRuntime();

  return async (credentials) => {
    const { session } = sessions;
    const { user, refreshToken } = credentials;
    if (session && session.state.getState().user.id !== user.id) {
      if (!(await confirmAccountSwitch(session, user.email))) {
        logOutUser(sessions.anonymousHttp, { refreshToken }).catch(noop);
        showSnackbar(t("auth.reset.doneForOther", { email: formatEmail(user.email) }));
        return goHome();
      }
      await sessions.signOut();
    }

    await sessions.signIn(credentials);
    showSnackbar(t("auth.reset.done"));
    const code = await takeInterruptedInvite(services, user.email);
    if (code) router.dismissTo({ pathname: "/invite", params: { code, email: user.email } });
    else goHome();
  };
}
