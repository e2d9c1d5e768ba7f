import { z } from "zod";

import { SPECIES } from "./animal";
import { parseClientQuery } from "./client";
import {
  nameField,
  optionalEmailField,
  optionalShortTextField,
  shortTextField,
} from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { searchClients } from "../selectors/search";

/** The inline form that creates an animal, and optionally its client, during a booking. */
export const newAnimalSchema = z
  .object({
    name: nameField,
    species: z.enum(SPECIES),
    clientId: z.string(),
    clientName: shortTextField,
    phone: optionalShortTextField,
    email: optionalEmailField,
  })
  .refine(({ clientId, clientName }) => clientId !== "" || clientName !== "", {
    path: ["clientName"],
    message: t("validation.required"),
  });

export type NewAnimalInput = z.input<typeof newAnimalSchema>;
export type NewAnimalValues = z.output<typeof newAnimalSchema>;

/** Prefills a field from the search query. A single unmatched word becomes the animal's name. */
export function getNewAnimalInput(cache: RecordCache, query: string): NewAnimalInput {
  const { phone, email, firstName, lastName } = parseClientQuery(query);
  const isAnimalName =
    firstName && !lastName && searchClients(cache, query, { limit: 1 }).length === 0;
  return {
    name: isAnimalName ? firstName : "",
    species: "dog",
    clientId: "",
    clientName: firstName && !isAnimalName ? query.trim() : "",
    phone: phone ?? "",
    email: email ?? "",
  };
}
