import { formatDate } from "@faunaday/shared/formatters/dates";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import Flower2 from "lucide-react-native/icons/flower-2";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Card, Divider } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { AnimalAlert } from "@/features/animals/AnimalAlert";
import { formatBreed } from "@/features/animals/animalOptions";
import { CallButton } from "@/features/clients/CallButton";
import { RecordName } from "@/features/clients/RecordName";
import { useOpenRecord } from "@/features/clients/recordNavigation";
import { HealthDueNotice } from "@/features/health/HealthDueNotice";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useRecord } from "@/stores/records";

import { AnimalFacts } from "./AnimalFacts";

function ClientLink({ animal }: { animal: AnimalRead }): ReactNode {
  const client = useRecord("clients", animal.clientId);
  const openRecord = useOpenRecord();
  if (!client) return !animal.isExternal && <Text variant="label">{t("animals.ownAnimal")}</Text>;
  return (
    <Touchable
      className="-my-3 min-h-11 max-w-full justify-center rounded-tile py-3"
      onPress={() => openRecord({ clientId: client.id })}
    >
      <Text variant="label" color="accentText">
        {formatClientName(client)}
      </Text>
    </Touchable>
  );
}

export function AnimalIdentityCard({ animal }: { animal: AnimalRead }): ReactNode {
  const client = useRecord("clients", animal.clientId);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <AnimalAvatar animal={animal} size={76} />
        <View className="flex-1">
          <RecordName name={animal.name} />
          <Text variant="secondary">
            {joinDetails(
              formatBreed(animal),
              animal.sex !== "unknown" && t(`animals.sexes.${animal.sex}`),
            )}
          </Text>
          <ClientLink animal={animal} />
        </View>
        <UnsentMarker recordId={animal.id} />
        <CallButton client={client} />
      </View>
      {animal.deceasedOn ? (
        <Notice
          tone="neutral"
          icon={Flower2}
          title={t("animals.deceased.notice", {
            date: formatDate(animal.deceasedOn, "dayMonthYear"),
          })}
        />
      ) : (
        <AnimalAlert animal={animal} />
      )}
      <HealthDueNotice animal={animal} />
      <Divider />
      <AnimalFacts animal={animal} />
    </Card>
  );
}
