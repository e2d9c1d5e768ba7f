import { t } from "@faunaday/shared/i18n/translate";
import type { ImportField } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { Field } from "@/components/forms/Field";
import { ChipGroup, type ChoiceProps } from "@/components/ui/Chip";

import { createFieldOption } from "./columnLabels";

const FIELD_GROUPS: { label: string; fields: ImportField[] }[] = [
  {
    label: t("dataTransfer.columns.clientGroup"),
    fields: [
      "full_name",
      "first_name",
      "last_name",
      "phone",
      "email",
      "address",
      "emergency_contact",
      "accepts_reminders",
      "client_notes",
      "client_reference",
    ],
  },
  {
    label: t("dataTransfer.columns.animalGroup"),
    fields: [
      "animal_name",
      "animal_list",
      "species",
      "breed",
      "sex",
      "is_neutered",
      "birth_date",
      "microchip",
      "weight_kg",
      "weighed_on",
      "coat_color",
      "alert_text",
      "vet_contact",
      "deceased_on",
      "registration_number",
      "animal_notes",
      "animal_reference",
    ],
  },
  {
    label: t("dataTransfer.columns.vaccinationGroup"),
    fields: ["vaccine_name", "vaccine_given_on", "vaccine_due_on"],
  },
  { label: t("dataTransfer.columns.otherGroup"), fields: ["notes", "ignored"] },
];

export function ImportFieldPicker({
  value,
  onChange,
}: Pick<ChoiceProps<ImportField>, "value" | "onChange">): ReactNode {
  return FIELD_GROUPS.map(({ label, fields }) => (
    <Field key={label} label={label}>
      <ChipGroup
        label={label}
        options={fields.map(createFieldOption)}
        value={value}
        onChange={onChange}
      />
    </Field>
  ));
}
