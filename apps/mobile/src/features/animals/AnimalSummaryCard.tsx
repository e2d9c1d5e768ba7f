import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { CallButton } from "@/features/clients/CallButton";
import { useRecord } from "@/stores/records";

import { AnimalAlert } from "./AnimalAlert";
import { formatBreed } from "./animalOptions";

interface AnimalSummaryCardProps extends PropsWithChildren {
  animalId: string;
  /** The client of the appointment or stay that is shown. Defaults to the animal's. */
  clientId?: string | null;
  /** Follows the client's name. Defaults to the breed. */
  detail?: string;
  badges?: ReactNode;
  /** An IconButton before the call button. */
  contactAction?: ReactNode;
}

/** The top card of a detail screen: the animal, the client's contact actions and any alert. */
export function AnimalSummaryCard({
  animalId,
  clientId,
  detail,
  badges,
  contactAction,
  children,
}: AnimalSummaryCardProps): ReactNode {
  const animal = useRecord("animals", animalId);
  const client = useRecord("clients", clientId === undefined ? animal?.clientId : clientId);
  if (!animal) return null;

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Touchable
          className="flex-1 flex-row items-center gap-3 rounded-tile"
          onPress={() => router.push(`/animals/${animal.id}`)}
        >
          <AnimalAvatar animal={animal} size={48} />
          <View className="flex-1">
            <Text variant="section">{animal.name}</Text>
            <Text variant="secondary">
              {joinDetails(formatClientName(client), detail ?? formatBreed(animal))}
            </Text>
            {badges || animal.deceasedOn || animal.deletedAt ? (
              <BadgeRow>
                {badges}
                {animal.deceasedOn ? <Badge label={t("animals.deceased.badge")} /> : null}
                {animal.deletedAt ? (
                  <Badge tone="warning" label={t("animals.deleted.badge")} />
                ) : null}
              </BadgeRow>
            ) : null}
          </View>
        </Touchable>
        {contactAction}
        <CallButton client={client} />
      </View>
      <AnimalAlert animal={animal} />
      {children}
    </Card>
  );
}
