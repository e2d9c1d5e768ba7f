import { previewInvite } from "@faunaday/shared/api/invites";
import type { InviteCodeValues } from "@faunaday/shared/domains/identity/schemas/auth";
import { t } from "@faunaday/shared/i18n/translate";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Spinner } from "@/components/ui/Spinner";
import { useRuntime } from "@/stores/runtime";

import { AuthScreen } from "../AuthScreen";
import { InviteCodeStep } from "./InviteCodeStep";
import { JoinTeamStep } from "./JoinTeamStep";
import type { VerifiedInvite } from "./useJoinTeam";

/** Works signed in or out. code and email come from the invite's link, and are typed otherwise. */
export function AcceptInviteScreen({
  code = "",
  email = "",
}: Partial<InviteCodeValues>): ReactNode {
  const { sessions } = useRuntime();
  const [typedInvite, setTypedInvite] = useState<VerifiedInvite>();

  async function verifyInvite(values: InviteCodeValues): Promise<VerifiedInvite> {
    return { ...values, ...(await previewInvite(sessions.anonymousHttp, values)) };
  }

  const linkQuery = useQuery({
    queryKey: ["invitePreview", code, email],
    queryFn: () => verifyInvite({ code, email: email.toLowerCase() }),
    enabled: code !== "" && email !== "",
    // Each failed check counts towards a rate limit, and a code can be used only once.
    refetchOnWindowFocus: false,
    gcTime: 0,
  });

  const invite = typedInvite ?? linkQuery.data;
  if (invite) return <JoinTeamStep invite={invite} />;
  if (linkQuery.isLoading) {
    return (
      <AuthScreen title={t("auth.invite.title")} subtitle={t("auth.invite.checking")}>
        <View className="items-center py-10">
          <Spinner />
        </View>
      </AuthScreen>
    );
  }
  return (
    <InviteCodeStep
      initialValues={{ code, email }}
      linkError={linkQuery.error}
      onSubmit={async (values) => setTypedInvite(await verifyInvite(values))}
    />
  );
}
