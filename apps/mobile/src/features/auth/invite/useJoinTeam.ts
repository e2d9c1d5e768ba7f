import { acceptInvite } from "@faunaday/shared/api/invites";
import type { InviteCodeValues } from "@faunaday/shared/domains/identity/schemas/auth";
import { t } from "@faunaday/shared/i18n/translate";
import { clearInterruptedInvite } from "@faunaday/shared/offline/session/interruptedInvite";
import type { InviteAcceptance, InvitePreview } from "@faunaday/shared/types/api";

import { goHome } from "@/components/layout/navigation";
import { showSnackbar } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";

export type VerifiedInvite = InviteCodeValues & InvitePreview;

type AccountValues = Pick<InviteAcceptance, "displayName" | "password">;

/**
 * Returns the action that accepts invite and opens its organisation. A signed-in user passes no
 * accountValues.
 */
export function useJoinTeam(
  invite: VerifiedInvite,
): (accountValues?: AccountValues) => Promise<void> {
  const { sessions, services } = useRuntime();
  const { code, email, orgId, organisationName } = invite;

  return async (accountValues) => {
    if (sessions.session) {
      await acceptInvite(sessions.session.http, { code });
      await sessions.session.openNewOrganisation(orgId);
    } else {
      const body = { code, email, ...accountValues };
      await sessions.signIn(await acceptInvite(sessions.anonymousHttp, body), orgId);
    }
    await clearInterruptedInvite(services);
    showSnackbar(t("auth.invite.joined", { name: organisationName }));
    goHome();
  };
}
