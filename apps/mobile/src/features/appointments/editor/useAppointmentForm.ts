import { getAnimalClientId } from "@faunaday/shared/domains/records/selectors/animals";
import {
  addStandardPrices,
  buildAppointmentCreation,
  buildAppointmentUpdate,
  getAppointmentClientId,
  needsScheduleCheck,
  reinstateIfRescheduled,
  type AppointmentFields,
} from "@faunaday/shared/domains/scheduling/actions/appointments";
import { applySeriesEdit } from "@faunaday/shared/domains/scheduling/actions/seriesEdit";
import {
  appointmentSchema,
  type AppointmentFormInput,
  type AppointmentFormValues,
} from "@faunaday/shared/domains/scheduling/schemas/appointment";
import { listLaterOccurrences } from "@faunaday/shared/domains/scheduling/selectors/series";
import { addEmailNotice } from "@faunaday/shared/domains/workflows/actions/clientNotice";
import type { Mutation } from "@faunaday/shared/offline/queue/mutation";
import { formatInstant } from "@faunaday/shared/time/time";
import type { LocationRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { useRejectedFields } from "@/components/forms/useRejectedFields";
import { useRemoteChanges } from "@/components/forms/useRemoteChanges";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { useCacheSelector, useRecord } from "@/stores/records";
import type { RecordEditor } from "@/stores/useRecordEditor";
import { useActiveOrganisation } from "@/stores/workspace";

import {
  buildAppointments,
  buildInitialInput,
  type AppointmentForm,
  type AppointmentPrefill,
} from "./editorValues";
import { getBookingExtent } from "./suggestions";
import { useRemoteSchedule } from "./useRemoteSchedule";
import { useScheduleChecks, type ScheduleCheckResult } from "./useScheduleChecks";
import { useSuggestedSchedule } from "./useSuggestedSchedule";

/** From the start of the first animal's appointment to the end of the last animal's. */
export type BookingPeriod = Pick<AppointmentFields, "start" | "end">;

export interface AppointmentFormState {
  form: AppointmentForm;
  /** The location of the edited or copied appointment. Defaults to the active location. */
  location: LocationRead;
  values: AppointmentFormInput;
  /** What saving would write, starting with the form's own appointment. */
  appointments: AppointmentFields[];
  /** Undefined until a treatment gives the appointment a duration. */
  period?: BookingPeriod;
  /** The number of later appointments in the edited appointment's series. */
  laterCount: number;
  /** Whether saving gives a booked appointment another start. */
  isMove: boolean;
  schedule: ScheduleCheckResult;
  changeValues: (changes: Partial<AppointmentFormInput>) => void;
  buildMutations: (values: AppointmentFormValues) => Mutation[];
}

export function useAppointmentForm(
  editor: RecordEditor<"appointments">,
  prefill: AppointmentPrefill,
): AppointmentFormState {
  const activeOrganisation = useActiveOrganisation();
  const copiedRecord = useRecord("appointments", prefill.copyOfId ?? prefill.recheckOfId);
  const sourceRecord = editor.initialRecord ?? copiedRecord;
  const sourceLocation = useRecord("locations", sourceRecord?.locationId);
  const location =
    sourceLocation && (editor.savedRecord || !sourceLocation.deletedAt)
      ? sourceLocation
      : activeOrganisation.location;

  const [initialInput] = useState(() =>
    buildInitialInput({ ...activeOrganisation, location }, editor.initialRecord, prefill),
  );
  const form = useSchemaForm(appointmentSchema, initialInput);
  useRejectedFields(form, editor.recordId, { start: "date" });
  useRemoteChanges(form, editor, ({ place, address, notes }) => ({
    place,
    address: address ?? "",
    notes,
  }));
  const input = useWatch({ control: form.control, compute: (formInput) => formInput });
  const { baseRecord, remoteInput } = useRemoteSchedule(
    form,
    editor.savedRecord,
    location.timezone,
  );
  const values = { ...input, ...remoteInput };

  const ownerId = useCacheSelector((cache) => getAnimalClientId(cache, values.animalId));
  const sourceClientId = useCacheSelector((cache) =>
    getAppointmentClientId(cache, values.animalId, sourceRecord),
  );
  // Only a breeder's own animal, which has no owner, is newly booked for a visitor.
  const clientId = editor.initialRecord
    ? sourceClientId
    : (ownerId ?? prefill.visitorId ?? sourceClientId);

  // A correction of a rejected change replaces that one mutation.
  const laterRecords = useCacheSelector((cache) =>
    baseRecord && !editor.isCorrection ? listLaterOccurrences(cache, baseRecord) : [],
  );

  const { recordId, initialRecord } = editor;

  function listAppointments(formValues: AppointmentFormValues): AppointmentFields[] {
    return buildAppointments(
      formValues,
      { recordId, initialRecord },
      { location, clientId },
    ).flatMap((fields) => {
      const edited = reinstateIfRescheduled(baseRecord, fields);
      if (!baseRecord || !formValues.includesLater) return [edited];
      const edit = { base: baseRecord, edited };
      return [
        edited,
        ...laterRecords.map((record) => applySeriesEdit(record, edit, location.timezone)),
      ];
    });
  }

  const appointments = listAppointments(values);
  const first = values.items.length > 0 ? appointments[0] : undefined;
  const period = first && {
    start: first.start,
    end: formatInstant(Date.parse(first.start) + getBookingExtent(values).durationMs),
  };
  const schedule = useScheduleChecks(
    first && needsScheduleCheck(baseRecord, first) ? appointments : [],
  );
  const isMove =
    first?.status === "booked" &&
    first.clientId === baseRecord?.clientId &&
    first.start !== baseRecord.start;
  const updateSuggestions = useSuggestedSchedule(form, initialInput, prefill, location);

  function changeValues(changes: Partial<AppointmentFormInput>): void {
    for (const [name, value] of Object.entries(changes))
      form.setValue(name as keyof AppointmentFormInput, value, {
        shouldDirty: true,
        shouldTouch: true,
        // A new companion has no items yet, which is an error only on submit.
        shouldValidate: value !== "" && name !== "companions",
      });
    if (!sourceRecord) updateSuggestions();
  }

  function buildMutation(fields: AppointmentFields): Mutation | undefined {
    const { cache } = activeOrganisation.workspace;
    const options = {
      allowOverlap: schedule.allowsOverlap(fields.start),
      sendsClient: clientId !== ownerId,
    };
    const record = laterRecords.find(({ id }) => id === fields.id) ?? baseRecord;
    return record
      ? buildAppointmentUpdate(record, fields, options)
      : buildAppointmentCreation(addStandardPrices(cache, fields), options);
  }

  function buildMutations(submittedValues: AppointmentFormValues): Mutation[] {
    const mutations = compact(
      listAppointments({ ...submittedValues, ...remoteInput }).map(buildMutation),
    );
    if (!isMove) return mutations;
    // A postponed series moves from its end, because each appointment may take the next one's time.
    if (first.start > baseRecord.start) mutations.reverse();
    return submittedValues.noticeChannel === "email"
      ? addEmailNotice(mutations, submittedValues.includesLater ? first.start : undefined)
      : mutations;
  }

  return {
    form,
    location,
    values,
    appointments,
    period,
    laterCount: laterRecords.length,
    isMove,
    schedule,
    changeValues,
    buildMutations,
  };
}
