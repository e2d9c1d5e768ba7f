import type { Mutation } from "../../../offline/queue/mutation";
import { buildCreateMutation } from "../../../offline/queue/mutationBuilders";
import type { RecordFields } from "../../../types/records";

/** Only the server writes these, so a request omits them. */
export const NEW_CLIENT_SERVER_FIELDS = { mergedIntoId: null, erasedAt: null, rejectedEmail: null };

type ClientFields = Omit<
  RecordFields<"clients">,
  keyof typeof NEW_CLIENT_SERVER_FIELDS | "balanceMinor"
>;
type RequiredField = "id" | "firstName";

export const CLIENT_DEFAULTS: Omit<ClientFields, RequiredField> = {
  lastName: "",
  phone: null,
  email: null,
  address: null,
  emergencyContact: null,
  notes: "",
  acceptsReminders: true,
};

export function buildClientCreation(
  fields: Pick<ClientFields, RequiredField> & Partial<ClientFields>,
): Mutation {
  return buildCreateMutation(
    "clients",
    { ...CLIENT_DEFAULTS, ...fields },
    NEW_CLIENT_SERVER_FIELDS,
  );
}
