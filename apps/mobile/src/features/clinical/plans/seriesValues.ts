import { listSessionDates } from "@faunaday/shared/domains/clinical/rules/treatmentPlans";
import type {
  SessionSeriesInput,
  SessionSeriesValues,
} from "@faunaday/shared/domains/clinical/schemas/treatmentPlan";
import {
  getPlanProgress,
  type SessionEntry,
} from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import {
  buildAppointmentFields,
  type AppointmentFields,
} from "@faunaday/shared/domains/scheduling/actions/appointments";
import { assignSeriesId } from "@faunaday/shared/domains/scheduling/actions/series";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import {
  addDays,
  countDaysBetween,
  formatInstant,
  getWeekday,
  toInstantMs,
} from "@faunaday/shared/time/time";
import type { AnimalRead, LocationRead, TreatmentPlanRead } from "@faunaday/shared/types/api";

import type { SchemaForm } from "@/components/forms/useSchemaForm";
import {
  buildInitialInput,
  type AppointmentPrefill,
} from "@/features/appointments/editor/editorValues";
import type { ActiveOrganisation } from "@/stores/workspace";

export type SessionSeriesForm = SchemaForm<SessionSeriesInput, SessionSeriesValues>;

/** Continues the plan's latest booking, on the same weekday, or else starts at the next free time. */
export function buildNextBookingPrefill(
  plan: TreatmentPlanRead,
  entries: readonly SessionEntry[],
  today: string,
): AppointmentPrefill {
  const prefill = { animalId: plan.animalId, planId: plan.id };
  const latestEntry = entries
    .filter((entry) => entry.appointment && entry.state !== "missed")
    .at(-1);
  if (!latestEntry?.appointment) return prefill;
  const date = getNextWeeklyDate(latestEntry.date, today);
  return { ...prefill, copyOfId: latestEntry.appointment.id, date };
}

export function buildInitialSeries(
  activeOrganisation: ActiveOrganisation,
  plan: TreatmentPlanRead,
  today: string,
): SessionSeriesInput {
  const { entries, unscheduledCount } = getPlanProgress(activeOrganisation.workspace.cache, plan);
  const { items, date, clockTime, staffUserId, place, address } = buildInitialInput(
    activeOrganisation,
    undefined,
    buildNextBookingPrefill(plan, entries, today),
  );
  return {
    items,
    firstDate: date,
    clockTime,
    weekdays: [getWeekday(date)],
    intervalWeeks: 1,
    sessionCount: Math.max(1, unscheduledCount),
    staffUserId,
    place,
    address,
  };
}

/** The first date after both date and today that has the weekday of date. */
function getNextWeeklyDate(date: string, today: string): string {
  const elapsedWeekCount = Math.max(0, Math.floor(countDaysBetween(date, today) / 7));
  return addDays(date, (elapsedWeekCount + 1) * 7);
}

export function buildSeriesAppointments(
  values: SessionSeriesValues,
  animal: AnimalRead,
  location: LocationRead,
): AppointmentFields[] {
  const appointments = listSessionDates(values).map((date) =>
    buildAppointmentFields({
      ...values,
      animalId: animal.id,
      clientId: animal.clientId,
      id: generateId(),
      seriesId: null,
      locationId: location.id,
      start: formatInstant(toInstantMs(date, values.clockTime, location.timezone)),
      address: values.place === "home" ? values.address : null,
      status: "booked",
      notes: "",
    }),
  );
  return assignSeriesId(appointments);
}
