import type {
  NewParentInput,
  NewParentValues,
} from "@faunaday/shared/domains/breeding/schemas/parents";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { ChipField } from "@/components/forms/ChipField";
import { FieldRow } from "@/components/forms/FieldRow";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { SPECIES_OPTIONS } from "@/features/animals/animalOptions";

interface NewParentFieldsProps {
  form: SchemaForm<NewParentInput, NewParentValues>;
  hasSpeciesField: boolean;
}

export function NewParentFields({
  form: { control },
  hasSpeciesField,
}: NewParentFieldsProps): ReactNode {
  return (
    <>
      <TextField control={control} name="name" kind="name" label={t("animals.fields.name")} />
      {hasSpeciesField && (
        <ChipField
          control={control}
          name="species"
          label={t("animals.fields.species")}
          options={SPECIES_OPTIONS}
        />
      )}
      <TextField
        control={control}
        name="registrationNumber"
        kind="code"
        label={t("animals.fields.registrationNumber")}
      />
      <FieldRow>
        <TextField control={control} name="breed" kind="name" label={t("animals.fields.breed")} />
        <TextField control={control} name="coatColor" label={t("breeding.colour")} />
      </FieldRow>
      <SwitchField
        control={control}
        name="isExternal"
        label={t("breeding.parents.external")}
        description={t("breeding.parents.externalHint")}
      />
    </>
  );
}
