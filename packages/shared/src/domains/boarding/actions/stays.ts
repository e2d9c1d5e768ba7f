import type { Mutation } from "../../../offline/queue/mutation";
import {
  buildCommandMutation,
  buildCreateMutation,
  buildPatch,
  buildUpdateMutation,
} from "../../../offline/queue/mutationBuilders";
import { getCurrentInstant } from "../../../time/time";
import type { StayRead, StayStatus } from "../../../types/api";
import type { StayFields } from "../rules/stays";

export type StayCommandStatus = Exclude<StayStatus, "reserved">;

export function buildStayCreation(stay: StayFields): Mutation {
  const { checkedInAt, checkedOutAt, ...body } = stay;
  return buildCreateMutation("stays", body, { checkedInAt, checkedOutAt });
}

export function buildStayUpdate(
  savedStay: StayRead,
  { boxId, kind, plannedIn, plannedOut, careNotes }: StayFields,
): Mutation | undefined {
  return buildUpdateMutation("stays", savedStay, { boxId, kind, plannedIn, plannedOut, careNotes });
}

/** Sends occurredAt, so that the register's time is independent of the sync time. */
export function buildStayTransition(stayId: string, status: StayCommandStatus): Mutation {
  const occurredAt = getCurrentInstant();
  const { command, fields } = {
    in: { command: "check-in", fields: { checkedInAt: occurredAt } },
    out: { command: "check-out", fields: { checkedOutAt: occurredAt } },
    cancelled: { command: "cancel", fields: {} },
  }[status];
  return buildCommandMutation(command, { occurredAt }, [
    buildPatch("stays", stayId, { status, ...fields }),
  ]);
}
