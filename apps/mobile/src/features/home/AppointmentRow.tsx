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
import { maxBy } from "es-toolkit";
import House from "lucide-react-native/icons/house";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Badge } from "@/components/ui/Badge";
import { CompactButton } from "@/components/ui/CompactButton";
import { COMPACT_AVATAR_SIZE, CompactRow, RowMark } from "@/components/ui/CompactRow";
import { StatusChangeHighlight } from "@/components/ui/StatusChangeHighlight";
import {
  useAppointmentSummary,
  type TreatmentSummary,
} from "@/features/appointments/useAppointmentSummary";
import type { VisitStepActions } from "@/features/appointments/useVisitStepActions";
import { StayKindMark } from "@/features/boarding/StayBadges";
import { useOpenVisit } from "@/features/clinical/plans/useOpenVisit";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";

/** What fits on one line beside a button in a narrow column. */
const MAX_SUBTITLE_LENGTH = 28;

/** The longest treatment and the number of others: "Full groom +1". */
function abbreviateTreatments(treatments: readonly TreatmentSummary[]): string {
  const name = maxBy(treatments, ({ minutes }) => minutes)?.name ?? "";
  return treatments.length > 1 ? `${name} +${treatments.length - 1}` : name;
}

interface AppointmentRowProps {
  appointment: AppointmentRead;
  isNarrow: boolean;
  /** Adds a button that skips the remaining steps. */
  offersDone: boolean;
  stepActions: VisitStepActions;
}

export function AppointmentRow({
  appointment,
  isNarrow,
  offersDone,
  stepActions,
}: AppointmentRowProps): ReactNode {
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
  const [nextStep] = listRemainingSteps(appointment, steps);
  const hasDoneButton = offersDone && nextStep !== "collected";
  const name = animal?.name ?? "";

  function buildSubtitle(treatmentText: string): string {
    return joinDetails(
      !isToday && formatRelativeDate(date, today),
      formatTime(appointment.start, timezone),
      treatmentText,
      staffName,
      box?.name,
    );
  }

  const action = (nextStep !== undefined || hasDoneButton) && (
    <>
      {nextStep && (
        <CompactButton
          label={t(`visits.steps.${nextStep}`)}
          accessibilityLabel={t(`visits.markStep.${nextStep}`, { name })}
          variant={nextStep === "collected" ? "primary" : "secondary"}
          isDisabled={stepActions.isThrottled}
          onPress={() => stepActions.recordStep(appointment, nextStep)}
        />
      )}
      {hasDoneButton && (
        <CompactButton
          label={t("common.done")}
          accessibilityLabel={t("visits.markDone", { name })}
          variant="primary"
          isDisabled={stepActions.isThrottled}
          onPress={() => stepActions.markDone(appointment)}
        />
      )}
    </>
  );
  const fullSubtitle = buildSubtitle(treatments.map((treatment) => treatment.name).join(", "));
  const isSubtitleTooLong =
    isNarrow && Boolean(action) && (hasDoneButton || fullSubtitle.length > MAX_SUBTITLE_LENGTH);

  return (
    <StatusChangeHighlight record={{ id: appointment.id, status: step || appointment.status }}>
      <CompactRow
        title={name}
        titleSuffix={client?.lastName || client?.firstName}
        subtitle={
          isSubtitleTooLong ? buildSubtitle(abbreviateTreatments(treatments)) : fullSubtitle
        }
        warning={animal?.alertText}
        leading={<AnimalAvatar animal={animal} size={COMPACT_AVATAR_SIZE} />}
        marks={
          <>
            {step === "arrived" && !hasDoneButton && (
              <Badge isCompact tone="accent" label={t("visits.here")} />
            )}
            {step === "ready" && <Badge isCompact tone="success" label={t("visits.steps.ready")} />}
            {appointment.place === "home" && (
              <RowMark icon={House} color="accentText" label={t("appointments.places.home")} />
            )}
            {currentStay && <StayKindMark kind={currentStay.kind} />}
            <UnsentMarker recordId={appointment.id} />
          </>
        }
        action={action}
        onPress={() => openVisit(appointment.id)}
      />
    </StatusChangeHighlight>
  );
}
