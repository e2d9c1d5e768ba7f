import { formatDate } from "@faunaday/shared/formatters/dates";
import { formatClientName, formatMicrochip, joinDetails } from "@faunaday/shared/formatters/names";
import { formatWeight } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import type {
  ImportSample,
  ImportSampleAnimal,
  ImportSampleClient,
  ImportVaccination,
  MatchStatus,
  WeightUnit,
} from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";

import { SpeciesTile } from "@/components/icons/SpeciesArtwork";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { ListCard } from "@/components/ui/Card";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { useWeightUnit } from "@/stores/workspace";
import type { Tone } from "@/theme/tones";

const STATUS_TONES: Record<MatchStatus, Tone> = {
  new: "success",
  matched: "neutral",
  possible_duplicate: "warning",
};

function formatVaccination({ name, givenOn, nextDueOn }: ImportVaccination): string {
  const date = formatDate(nextDueOn ?? givenOn, "dayMonthYear");
  return t(`dataTransfer.review.${nextDueOn ? "vaccineDue" : "vaccineGiven"}`, { name, date });
}

function formatAnimalDetails(animal: ImportSampleAnimal, weightUnit: WeightUnit): string {
  const description = joinDetails(
    t(`animals.species.${animal.species}`),
    animal.breed,
    animal.sex !== "unknown" && t(`animals.sexes.${animal.sex}`),
  );
  const measurements = joinDetails(
    animal.birthDate && formatDate(animal.birthDate, "dayMonthYear"),
    animal.weightKg !== null && formatWeight(animal.weightKg, weightUnit),
  );
  const microchip = formatMicrochip(animal.microchip ?? "");
  const vaccinations = animal.vaccinations.map(formatVaccination);
  return compact([description, measurements, microchip, ...vaccinations]).join("\n");
}

export function ImportSampleCard({ sample }: { sample: ImportSample }): ReactNode {
  const { client, animals } = sample;
  const weightUnit = useWeightUnit();
  return (
    <ListCard>
      {client ? (
        <ListItem
          title={formatClientName(client)}
          subtitle={joinDetails(client.phone, client.email, client.address)}
          leading={<InitialsAvatar name={formatClientName(client)} />}
        >
          <StatusBadges
            record={client}
            remark={!client.acceptsReminders && t("dataTransfer.review.noReminders")}
          />
        </ListItem>
      ) : (
        <ListItem title={t("dataTransfer.review.ownAnimals")} />
      )}
      {animals.map((animal, index) => (
        <ListItem
          key={index}
          title={animal.name}
          leading={<SpeciesTile species={animal.species} size={44} />}
        >
          <Text variant="secondary">{formatAnimalDetails(animal, weightUnit)}</Text>
          <StatusBadges
            record={animal}
            remark={animal.deceasedOn !== null && t("dataTransfer.review.deceased")}
          />
        </ListItem>
      ))}
    </ListCard>
  );
}

function StatusBadges({
  record: { status, similarName },
  remark,
}: {
  record: ImportSampleClient | ImportSampleAnimal;
  remark: string | false;
}): ReactNode {
  const label = similarName
    ? t("dataTransfer.review.duplicateOf", { name: similarName })
    : t(`dataTransfer.review.statuses.${status}`);
  return (
    <BadgeRow>
      <Badge label={label} tone={STATUS_TONES[status]} />
      {remark ? <Badge label={remark} /> : null}
    </BadgeRow>
  );
}
