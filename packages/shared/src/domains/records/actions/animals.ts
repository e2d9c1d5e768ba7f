import type { Mutation } from "../../../offline/queue/mutation";
import { buildCreateMutation } from "../../../offline/queue/mutationBuilders";
import type { RecordFields } from "../../../types/records";

/** The server sets these on a new animal, so the request omits them. */
export const NEW_ANIMAL_SERVER_FIELDS = {
  buyerId: null,
  buyerCorrectionReason: null,
  buyerCorrectedById: null,
  mergedIntoId: null,
};

type AnimalFields = Omit<RecordFields<"animals">, keyof typeof NEW_ANIMAL_SERVER_FIELDS>;
type RequiredField = "id" | "clientId" | "name" | "species";

export const ANIMAL_DEFAULTS: Omit<AnimalFields, RequiredField> = {
  breed: null,
  sex: "unknown",
  birthDate: null,
  birthTime: null,
  isStillborn: false,
  collarColor: null,
  microchip: null,
  weightKg: null,
  notes: "",
  alertText: null,
  isNeutered: null,
  coatColor: null,
  vetContact: null,
  keptAtAddress: null,
  deceasedOn: null,
  registrationNumber: null,
  isExternal: false,
  handedOverOn: null,
  damId: null,
  sireId: null,
  profileMediaId: null,
  litterId: null,
};

export function buildAnimalCreation(
  fields: Pick<AnimalFields, RequiredField> & Partial<AnimalFields>,
): Mutation {
  return buildCreateMutation(
    "animals",
    { ...ANIMAL_DEFAULTS, ...fields },
    NEW_ANIMAL_SERVER_FIELDS,
  );
}
