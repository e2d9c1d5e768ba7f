import type { Mutation } from "../../../offline/queue/mutation";
import { buildCreateMutation } from "../../../offline/queue/mutationBuilders";
import type { RecordFields } from "../../../types/records";

type AnimalFields = RecordFields<"animals">;
type RequiredField = "id" | "clientId" | "name" | "species";

export const ANIMAL_DEFAULTS: Omit<AnimalFields, RequiredField> = {
  breed: null,
  sex: "unknown",
  birthDate: null,
  microchip: null,
  weightKg: null,
  notes: "",
  alertText: null,
  isNeutered: null,
  coatColor: null,
  vetContact: null,
  deceasedOn: null,
  registrationNumber: null,
  isExternal: false,
  handedOverOn: null,
  damId: null,
  sireId: null,
  profileMediaId: null,
  litterId: null,
  mergedIntoId: null,
};

export function buildAnimalCreation(
  fields: Pick<AnimalFields, RequiredField> & Partial<AnimalFields>,
): Mutation {
  return buildCreateMutation("animals", { ...ANIMAL_DEFAULTS, ...fields }, {});
}
