import { addDoseInterval } from "@faunaday/shared/domains/records/rules/health";
import type {
  HealthRecordInput,
  HealthRecordValues,
} from "@faunaday/shared/domains/records/schemas/health";
import { listCurrentHealthRecords } from "@faunaday/shared/domains/records/selectors/health";
import {
  listUsedNames,
  suggestBatchNumber,
  suggestNextDueDate,
} from "@faunaday/shared/domains/records/selectors/healthSuggestions";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { useRef, type ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { ChipField } from "@/components/forms/ChipField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { TextField } from "@/components/forms/TextField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/Chip";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { listDoseIntervals, HEALTH_KIND_OPTIONS, listCommonNames } from "./healthOptions";
import { NameSuggestions } from "./NameSuggestions";

interface HealthRecordFieldsProps {
  form: SchemaForm<HealthRecordInput, HealthRecordValues>;
  /** Names are suggested from this animal's records and species. */
  animal: AnimalRead | undefined;
  /** The business gives this dose itself, so its own batch and interval apply. */
  isReportLine?: boolean;
}

/** Choosing a name also fills the next due date and the batch, unless the user has set them. */
function DoseSuggestions({ form, animal, isReportLine }: HealthRecordFieldsProps): ReactNode {
  const workspace = useWorkspace();
  const [kind, typedName] = useWatch({ control: form.control, name: ["kind", "name"] });
  const suggestedValuesRef = useRef({ nextDueOn: "", batchNumber: "" });
  const usedNames = useCacheSelector((cache) => [
    ...(animal ? listCurrentHealthRecords(cache, animal.id) : [])
      .filter((record) => record.kind === kind)
      .map(({ name }) => name),
    ...listUsedNames(
      cache,
      "healthRecords",
      (record) =>
        record.kind === kind &&
        cache.getRecord("animals", record.animalId)?.species === animal?.species,
    ),
  ]);

  function suggestValue(fieldName: "nextDueOn" | "batchNumber", value: string | null): void {
    if (!["", suggestedValuesRef.current[fieldName]].includes(form.getValues(fieldName))) return;
    suggestedValuesRef.current[fieldName] = value ?? "";
    form.setValue(fieldName, value ?? "", { shouldDirty: true });
  }

  function selectName(name: string): void {
    form.setValue("name", name, { shouldDirty: true, shouldValidate: true });
    if (!animal || !isReportLine) return;
    const dose = { animalId: animal.id, name, givenOn: form.getValues("givenOn") };
    suggestValue("nextDueOn", suggestNextDueDate(workspace.cache, dose));
    suggestValue("batchNumber", suggestBatchNumber(workspace.cache, name));
  }

  return (
    <NameSuggestions
      names={[...usedNames, ...listCommonNames(kind, animal?.species ?? "other")]}
      typedName={typedName}
      onSelect={selectName}
    />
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
export function HealthRecordFields({
  form,
  animal,
  isReportLine,
}: HealthRecordFieldsProps): ReactNode {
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
        <DoseSuggestions form={form} animal={animal} isReportLine={isReportLine} />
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
