import { getAnimalClientId } from "@faunaday/shared/domains/records/selectors/animals";
import {
  buildAppointmentCreation,
  buildAppointmentUpdate,
  getAppointmentClientId,
  needsScheduleCheck,
  reinstateIfRescheduled,
  type AppointmentFields,
} from "@faunaday/shared/domains/scheduling/actions/appointments";
import {
  appointmentSchema,
  type AppointmentFormInput,
  type AppointmentFormValues,
} from "@faunaday/shared/domains/scheduling/schemas/appointment";
import type { Mutation } from "@faunaday/shared/offline/queue/mutation";
import type { LocationRead } from "@faunaday/shared/types/api";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { useRejectedFields } from "@/components/forms/useRejectedFields";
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
import { useRemoteSchedule } from "./useRemoteSchedule";
import { useScheduleChecks, type ScheduleCheckResult } from "./useScheduleChecks";

export interface AppointmentFormState {
  form: AppointmentForm;
  /** The location of the edited or copied appointment. Defaults to the active location. */
  location: LocationRead;
  values: AppointmentFormInput;
  /** Undefined until a treatment gives the appointment a duration. */
  firstAppointment?: AppointmentFields;
  schedule: ScheduleCheckResult;
  changeValues: (changes: Partial<AppointmentFormInput>) => void;
  buildMutations: (values: AppointmentFormValues) => (Mutation | undefined)[];
}

export function useAppointmentForm(
  editor: RecordEditor<"appointments">,
  prefill: AppointmentPrefill,
): AppointmentFormState {
  const activeOrganisation = useActiveOrganisation();
  const copiedRecord = useRecord("appointments", prefill.copyOfId);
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

  function listAppointments(formValues: AppointmentFormValues): AppointmentFields[] {
    return buildAppointments(formValues, editor, { location, clientId }).map((fields) =>
      reinstateIfRescheduled(baseRecord, fields),
    );
  }

  const appointments = listAppointments(values);
  const firstAppointment = values.items.length > 0 ? appointments[0] : undefined;
  const schedule = useScheduleChecks(
    firstAppointment && needsScheduleCheck(baseRecord, firstAppointment) ? appointments : [],
  );

  function changeValues(changes: Partial<AppointmentFormInput>): void {
    for (const [name, value] of Object.entries(changes))
      form.setValue(name as keyof AppointmentFormInput, value, {
        shouldDirty: true,
        shouldTouch: true,
        shouldValidate: value !== "",
      });
  }

  function buildMutations(submittedValues: AppointmentFormValues): (Mutation | undefined)[] {
    return listAppointments({ ...submittedValues, ...remoteInput }).map((fields) => {
      const options = {
        allowOverlap: schedule.allowsOverlap(fields.start),
        sendsClient: clientId !== ownerId,
      };
      return baseRecord
        ? buildAppointmentUpdate(baseRecord, fields, options)
        : buildAppointmentCreation(fields, options);
    });
  }

  return { form, location, values, firstAppointment, schedule, changeValues, buildMutations };
}
