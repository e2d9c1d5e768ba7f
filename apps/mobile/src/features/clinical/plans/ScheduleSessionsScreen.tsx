import { buildSessionBooking } from "@faunaday/shared/domains/clinical/actions/planSessions";
import { listSessionDates } from "@faunaday/shared/domains/clinical/rules/treatmentPlans";
import {
  sessionSeriesSchema,
  type SessionSeriesValues,
} from "@faunaday/shared/domains/clinical/schemas/treatmentPlan";
import { listAppointmentStaff } from "@faunaday/shared/domains/identity/selectors/staff";
import { hasScheduleWarning } from "@faunaday/shared/domains/scheduling/selectors/schedule";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { getWeekday, toClockTime, toLocalDate } from "@faunaday/shared/time/time";
import type { AnimalRead, TreatmentPlanRead } from "@faunaday/shared/types/api";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { ListCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { PLACE_OPTIONS } from "@/features/appointments/editor/editorValues";
import { PastStartNotice } from "@/features/appointments/editor/PastStartNotice";
import { ScheduleWarning } from "@/features/appointments/editor/ScheduleWarning";
import { StaffPicker } from "@/features/appointments/editor/StaffPicker";
import { TreatmentPicker } from "@/features/appointments/editor/TreatmentPicker";
import { useScheduleChecks } from "@/features/appointments/editor/useScheduleChecks";
import { useToday } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

import { RecurrenceFields } from "./RecurrenceFields";
import { buildInitialSeries, buildSeriesAppointments } from "./seriesValues";

function SessionScheduler({
  plan,
  animal,
}: {
  plan: TreatmentPlanRead;
  animal: AnimalRead;
}): ReactNode {
  const activeOrganisation = useActiveOrganisation();
  const { workspace, location } = activeOrganisation;
  const { timezone } = location;
  const today = useToday();
  const [initialInput] = useState(() => buildInitialSeries(activeOrganisation, plan, today));
  const form = useSchemaForm(sessionSeriesSchema, initialInput);
  const { control, setValue } = form;
  const values = useWatch({ control, compute: (input) => input });
  const items = useController({ control, name: "items" });
  const staff = useController({ control, name: "staffUserId" });
  const place = useController({ control, name: "place" });
  const schedule = useScheduleChecks(
    values.items.length > 0 ? buildSeriesAppointments(values, animal, location) : [],
  );
  const hasColleagues = useCacheSelector((cache) => listAppointmentStaff(cache).length > 1);
  const firstStart = schedule.checks[0]?.slot.start;
  const hasWarning = schedule.checks.some(hasScheduleWarning);

  function selectStart(startMs: number): void {
    const date = toLocalDate(startMs, timezone);
    setValue("firstDate", date, { shouldDirty: true });
    setValue("weekdays", [getWeekday(date)], { shouldDirty: true });
    setValue("clockTime", toClockTime(startMs, timezone), { shouldDirty: true });
  }

  async function bookSessions(submittedValues: SessionSeriesValues): Promise<void> {
    const appointments = buildSeriesAppointments(submittedValues, animal, location);
    await workspace.saveMutations(
      ...appointments.flatMap((appointment) =>
        buildSessionBooking(workspace.cache, appointment, {
          planId: plan.id,
          timezone,
          allowOverlap: schedule.allowsOverlap(appointment.start),
        }),
      ),
    );
    showSnackbar(t("treatmentPlans.series.booked", { count: appointments.length }));
    goBack();
  }

  return (
    <FormScreen
      title={t("treatmentPlans.series.title")}
      form={form}
      draftKey={`sessionSeries:${plan.id}:${location.id}`}
      submitLabel={
        hasWarning
          ? schedule.submitLabel
          : t("treatmentPlans.series.submit", { count: values.sessionCount })
      }
      disabledReason={schedule.disabledReason}
      onSubmit={bookSessions}
    >
      <ListCard>
        <AnimalListItem animal={animal} subtitle={plan.goal} />
      </ListCard>
      <Section title={t("appointments.treatments")}>
        <TreatmentPicker
          items={values.items}
          error={items.fieldState.error?.message}
          onChange={items.field.onChange}
        />
      </Section>
      {hasColleagues && (
        <Section title={t("appointments.editor.staff")}>
          <StaffPicker staffUserId={values.staffUserId} onChange={staff.field.onChange} />
        </Section>
      )}
      <Section title={t("treatmentPlans.series.dates")}>
        <RecurrenceFields form={form}>
          <BadgeRow>
            {listSessionDates(values).map((date) => (
              <Badge key={date} tone="accent" label={formatNearbyDate(date, today)} />
            ))}
          </BadgeRow>
        </RecurrenceFields>
        {firstStart !== undefined && <PastStartNotice start={firstStart} />}
        <ScheduleWarning checks={schedule.checks} timezone={timezone} onSelectStart={selectStart} />
      </Section>
      <Section title={t("appointments.editor.place")}>
        <SegmentedControl
          label={t("appointments.editor.place")}
          options={PLACE_OPTIONS}
          value={values.place}
          onChange={place.field.onChange}
        />
        {values.place === "home" && (
          <TextField
            control={control}
            name="address"
            kind="name"
            icon={MapPin}
            label={t("clients.fields.address")}
          />
        )}
      </Section>
    </FormScreen>
  );
}

export function ScheduleSessionsScreen({ planId }: { planId: string }): ReactNode {
  const plan = useRecord("treatmentPlans", planId);
  const animal = useRecord("animals", plan?.animalId);
  return plan && animal && !plan.deletedAt ? (
    <SessionScheduler plan={plan} animal={animal} />
  ) : (
    <NotFoundScreen />
  );
}
