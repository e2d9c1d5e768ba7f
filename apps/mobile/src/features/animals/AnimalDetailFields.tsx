import type { AnimalInput, AnimalValues } from "@faunaday/shared/domains/records/schemas/animal";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { ChipField } from "@/components/forms/ChipField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { OptionalFields } from "@/components/forms/OptionalFields";
import { TextField } from "@/components/forms/TextField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { Card } from "@/components/ui/Card";

import { NEUTERED_OPTIONS } from "./animalOptions";

interface AnimalDetailFieldsProps {
  form: SchemaForm<AnimalInput, AnimalValues>;
  /** The date of death can be corrected here, but is first set by "Mark as deceased". */
  isDeceased: boolean;
}

/** The animal editor's rarely used fields. */
export function AnimalDetailFields({ form, isDeceased }: AnimalDetailFieldsProps): ReactNode {
  const { control } = form;
  const values = useWatch({
    control,
    name: [
      "isNeutered",
      "coatColor",
      "keptAtAddress",
      "vetContact",
      "registrationNumber",
      "deceasedOn",
    ],
  });

  return (
    <OptionalFields hasValues={values.some((value) => value !== null && value !== "")}>
      <Card>
        <ChipField
          control={control}
          name="isNeutered"
          label={t("animals.fields.isNeutered")}
          options={NEUTERED_OPTIONS}
          isGrid
        />
        <TextField control={control} name="coatColor" label={t("animals.fields.coatColor")} />
        <TextField
          control={control}
          name="keptAtAddress"
          kind="name"
          label={t("animals.fields.keptAtAddress")}
          placeholder={t("animals.keptAtAddressPlaceholder")}
        />
        <TextField
          control={control}
          name="vetContact"
          kind="name"
          label={t("animals.fields.vetContact")}
          placeholder={t("animals.vetContactPlaceholder")}
        />
        <TextField
          control={control}
          name="registrationNumber"
          kind="code"
          label={t("animals.fields.registrationNumber")}
        />
        {isDeceased && (
          <DateTimeField
            control={control}
            name="deceasedOn"
            mode="date"
            label={t("animals.fields.deceasedOn")}
            hint={t("animals.deceased.undoHint")}
            isClearable
          />
        )}
      </Card>
    </OptionalFields>
  );
}
