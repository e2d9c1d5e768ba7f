import type { Mutation } from "../../../offline/queue/mutation";
import {
  buildCommandMutation,
  buildCreateMutation,
  buildPatch,
} from "../../../offline/queue/mutationBuilders";
import { getCurrentInstant } from "../../../time/time";
import type { ChargeRead, PaymentRead } from "../../../types/api";
import { isCharge, type LedgerEntry } from "../rules/ledger";

type EntryField = "id" | "clientId" | "locationId" | "animalId" | "amountMinor";

const UNVOIDED_FIELDS = { voidedAt: null, voidedById: null, voidReason: null };

/** A negative amountMinor is a refund. */
export function buildPaymentCreation(
  fields: Pick<PaymentRead, EntryField | "stayId" | "method">,
  staffUserId: string,
): Mutation {
  return buildCreateMutation(
    "payments",
    { ...fields, paidAt: getCurrentInstant() },
    { ...UNVOIDED_FIELDS, staffUserId },
  );
}

/** A charge that has no appointment or stay, such as a medicine or the price of a puppy. */
export function buildChargeCreation(
  fields: Pick<ChargeRead, EntryField | "description">,
): Mutation {
  return buildCreateMutation(
    "charges",
    { ...fields, chargedAt: getCurrentInstant() },
    { ...UNVOIDED_FIELDS, kind: "other", appointmentId: null, stayId: null, staffUserId: null },
  );
}

export function buildEntryVoid(entry: LedgerEntry, reason: string, userId: string): Mutation {
  return buildCommandMutation("void", { reason }, [
    buildPatch(isCharge(entry) ? "charges" : "payments", entry.id, {
      voidedAt: getCurrentInstant(),
      voidedById: userId,
      voidReason: reason,
    }),
  ]);
}
