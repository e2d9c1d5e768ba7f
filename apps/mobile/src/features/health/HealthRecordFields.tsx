import {
  addDoseInterval,
  normaliseHealthRecordName,
} from "@faunaday/shared/domains/records/rules/health";
import { createTextMatcher, foldText } from "@faunaday/shared/domains/records/rules/textSearch";
import type {
  HealthRecordInput,
  HealthRecordValues,
} from "@faunaday/shared/domains/records/schemas/health";
import { listCurrentHealthRecords } from "@faunaday/shared/domains/records/selectors/health";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { uniqBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { ChipField } from "@/components/forms/ChipField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { TextField } from "@/components/forms/TextField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { useCacheSelector } from "@/stores/records";

import { listDoseIntervals, HEALTH_KIND_OPTIONS, listCommonNames } from "./healthOptions";

const MAX_SUGGESTION_COUNT = 6;

interface HealthRecordFieldsProps {
  form: SchemaForm<HealthRecordInput, HealthRecordValues>;
  /** Names are suggested from this animal's records and species. */
  animal: AnimalRead | undefined;
}

/** A new dose supersedes the previous dose with the same name. */
function NameSuggestions({ form, animal }: HealthRecordFieldsProps): ReactNode {
  const [kind, typedName] = useWatch({ control: form.control, name: ["kind", "name"] });
  const records = useCacheSelector((cache) =>
    animal ? listCurrentHealthRecords(cache, animal.id) : [],
  );
  const names = [
    ...records.filter((record) => record.kind === kind).map(({ name }) => name),
    ...listCommonNames(kind, animal?.species ?? "other"),
  ];
  const matchesText = createTextMatcher(typedName);
  const suggestions = uniqBy(names, normaliseHealthRecordName)
    .filter((name) => name !== typedName && matchesText(foldText(name)))
    .slice(0, MAX_SUGGESTION_COUNT);

  if (suggestions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {suggestions.map((name) => (
        <Chip
          key={name}
          label={name}
          onPress={() => form.setValue("name", name, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </View>
  );
}

function DoseDateFields({ form }: Pick<HealthRecordFieldsProps, "form">): ReactNode {
  const { control } = form;
  const [kind, givenOn, nextDueOn] = useWatch({ control, name: ["kind", "givenOn", "nextDueOn"] });
  const intervals = listDoseIntervals(kind);
  const selectedInterval = intervals.find(
    (interval) => addDoseInterval(givenOn, interval) === nextDueOn,
  );

  function setNextDueOn(date: string): void {
    form.setValue("nextDueOn", date, { shouldDirty: true, shouldValidate: true });
  }

  function keepSelectedInterval(newGivenOn: string): void {
    if (selectedInterval) setNextDueOn(addDoseInterval(newGivenOn, selectedInterval));
  }

  return (
    <Card>
      <DateTimeField
        control={control}
        name="givenOn"
        mode="date"
        label={t("health.fields.givenOn")}
        onValueChange={keepSelectedInterval}
      />
      <DateTimeField
        control={control}
        name="nextDueOn"
        mode="date"
        label={t("health.fields.nextDueOn")}
        isClearable
      />
      <ChipGroup
        label={t("health.fields.interval")}
        options={intervals.map((interval) => ({
          value: addDoseInterval(givenOn, interval),
          label: t(`units.${interval.unit}`, { count: interval.count }),
        }))}
        isGrid
        value={nextDueOn}
        onChange={setNextDueOn}
      />
    </Card>
  );
}

/** The cards of a vaccination or parasite treatment form, for a FormScreen. */
export function HealthRecordFields({ form, animal }: HealthRecordFieldsProps): ReactNode {
  const { control } = form;
  return (
    <>
      <Card>
        <ChipField
          control={control}
          name="kind"
          label={t("health.fields.kind")}
          options={HEALTH_KIND_OPTIONS}
        />
        <TextField
          control={control}
          name="name"
          label={t("health.fields.name")}
          autoCorrect={false}
        />
        <NameSuggestions form={form} animal={animal} />
      </Card>
      <DoseDateFields form={form} />
      <Card>
        <TextField
          control={control}
          name="batchNumber"
          kind="code"
          label={t("health.fields.batchNumber")}
        />
        <TextField control={control} name="notes" kind="paragraph" label={t("common.notes")} />
      </Card>
    </>
  );
}
