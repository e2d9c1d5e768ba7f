import { z } from "zod";

import {
  nameField,
  optionalDateField,
  optionalLineField,
  optionalShortTextField,
} from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { MedicineRead } from "../../../types/api";

const medicineFields = z.object({
  name: nameField,
  directions: optionalLineField,
  quantity: optionalShortTextField,
  endsOn: optionalDateField,
  isOngoing: z.boolean(),
});

export type MedicineInput = z.input<typeof medicineFields>;
export type MedicineValues = z.output<typeof medicineFields>;

/** isOngoing is an explicit choice, so that a skipped endsOn never makes one dose a standing one. */
export function createMedicineSchema(startsOn: string): typeof medicineFields {
  return medicineFields
    .refine(({ endsOn, isOngoing }) => isOngoing || endsOn !== null, {
      path: ["endsOn"],
      message: t("health.medicines.endRequired"),
    })
    .refine(({ endsOn, isOngoing }) => isOngoing || endsOn === null || endsOn >= startsOn, {
      path: ["endsOn"],
      message: t("health.errors.invalid_medicine_end"),
    });
}

export function getMedicineInput(medicine: Partial<MedicineRead>): MedicineInput {
  return {
    name: medicine.name ?? "",
    directions: medicine.directions ?? "",
    quantity: medicine.quantity ?? "",
    endsOn: medicine.endsOn ?? "",
    isOngoing: medicine.endsOn === null,
  };
}
