import type { Mutation } from "../../../offline/queue/mutation";
import type { AppointmentUpdate } from "../../../types/api";

/**
 * Makes the last of an appointment's or a series' updates send the client one email. seriesFrom is
 * the start of the series' first changed appointment.
 */
export function addEmailNotice(updates: readonly Mutation[], seriesFrom?: string): Mutation[] {
  const options: AppointmentUpdate = { notifyClient: true, notifySeriesFrom: seriesFrom ?? null };
  return updates.map((update, index) =>
    index === updates.length - 1
      ? { ...update, request: { ...update.request, body: { ...update.request.body, ...options } } }
      : update,
  );
}
