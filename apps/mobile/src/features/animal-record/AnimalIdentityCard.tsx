import { formatDate } from "@faunaday/shared/formatters/dates";
import { formatClientName, formatMicrochip, joinDetails } from "@faunaday/shared/formatters/names";
import { formatAge, formatWeight } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import Flower2 from "lucide-react-native/icons/flower-2";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Card, Divider } from "@/components/ui/Card";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { Touchable } from "@/components/ui/Touchable";
import { AnimalAlert } from "@/features/animals/AnimalAlert";
import { formatBreed } from "@/features/animals/animalOptions";
import { CallButton } from "@/features/clients/CallButton";
import { useOpenRecord } from "@/features/clients/recordNavigation";
import { HealthDueNotice } from "@/features/health/HealthDueNotice";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useToday } from "@/stores/clock";
import { useRecord } from "@/stores/records";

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

function AnimalFigures({ animal }: { animal: AnimalRead }): ReactNode {
  const today = useToday();
  const { birthDate, weightKg, microchip, deceasedOn } = animal;
  if (!birthDate && !weightKg && !microchip) return null;
  return (
    <View
      className={`flex-row flex-wrap gap-y-3 ${microchip ? "justify-between gap-x-3" : "gap-x-8"}`}
    >
      <LabelledValue
        label={t("animals.age")}
        value={birthDate && formatAge(birthDate, deceasedOn ?? today)}
      />
      <LabelledValue label={t("animals.weight")} value={weightKg ? formatWeight(weightKg) : null} />
      <LabelledValue
        label={t("animals.fields.microchip")}
        value={microchip && formatMicrochip(microchip)}
      />
    </View>
  );
}

function AnimalDetails({ animal }: { animal: AnimalRead }): ReactNode {
  const { birthDate, isNeutered } = animal;
  return (
    <View className="flex-row flex-wrap gap-x-8 gap-y-3">
      <LabelledValue
        label={t("animals.fields.species")}
        value={t(`animals.species.${animal.species}`)}
      />
      <LabelledValue label={t("animals.fields.sex")} value={t(`animals.sexes.${animal.sex}`)} />
      <LabelledValue
        label={t("animals.fields.birthDate")}
        value={birthDate && formatDate(birthDate, "dayMonthYear")}
      />
      {isNeutered !== null && (
        <LabelledValue
          label={t("animals.fields.isNeutered")}
          value={t(isNeutered ? "animals.neutered.yes" : "animals.neutered.no")}
        />
      )}
      <LabelledValue label={t("animals.fields.coatColor")} value={animal.coatColor} />
      <LabelledValue
        label={t("animals.fields.registrationNumber")}
        value={animal.registrationNumber}
      />
      <LabelledValue label={t("animals.fields.vetContact")} value={animal.vetContact} />
    </View>
  );
}

export function AnimalIdentityCard({ animal }: { animal: AnimalRead }): ReactNode {
  const client = useRecord("clients", animal.clientId);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <AnimalAvatar animal={animal} size={76} />
        <View className="flex-1">
          <Text variant="metric">{animal.name}</Text>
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
      <AnimalFigures animal={animal} />
      {isExpanded && <AnimalDetails animal={animal} />}
      <TextButton
        label={t(isExpanded ? "animals.fewerDetails" : "common.moreDetails")}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Card>
  );
}
