import { formatDate } from "@faunaday/shared/formatters/dates";
import { formatClientName, formatMicrochip, joinDetails } from "@faunaday/shared/formatters/names";
import { formatWeight } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import type { ImportSample, ImportSampleAnimal } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";

import { SpeciesTile } from "@/components/icons/SpeciesArtwork";
import { ListCard } from "@/components/ui/Card";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { ListItem } from "@/components/ui/ListItem";

function formatAnimalDetails(animal: ImportSampleAnimal): string {
  const description = joinDetails(
    t(`animals.species.${animal.species}`),
    animal.breed,
    animal.sex !== "unknown" && t(`animals.sexes.${animal.sex}`),
  );
  const measurements = joinDetails(
    animal.birthDate && formatDate(animal.birthDate, "dayMonthYear"),
    animal.weightKg !== null && formatWeight(animal.weightKg),
  );
  return compact([description, measurements, formatMicrochip(animal.microchip ?? "")]).join("\n");
}

export function ImportSampleCard({ sample }: { sample: ImportSample }): ReactNode {
  const { client, animals } = sample;
  const clientName = client && formatClientName(client);
  return (
    <ListCard>
      <ListItem
        title={clientName ?? t("dataTransfer.review.ownAnimals")}
        subtitle={joinDetails(client?.phone, client?.email)}
        leading={clientName ? <InitialsAvatar name={clientName} /> : null}
      />
      {animals.map((animal, index) => (
        <ListItem
          key={index}
          title={animal.name}
          subtitle={formatAnimalDetails(animal)}
          leading={<SpeciesTile species={animal.species} size={44} />}
        />
      ))}
    </ListCard>
  );
}
