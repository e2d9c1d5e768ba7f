import type { Mutation } from "../../../offline/queue/mutation";
import { buildCreateMutation } from "../../../offline/queue/mutationBuilders";
import type { RecordFields } from "../../../types/records";

type ClientFields = RecordFields<"clients">;
type RequiredField = "id" | "firstName";

export const CLIENT_DEFAULTS: Omit<ClientFields, RequiredField> = {
  lastName: "",
  phone: null,
  email: null,
  address: null,
  emergencyContact: null,
  notes: "",
  acceptsReminders: true,
  mergedIntoId: null,
  erasedAt: null,
};

export function buildClientCreation(
  fields: Pick<ClientFields, RequiredField> & Partial<ClientFields>,
): Mutation {
  return buildCreateMutation("clients", { ...CLIENT_DEFAULTS, ...fields }, {});
}
