import { pick } from "es-toolkit";

import type { Mutation } from "../../../offline/queue/mutation";
import {
  buildCommandMutation,
  buildCreateMutation,
  buildPatch,
  buildUpdateMutation,
  type CreateBody,
} from "../../../offline/queue/mutationBuilders";
import { getCurrentInstant } from "../../../time/time";
import type { StayRead, StayStatus } from "../../../types/api";
import type { StayFields } from "../rules/stays";
import type { StayCorrectionValues } from "../schemas/stayCorrection";

export type StayCommandStatus = Exclude<StayStatus, "reserved">;

/** How long a transition can be undone. It equals the duration of the snackbar that offers Undo. */
export const UNDO_TIMEOUT_MS = 5000;

export function buildStayCreationBody(stay: StayFields): CreateBody<"stays"> {
  return pick(stay, [
    "id",
    "animalId",
    "seriesId",
    "boxId",
    "kind",
    "plannedIn",
    "plannedOut",
    "rateMinor",
    "priceMinor",
    "careNotes",
    "careLines",
  ]);
}

export function buildStayCreation(stay: StayFields): Mutation {
  return buildCreateMutation("stays", buildStayCreationBody(stay), stay);
}

export function buildStayUpdate(
  savedStay: StayRead,
  { boxId, kind, plannedIn, plannedOut, careNotes, rateMinor, priceMinor }: StayFields,
): Mutation | undefined {
  const isMove = savedStay.status === "in" && boxId !== savedStay.boxId;
  const move = { fromBoxId: savedStay.boxId, movedAt: getCurrentInstant() };
  return buildUpdateMutation(
    "stays",
    savedStay,
    { boxId, kind, plannedIn, plannedOut, careNotes, rateMinor, priceMinor },
    { derivedFields: isMove ? { boxMoves: [...savedStay.boxMoves, move] } : {} },
  );
}

/** Sends occurredAt, so that the register's time is independent of the sync time. */
export function buildStayTransition(
  stayId: string,
  status: StayCommandStatus,
  occurredAt = getCurrentInstant(),
): Mutation {
  const { command, fields } = {
    in: { command: "check-in", fields: { checkedInAt: occurredAt } },
    out: { command: "check-out", fields: { checkedOutAt: occurredAt } },
    cancelled: { command: "cancel", fields: {} },
  }[status];
  const mutation = buildCommandMutation(command, { occurredAt }, [
    buildPatch("stays", stayId, { status, ...fields }),
  ]);
  return { ...mutation, isDestructive: status === "cancelled" };
}

/** The server adds the entry to the stay's corrections. */
export function buildStayCorrection(
  stayId: string,
  { reason, ...times }: StayCorrectionValues,
): Mutation {
  return buildCommandMutation("corrections", { ...times, reason }, [
    buildPatch("stays", stayId, times),
  ]);
}
