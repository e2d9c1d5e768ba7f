import type { DueRebooking } from "@faunaday/shared/domains/scheduling/selectors/rebooking";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays } from "@faunaday/shared/time/time";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { CompactButton } from "@/components/ui/CompactButton";
import { composeText } from "@/features/clients/contactLinks";
import { useToday } from "@/stores/clock";
import { useRecord } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

export function RebookingActions({ animal, lastVisit }: DueRebooking): ReactNode {
  const { organisation } = useActiveOrganisation();
  const client = useRecord("clients", animal.clientId);
  const params = { copyOfId: lastVisit.id, date: addDays(useToday(), 1) };
  const phone = client?.phone;

  return (
    <>
      {phone ? (
        <CompactButton
          label={t("clients.contact.text")}
          accessibilityLabel={t("appointments.texts.title", {
            clientName: formatClientName(client),
          })}
          onPress={() =>
            composeText(
              phone,
              t("clientList.rebook.textBody", {
                clientName: client.firstName,
                animalName: animal.name,
                businessName: organisation.name,
              }),
            )
          }
        />
      ) : null}
      <CompactButton
        variant="primary"
        label={t("home.shortcuts.book")}
        accessibilityLabel={t("clientList.rebook.book", { name: animal.name })}
        onPress={() => router.push({ pathname: "/calendar/appointments/new", params })}
      />
    </>
  );
}
