import { createInvite } from "@faunaday/shared/api/invites";
import { getDefaultPermissions } from "@faunaday/shared/domains/identity/rules/permissions";
import { inviteSchema, type InviteValues } from "@faunaday/shared/domains/identity/schemas/staff";
import { t } from "@faunaday/shared/i18n/translate";
import type { IssuedInvite } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";

import { FormScreen } from "@/components/forms/FormScreen";
import { FormScrollView } from "@/components/forms/FormScrollView";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { ActionBar } from "@/components/layout/ActionBar";
import { goBack } from "@/components/layout/navigation";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useIsOffline, useWorkspace } from "@/stores/workspace";

import { InviteCodeCard } from "./InviteCodeCard";
import { MemberAccessField } from "./MemberAccessField";
import { useInvalidateInvites } from "./useInvites";

// An invite cannot grant ownership, so a mistyped email cannot receive it.
const INVITE_ROLES = ["operator", "manager"] as const;

export function InviteEditorScreen({ email = "" }: { email?: string }): ReactNode {
  const { http } = useWorkspace();
  const isOffline = useIsOffline();
  const invalidateInvites = useInvalidateInvites();
  const [issuedInvite, setIssuedInvite] = useState<IssuedInvite>();
  const form = useSchemaForm(inviteSchema, {
    email,
    access: { role: "operator", permissions: getDefaultPermissions("operator") },
  });

  async function sendInvite(values: InviteValues): Promise<void> {
    setIssuedInvite(await createInvite(http, { email: values.email, ...values.access }));
    void invalidateInvites();
  }

  if (issuedInvite) {
    return (
      <Screen
        header={<ScreenHeader title={t("staff.invite.sentTitle")} isForm />}
        footer={
          <ActionBar>
            <Button label={t("common.done")} className="flex-1" onPress={goBack} />
          </ActionBar>
        }
        isScrollable={false}
      >
        <FormScrollView>
          <InviteCodeCard invite={issuedInvite} />
        </FormScrollView>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t("staff.invite.action")}
      form={form}
      draftKey={`invite:${email}`}
      submitLabel={t("staff.invite.send")}
      disabledReason={isOffline ? t("common.needsConnection") : undefined}
      onSubmit={sendInvite}
    >
      <Card>
        <TextField
          control={form.control}
          name="email"
          kind="email"
          label={t("auth.email")}
          hint={t("staff.invite.emailHint")}
          isLast
          autoFocus={email === ""}
        />
      </Card>
      <MemberAccessField control={form.control} name="access" roles={INVITE_ROLES} />
    </FormScreen>
  );
}
