import type {
  MedicineInput,
  MedicineValues,
} from "@faunaday/shared/domains/records/schemas/medicine";
import { listUsedNames } from "@faunaday/shared/domains/records/selectors/healthSuggestions";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays } from "@faunaday/shared/time/time";
import type { AnimalRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/Chip";
import { useCacheSelector } from "@/stores/records";

import { NameSuggestions } from "./NameSuggestions";

const COURSE_DAY_COUNTS = [1, 3, 5, 7, 14, 28];
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface MedicineFieldsProps {
  form: SchemaForm<MedicineInput, MedicineValues>;
  /** Names are suggested from what the business has given to this animal's species. */
  animal: AnimalRead;
  startsOn: string;
}

export function MedicineFields({ form, animal, startsOn }: MedicineFieldsProps): ReactNode {
  const { control } = form;
  const [typedName, endsOn, isOngoing] = useWatch({
    control,
    name: ["name", "endsOn", "isOngoing"],
  });
  const usedNames = useCacheSelector((cache) =>
    listUsedNames(
      cache,
      "medicines",
      ({ animalId }) => cache.getRecord("animals", animalId)?.species === animal.species,
    ),
  );

  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t("health.medicines.fields.name")}
          autoCorrect={false}
        />
        <NameSuggestions
          names={usedNames}
          typedName={typedName}
          onSelect={(name) => form.setValue("name", name, EDIT_OPTIONS)}
        />
        <TextField
          control={control}
          name="directions"
          label={t("health.medicines.fields.directions")}
          placeholder={t("health.medicines.placeholders.directions")}
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="quantity"
          label={t("health.medicines.fields.quantity")}
          placeholder={t("health.medicines.placeholders.quantity")}
          autoCorrect={false}
          isLast
        />
      </Card>
      <Card>
        {!isOngoing && (
          <>
            <DateTimeField
              control={control}
              name="endsOn"
              mode="date"
              label={t("health.medicines.fields.endsOn")}
            />
            <ChipGroup
              label={t("health.medicines.courseLength")}
              options={COURSE_DAY_COUNTS.map((count) => ({
                value: addDays(startsOn, count - 1),
                label: t("units.days", { count }),
              }))}
              isGrid
              value={endsOn}
              onChange={(date) => form.setValue("endsOn", date, EDIT_OPTIONS)}
            />
          </>
        )}
        <SwitchField
          control={control}
          name="isOngoing"
          label={t("health.medicines.fields.isOngoing")}
        />
      </Card>
    </>
  );
}
