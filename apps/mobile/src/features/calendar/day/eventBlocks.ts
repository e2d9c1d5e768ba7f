import { findAppointmentStay } from "@faunaday/shared/domains/boarding/selectors/stayAppointments";
import { listScheduledAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { needsReassignment } from "@faunaday/shared/domains/scheduling/selectors/reassignment";
import { positionAppointments } from "@faunaday/shared/domains/scheduling/selectors/staffColumns";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type { AppointmentRead, LocationRead } from "@faunaday/shared/types/api";

import {
  summariseAppointment,
  type AppointmentSummary,
} from "@/features/appointments/useAppointmentSummary";

import { listEventMarks, type EventMark } from "./eventMarks";
import { getEventFrame, type EventFrame } from "./geometry";

/** Everything that an appointment's block shows. */
export interface EventBlock {
  appointment: AppointmentRead;
  summary: AppointmentSummary;
  marks: EventMark[];
  frame: EventFrame;
}

export interface GridColumn {
  staffUserId: string;
  date: string;
  columnIndex: number;
  columnWidth: number;
}

/** In order of start. */
export function listEventBlocks(
  cache: RecordCache,
  location: LocationRead,
  { staffUserId, date, columnWidth }: GridColumn,
  nowMs: number,
): EventBlock[] {
  const appointments = listScheduledAppointments(cache, location, date).filter(
    (appointment) => appointment.staffUserId === staffUserId,
  );
  return positionAppointments(appointments, date, location.timezone).map((position) => {
    const { appointment } = position;
    const summary = summariseAppointment(cache, appointment);
    const marks = listEventMarks(appointment, summary, {
      needsReassignment: needsReassignment(cache, appointment, nowMs),
      stayKind: findAppointmentStay(cache, appointment, location.timezone)?.kind,
    });
    return { appointment, summary, marks, frame: getEventFrame(position, columnWidth) };
  });
}
