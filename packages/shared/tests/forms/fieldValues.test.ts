import { boxSchema } from "../../src/domains/boarding/schemas/box";
import {
  createHandOverSchema,
  getHandOverInput,
} from "../../src/domains/breeding/schemas/handOver";
import { createLitterSchema, getLitterInput } from "../../src/domains/breeding/schemas/litter";
import { signUpSchema } from "../../src/domains/identity/schemas/auth";
import { createAnimalSchema, getAnimalInput } from "../../src/domains/records/schemas/animal";
import { clientSchema, getClientInput } from "../../src/domains/records/schemas/client";
import {
  createHealthRecordSchema,
  createWeightEntrySchema,
  getHealthRecordInput,
} from "../../src/domains/records/schemas/health";
import { emailField } from "../../src/forms/fields";
import { loadVectors } from "../support/contracts";
import { listInvalidFields } from "../support/forms";
import { buildAnimal, buildClient, buildCache } from "../support/records";

const TODAY = "2027-05-04";
const cache = buildCache({ clients: [buildClient()] });
const animal = buildAnimal({ birthDate: "2020-01-01" });

const FORMS = [
  {
    fields: ["email", "firstName", "lastName", "phone", "address", "notes"],
    schema: clientSchema,
    input: getClientInput({ firstName: "Anna" }),
  },
  {
    fields: ["microchip", "weightKg", "birthDate", "deceasedOn"],
    schema: createAnimalSchema(TODAY),
    input: getAnimalInput(animal, "kg"),
  },
  {
    fields: ["handedOverOn"],
    schema: createHandOverSchema(cache, animal, TODAY),
    input: getHandOverInput(cache, animal, TODAY),
  },
  {
    fields: ["givenOn", "nextDueOn"],
    schema: createHealthRecordSchema(TODAY),
    input: getHealthRecordInput(TODAY, { name: "Rabies" }),
  },
  { fields: ["measuredOn"], schema: createWeightEntrySchema(TODAY), input: { weightKg: "9" } },
  {
    fields: ["bornOn"],
    schema: createLitterSchema(cache, [], TODAY),
    input: getLitterInput({ damId: animal.id }),
  },
  {
    fields: ["capacity"],
    schema: boxSchema,
    input: { name: "Suite", active: true, isGroupArea: false },
  },
  {
    fields: ["password"],
    schema: signUpSchema,
    input: { email: "anna@example.com", displayName: "Anna" },
  },
];

test.each(loadVectors("field-values.json"))(
  "$name",
  ({ field, value, repeatCount = 1, isValid }) => {
    const { schema, input } = FORMS.find(({ fields }) => fields.includes(field));

    const invalidFields = listInvalidFields(schema, {
      ...input,
      [field]: value.repeat(repeatCount),
    });

    expect(invalidFields).toEqual(isValid ? [] : [field]);
  },
);

test.each(["Rossi, Anna <Anna@example.com>", "\u202aanna@example.com\u202c "])(
  "the pasted address %j gives the plain address",
  (text) => {
    expect(emailField.parse(text)).toBe("anna@example.com");
  },
);
