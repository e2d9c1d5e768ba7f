import { formatEmail } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/ScreenHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useSignOut } from "@/features/auth/useSignOut";
import { MissingOrganisationNotice } from "@/features/restore/MissingOrganisationNotice";
import { useSession, useSessionState } from "@/stores/session";

import { OrganisationList } from "./OrganisationList";
import { useOrganisationPolling } from "./useOrganisationPolling";

export function OrganisationPickerScreen(): ReactNode {
  const session = useSession();
  const isListLoaded = useSessionState((state) => state.organisations !== undefined);
  const email = useSessionState((state) => state.user.email);
  const signOut = useSignOut();
  const refresh = useMutation({ mutationFn: () => session.refreshOrganisations() });
  useOrganisationPolling();

  return (
    <Screen
      header={
        <TabHeader title={t("organisations.choose")}>
          <TextButton label={t("auth.signOut")} onPress={signOut} />
        </TabHeader>
      }
    >
      <MissingOrganisationNotice />
      {isListLoaded ? (
        <OrganisationList />
      ) : (
        <EmptyState
          artwork="bird"
          title={t("organisations.loadFailed")}
          message={t("common.failures.network")}
          action={{
            label: t("common.retry"),
            isLoading: refresh.isPending,
            onPress: refresh.mutate,
          }}
        />
      )}
      <Text variant="secondary" className="text-center">
        {t("organisations.signedInAs", { email: formatEmail(email) })}
      </Text>
    </Screen>
  );
}
