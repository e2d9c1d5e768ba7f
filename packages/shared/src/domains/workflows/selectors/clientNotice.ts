import { compact } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AppointmentRead, BookingRequestRead } from "../../../types/api";
import { canMailClients } from "../../identity/selectors/staff";
import type { NoticeChannel } from "../../scheduling/schemas/appointment";
import { isUpcoming } from "../../scheduling/selectors/appointments";

function findOnlineRequest(
  cache: RecordCache,
  { id }: AppointmentRead,
): BookingRequestRead | undefined {
  return cache.listByField("bookingRequests", "appointmentId", id)[0];
}

/** The ways in which appointment's client can be notified of a change. */
export function listNoticeChannels(
  cache: RecordCache,
  appointment: AppointmentRead,
): NoticeChannel[] {
  const client = cache.getRecord("clients", appointment.clientId);
  if (!client || client.deletedAt) return [];
  const hasEmail = Boolean(client.email ?? findOnlineRequest(cache, appointment)?.email);
  return compact<NoticeChannel | false>([
    Boolean(client.phone) && "text",
    hasEmail && canMailClients(cache) && "email",
  ]);
}

function isCancelledBeforeEnd({ status, end }: AppointmentRead, nowMs: number): boolean {
  return status === "cancelled" && Date.parse(end) > nowMs;
}

export function canNotifyOfRestoration(
  cache: RecordCache,
  appointment: AppointmentRead,
  nowMs: number,
): boolean {
  return (
    isCancelledBeforeEnd(appointment, nowMs) && listNoticeChannels(cache, appointment).length > 0
  );
}

/** A client who booked online has a calendar entry, which only an email updates. */
export function getDefaultNoticeChannel(
  cache: RecordCache,
  appointment: AppointmentRead,
  nowMs: number,
): NoticeChannel {
  const isEmailExpected =
    (isUpcoming(appointment, nowMs) || isCancelledBeforeEnd(appointment, nowMs)) &&
    findOnlineRequest(cache, appointment) !== undefined &&
    listNoticeChannels(cache, appointment).includes("email");
  return isEmailExpected ? "email" : "none";
}
