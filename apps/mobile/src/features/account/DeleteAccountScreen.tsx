import { deleteAccount, fetchDeletionEffects } from "@faunaday/shared/api/account";
import { accountDeletionSchema } from "@faunaday/shared/domains/identity/schemas/account";
import { formatError } from "@faunaday/shared/formatters/errors";
import { formatEmail } from "@faunaday/shared/formatters/names";
import { hasErrorCode } from "@faunaday/shared/http/errors";
import { t } from "@faunaday/shared/i18n/translate";
import type { AccountDeletion, DeletionEffect } from "@faunaday/shared/types/api";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { FormScreen } from "@/components/forms/FormScreen";
import { FormScrollView } from "@/components/forms/FormScrollView";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { PasswordField } from "@/features/auth/AccountFields";
import { confirmAction, showSnackbar } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";
import { useSession, useSessionState } from "@/stores/session";

import { DeletionEffectCard } from "./DeletionEffectCard";

function confirmAccountDeletion(effects: readonly DeletionEffect[]): Promise<boolean> {
  const names = effects
    .filter(({ outcome }) => outcome === "delete")
    .map(({ organisationName }) => organisationName)
    .join(", ");
  return confirmAction({
    title: t("account.deletion.confirmTitle"),
    message: names
      ? t("account.deletion.confirmBusinesses", { names })
      : t("account.deletion.confirmMessage"),
    confirmLabel: t("account.deletion.confirm"),
    isDestructive: true,
  });
}

interface DeleteAccountFormProps {
  effects: readonly DeletionEffect[];
  onEffectsChanged: () => Promise<unknown>;
}

function DeleteAccountForm({ effects, onEffectsChanged }: DeleteAccountFormProps): ReactNode {
  const { sessions } = useRuntime();
  const session = useSession();
  const email = useSessionState((state) => state.user.email);
  const form = useSchemaForm(accountDeletionSchema, { password: "" });
  const isBlocked = effects.some(({ outcome }) => outcome === "blocked");

  async function submitDeletion(values: AccountDeletion): Promise<false | void> {
    if (!(await confirmAccountDeletion(effects))) return false;
    // The remaining organisations must first receive this device's queued mutations.
    for (const { orgId, outcome } of effects) {
      if (outcome === "leave") await session.getWorkspace(orgId).syncWorkspace();
    }
    await deleteAccount(session.http, values).catch(async (error: unknown) => {
      if (hasErrorCode(error, "deletion_effects_changed")) await onEffectsChanged();
      throw error;
    });
    await sessions.signOut(session);
    showSnackbar(t("account.deletion.done"));
  }

  return (
    <FormScreen
      title={t("account.deletion.title")}
      form={form}
      submitLabel={t("account.deletion.title")}
      isDestructive
      disabledReason={isBlocked ? t("account.deletion.blockedReason") : undefined}
      onSubmit={submitDeletion}
    >
      <Notice
        tone="danger"
        title={t("account.deletion.warningTitle")}
        message={t("account.deletion.warningMessage", { email: formatEmail(email) })}
      />
      {effects.length > 0 && (
        <Section title={t("account.deletion.businesses")}>
          {effects.map((effect) => (
            <DeletionEffectCard key={effect.orgId} effect={effect} />
          ))}
        </Section>
      )}
      {!isBlocked && (
        <Section title={t("account.deletion.passwordTitle")}>
          <Card>
            <PasswordField control={form.control} name="password" />
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}

/** Needs no organisation, so that a user who has none can delete their account too. */
export function DeleteAccountScreen(): ReactNode {
  const session = useSession();
  const effectsQuery = useQuery({
    queryKey: ["deletionEffects"],
    queryFn: () => fetchDeletionEffects(session.http),
    gcTime: 0,
    // The server takes its latest answer as what the user saw, so nothing refetches unseen.
    staleTime: Infinity,
  });

  if (effectsQuery.data)
    return (
      <DeleteAccountForm effects={effectsQuery.data} onEffectsChanged={effectsQuery.refetch} />
    );
  return (
    <Screen
      header={<ScreenHeader title={t("account.deletion.title")} isForm />}
      isScrollable={false}
    >
      <FormScrollView>
        {effectsQuery.isError ? (
          <EmptyState
            artwork="bird"
            title={t("account.deletion.loadFailed")}
            message={formatError(effectsQuery.error)}
            action={{ label: t("common.retry"), onPress: effectsQuery.refetch }}
          />
        ) : (
          <SkeletonRows />
        )}
      </FormScrollView>
    </Screen>
  );
}
