import { z } from "zod";

import {
  longTextField,
  nameField,
  optionalEmailField,
  optionalLineField,
  optionalShortTextField,
  shortTextField,
} from "../../../forms/fields";
import type { ClientCreate, ClientRead } from "../../../types/api";
import { isPhoneQuery } from "../rules/textSearch";

export const clientSchema = z.object({
  firstName: nameField,
  lastName: shortTextField,
  phone: optionalShortTextField,
  email: optionalEmailField,
  address: optionalLineField,
  emergencyContact: optionalLineField,
  notes: longTextField,
  acceptsReminders: z.boolean(),
}) satisfies z.ZodType<ClientCreate>;

type ClientInput = z.input<typeof clientSchema>;
export type ClientValues = z.output<typeof clientSchema>;

export function getClientInput(client?: Partial<ClientRead>): ClientInput {
  return {
    firstName: client?.firstName ?? "",
    lastName: client?.lastName ?? "",
    phone: client?.phone ?? "",
    email: client?.email ?? "",
    address: client?.address ?? "",
    emergencyContact: client?.emergencyContact ?? "",
    notes: client?.notes ?? "",
    acceptsReminders: client?.acceptsReminders ?? true,
  };
}

export function splitFullName(fullName: string): Pick<ClientRead, "firstName" | "lastName"> {
  const [firstName = "", ...otherNames] = fullName.trim().split(/\s+/);
  return { firstName, lastName: otherNames.join(" ") };
}

/** Parses a search query without results as a new client's email, phone or name. */
export function parseClientQuery(query: string): Partial<ClientRead> {
  if (query.includes("@")) return { email: query.trim() };
  if (isPhoneQuery(query)) return { phone: query.trim() };
  // Any other query with a digit is a microchip.
  return /\d/.test(query) ? {} : splitFullName(query);
}
