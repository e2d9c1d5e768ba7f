import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import type { HealthRecordRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { ListItem } from "@/components/ui/ListItem";
import { CallButton } from "@/features/clients/CallButton";
import { useRecord } from "@/stores/records";

import { DueBadge } from "./DueBadge";

/** A row in the lists of what is due across all animals. */
export function HealthDueItem({ record }: { record: HealthRecordRead }): ReactNode {
  const animal = useRecord("animals", record.animalId);
  const client = useRecord("clients", animal?.clientId);
  return (
    <ListItem
      title={joinDetails(animal?.name, record.name)}
      subtitle={formatClientName(client)}
      leading={<AnimalAvatar animal={animal} />}
      action={client?.phone ? <CallButton client={client} /> : undefined}
      onPress={() => router.push(`/animals/${record.animalId}/health`)}
    >
      <DueBadge record={record} />
    </ListItem>
  );
}
