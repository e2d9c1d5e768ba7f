import { z } from "zod";

import { createEnumField, nameField, optionalShortTextField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Species, AnimalRead } from "../../../types/api";
import { PARENT_FIELDS } from "../../records/rules/ancestry";
import { createsAncestryCycle } from "../selectors/pedigree";

export const optionalParentField = z.string().transform((animalId) => animalId || null);

type ParentIds = Pick<AnimalRead, "damId" | "sireId">;

/** Reads cache when the form is submitted, so it also sees changes from other devices. */
export function createParentsCheck(
  cache: RecordCache,
  childIds: readonly string[],
): (parentIds: ParentIds, context: z.RefinementCtx) => void {
  return (parentIds, context) => {
    if (parentIds.sireId && parentIds.sireId === parentIds.damId)
      context.addIssue({
        code: "custom",
        path: ["sireId"],
        message: t("breeding.errors.identical_parents"),
      });
    for (const field of Object.values(PARENT_FIELDS)) {
      const parentId = parentIds[field];
      if (parentId && childIds.some((childId) => createsAncestryCycle(cache, childId, parentId)))
        context.addIssue({
          code: "custom",
          path: [field],
          message: t("breeding.errors.ancestry_cycle"),
        });
    }
  };
}

const parentsFields = z.object({ damId: optionalParentField, sireId: optionalParentField });

export type ParentsValues = z.output<typeof parentsFields>;

export function createParentsSchema(cache: RecordCache, animalId: string): typeof parentsFields {
  return parentsFields.superRefine(createParentsCheck(cache, [animalId]));
}

/** The inline form that creates a dam or a sire. */
export const newParentSchema = z.object({
  name: nameField,
  species: createEnumField<Species>(),
  breed: optionalShortTextField,
  coatColor: optionalShortTextField,
  registrationNumber: optionalShortTextField,
  isExternal: z.boolean(),
});

export type NewParentInput = z.input<typeof newParentSchema>;
export type NewParentValues = z.output<typeof newParentSchema>;
