import type { AppointmentFormInput } from "@faunaday/shared/domains/scheduling/schemas/appointment";
import { toClockTime, toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { isEqual, pick } from "es-toolkit";
import { useFormState, useWatch } from "react-hook-form";

import { useRecord } from "@/stores/records";

import { getItemInputs, type AppointmentForm } from "./editorValues";

const SCHEDULE_INPUT_NAMES = ["date", "clockTime", "items", "staffUserId", "animalId"] as const;

type ScheduleInput = Pick<AppointmentFormInput, (typeof SCHEDULE_INPUT_NAMES)[number]>;

interface RemoteSchedule {
  /** savedRecord with its current schedule. An update sends what differs from it. */
  baseRecord?: AppointmentRead;
  /** The current value of each schedule input that the user has not edited. */
  remoteInput: Partial<ScheduleInput>;
}

const NO_REMOTE_SCHEDULE: RemoteSchedule = { remoteInput: {} };

function getScheduleInput(appointment: AppointmentRead, timezone: string): ScheduleInput {
  return {
    date: toLocalDate(appointment.start, timezone),
    clockTime: toClockTime(appointment.start, timezone),
    items: getItemInputs(appointment),
    staffUserId: appointment.staffUserId,
    animalId: appointment.animalId,
  };
}

/**
 * Tracks changes that another device makes to savedRecord's schedule while the form is open. The
 * server merges per field, so the form has to show and check the merged schedule.
 */
export function useRemoteSchedule(
  { control }: AppointmentForm,
  savedRecord: AppointmentRead | undefined,
  timezone: string,
): RemoteSchedule {
  // react-hook-form mutates touchedFields in place, so its identity does not signal a change.
  "use no memo";
  const currentRecord = useRecord("appointments", savedRecord?.id);
  const { touchedFields } = useFormState({ control });
  const input = useWatch({ control, compute: (values) => pick(values, SCHEDULE_INPUT_NAMES) });
  if (!savedRecord || !currentRecord) return NO_REMOTE_SCHEDULE;

  const savedInput = getScheduleInput(savedRecord, timezone);
  const uneditedNames = SCHEDULE_INPUT_NAMES.filter(
    (name) => !touchedFields[name] && isEqual(input[name], savedInput[name]),
  );
  return {
    baseRecord: {
      ...savedRecord,
      ...pick(currentRecord, ["start", "end", "items", "staffUserId", "animalId", "clientId"]),
    },
    remoteInput: pick(getScheduleInput(currentRecord, timezone), uneditedNames),
  };
}
