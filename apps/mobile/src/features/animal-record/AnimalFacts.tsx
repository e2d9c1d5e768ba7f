import { formatDate } from "@faunaday/shared/formatters/dates";
import { formatMicrochip } from "@faunaday/shared/formatters/names";
import { formatAge, formatWeight } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead, WeightUnit } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { LabelledValue } from "@/components/ui/LabelledValue";
import { TextButton } from "@/components/ui/TextButton";
import { useToday } from "@/stores/clock";
import { useWeightUnit } from "@/stores/workspace";

interface Fact {
  label: string;
  value: string | null;
}

function listKeyFacts(animal: AnimalRead, today: string, weightUnit: WeightUnit): Fact[] {
  const { birthDate, deceasedOn, weightKg, microchip } = animal;
  return [
    { label: t("animals.age"), value: birthDate && formatAge(birthDate, deceasedOn ?? today) },
    {
      label: t("animals.weight"),
      value: weightKg === null ? null : formatWeight(weightKg, weightUnit),
    },
    { label: t("animals.fields.microchip"), value: microchip && formatMicrochip(microchip) },
    { label: t("animals.fields.keptAtAddress"), value: animal.keptAtAddress },
  ];
}

function listOtherFacts(animal: AnimalRead): Fact[] {
  const { species, sex, birthDate, isNeutered } = animal;
  const neuteredLabel = t(isNeutered ? "animals.neutered.yes" : "animals.neutered.no");
  return [
    { label: t("animals.fields.species"), value: t(`animals.species.${species}`) },
    { label: t("animals.fields.sex"), value: t(`animals.sexes.${sex}`) },
    {
      label: t("animals.fields.birthDate"),
      value: birthDate && formatDate(birthDate, "dayMonthYear"),
    },
    { label: t("animals.fields.isNeutered"), value: isNeutered === null ? null : neuteredLabel },
    { label: t("animals.fields.coatColor"), value: animal.coatColor },
    { label: t("animals.fields.registrationNumber"), value: animal.registrationNumber },
    { label: t("animals.fields.vetContact"), value: animal.vetContact },
  ];
}

function FactGrid({
  facts,
  cellClassName = "",
}: {
  facts: readonly Fact[];
  cellClassName?: string;
}): ReactNode {
  const knownFacts = facts.filter(({ value }) => value);
  if (knownFacts.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-3">
      {knownFacts.map((fact) => (
        <View key={fact.label} className={`max-w-full grow ${cellClassName}`}>
          <LabelledValue {...fact} />
        </View>
      ))}
    </View>
  );
}

export function AnimalFacts({ animal }: { animal: AnimalRead }): ReactNode {
  const weightUnit = useWeightUnit();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <FactGrid facts={listKeyFacts(animal, useToday(), weightUnit)} />
      {isExpanded && <FactGrid facts={listOtherFacts(animal)} cellClassName="basis-[45%]" />}
      <TextButton
        label={t(isExpanded ? "animals.fewerDetails" : "common.moreDetails")}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );
}
