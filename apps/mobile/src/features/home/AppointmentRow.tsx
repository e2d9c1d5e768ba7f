import {
  getVisitStep,
  listRemainingSteps,
} from "@faunaday/shared/domains/scheduling/rules/visitProgress";
import { listVisitSteps } from "@faunaday/shared/domains/workflows/selectors/visitSteps";
import { formatRelativeDate, formatTime } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import House from "lucide-react-native/icons/house";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Badge } from "@/components/ui/Badge";
import { COMPACT_AVATAR_SIZE, CompactRow, RowMark } from "@/components/ui/CompactRow";
import { StatusChangeHighlight } from "@/components/ui/StatusChangeHighlight";
import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import type { VisitStepActions } from "@/features/appointments/useVisitStepActions";
import { StayKindMark } from "@/features/boarding/StayBadges";
import { useOpenVisit } from "@/features/clinical/plans/useOpenVisit";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";

import { VisitStepButton } from "./VisitStepButton";

interface AppointmentRowProps {
  appointment: AppointmentRead;
  stepActions: VisitStepActions;
}

export function AppointmentRow({ appointment, stepActions }: AppointmentRowProps): ReactNode {
  const { animal, client, staffName, treatments, timezone } = useAppointmentSummary(appointment);
  const today = useToday();
  const openVisit = useOpenVisit();
  const date = toLocalDate(appointment.start, timezone);
  const isToday = date <= today;
  const steps = useCacheSelector((cache) => (isToday ? listVisitSteps(cache, appointment) : []));
  const currentStay = useCacheSelector((cache) =>
    cache
      .listByField("stays", "animalId", appointment.animalId)
      .find(({ status }) => isToday && status === "in"),
  );
  const box = useRecord("boxes", currentStay?.boxId);
  const step = isToday && getVisitStep(appointment);
  const remainingSteps = listRemainingSteps(appointment, steps);
  const name = animal?.name ?? "";

  return (
    <StatusChangeHighlight record={{ id: appointment.id, status: step || appointment.status }}>
      <CompactRow
        title={name}
        titleSuffix={client?.lastName || client?.firstName}
        subtitle={joinDetails(
          !isToday && formatRelativeDate(date, today),
          formatTime(appointment.start, timezone),
          treatments.map((treatment) => treatment.name).join(", "),
          staffName,
          box?.name,
        )}
        warning={animal?.alertText}
        leading={<AnimalAvatar animal={animal} size={COMPACT_AVATAR_SIZE} />}
        marks={
          <>
            {step === "arrived" && <Badge isCompact tone="accent" label={t("visits.here")} />}
            {step === "ready" && <Badge isCompact tone="success" label={t("visits.steps.ready")} />}
            {appointment.place === "home" && (
              <RowMark icon={House} color="accentText" label={t("appointments.places.home")} />
            )}
            {currentStay && <StayKindMark kind={currentStay.kind} />}
            <UnsentMarker recordId={appointment.id} />
          </>
        }
        action={
          remainingSteps.length > 0 && (
            <VisitStepButton
              // The list recycles rows, and an open menu must not pass to another appointment.
              key={appointment.id}
              animalName={name}
              remainingSteps={remainingSteps}
              isDisabled={stepActions.isThrottled}
              onRecordStep={(selectedStep) =>
                void stepActions.recordStep(appointment, selectedStep)
              }
            />
          )
        }
        onPress={() => openVisit(appointment.id)}
      />
    </StatusChangeHighlight>
  );
}
