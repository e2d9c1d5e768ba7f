import { listBookableAnimals } from "@faunaday/shared/domains/online-booking/selectors/onlineBooking";
import { listDuplicateClients } from "@faunaday/shared/domains/records/selectors/duplicates";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { BookingRequestRead } from "@faunaday/shared/types/api";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { AnimalAlert } from "@/features/animals/AnimalAlert";
import { DebtNotice } from "@/features/billing/DebtNotice";
import { useCacheSelector } from "@/stores/records";

import type { AcceptanceState } from "./useAcceptanceChoices";

interface RecordChoicesProps {
  request: BookingRequestRead;
  acceptance: AcceptanceState;
}

/** Chooses between an existing and a new client, and then between that client's animals. */
export function RecordChoices({ request, acceptance }: RecordChoicesProps): ReactNode {
  const { choices, newClientId, newAnimalId, selectClient, updateChoices } = acceptance;
  const matches = useCacheSelector((cache) => listDuplicateClients(cache, request));
  const animals = useCacheSelector((cache) => listBookableAnimals(cache, choices.clientId));
  const selectedMatch = matches.find(({ client }) => client.id === choices.clientId);
  const selectedAnimal = animals.find(({ id }) => id === choices.animalId);
  const hint = selectedMatch
    ? t("onlineBooking.request.existingClientHint", {
        reason: t(`clients.duplicates.reasons.${selectedMatch.reason}`),
      })
    : t("onlineBooking.request.newClientHint", { name: formatClientName(request) });

  if (matches.length === 0)
    return (
      <Notice
        tone="accent"
        icon={UserPlus}
        title={t("onlineBooking.request.newClient")}
        message={hint}
      />
    );

  return (
    <>
      <Section title={t("onlineBooking.request.client")}>
        <ChipGroup
          label={t("onlineBooking.request.client")}
          options={[
            ...matches.map(({ client }) => ({ value: client.id, label: formatClientName(client) })),
            { value: newClientId, label: t("onlineBooking.request.newClient") },
          ]}
          value={choices.clientId}
          onChange={selectClient}
        />
        <Text variant="secondary">{hint}</Text>
        <DebtNotice clientId={choices.clientId} />
        {selectedMatch && !selectedMatch.client.email && (
          <Card>
            <SwitchRow
              label={t("onlineBooking.request.addEmail")}
              description={t("onlineBooking.request.addEmailDescription", { email: request.email })}
              value={choices.addsEmail}
              onChange={(addsEmail) => updateChoices({ addsEmail })}
            />
          </Card>
        )}
      </Section>
      {selectedMatch && (
        <Section title={t("onlineBooking.request.animal")}>
          <ChipGroup
            label={t("onlineBooking.request.animal")}
            options={[
              ...animals.map(({ id, name }) => ({ value: id, label: name })),
              { value: newAnimalId, label: t("onlineBooking.request.newAnimal") },
            ]}
            value={choices.animalId}
            onChange={(animalId) => updateChoices({ animalId })}
          />
          {selectedAnimal && <AnimalAlert animal={selectedAnimal} />}
        </Section>
      )}
    </>
  );
}
