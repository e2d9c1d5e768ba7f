import { listAppointmentStaff } from "@faunaday/shared/domains/identity/selectors/staff";
import { buildRequestedAppointment } from "@faunaday/shared/domains/online-booking/actions/bookingRequests";
import { hasScheduleWarning } from "@faunaday/shared/domains/scheduling/selectors/schedule";
import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { formatInstant } from "@faunaday/shared/time/time";
import type { BookingRequestRead } from "@faunaday/shared/types/api";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { TextButton } from "@/components/ui/TextButton";
import { ScheduleWarning } from "@/features/appointments/editor/ScheduleWarning";
import { StaffPicker } from "@/features/appointments/editor/StaffPicker";
import { useScheduleChecks } from "@/features/appointments/editor/useScheduleChecks";
import { useCacheSelector } from "@/stores/records";

import { AnswerBar } from "./AnswerBar";
import { RecordChoices } from "./RecordChoices";
import { RequestDetails } from "./RequestDetails";
import { useAcceptanceChoices } from "./useAcceptanceChoices";
import { useRequestAnswer } from "./useRequestAnswer";
import { useRequestLocation } from "./useRequestLocation";

export function PendingRequestScreen({ request }: { request: BookingRequestRead }): ReactNode {
  const { timezone } = useRequestLocation(request);
  const acceptance = useAcceptanceChoices(request);
  const { choices, updateChoices } = acceptance;
  const { isSaving, acceptRequest, declineRequest } = useRequestAnswer(request);
  const hasColleagues = useCacheSelector((cache) => listAppointmentStaff(cache).length > 1);
  const appointment = buildRequestedAppointment(request, choices);
  const { checks, disabledReason, allowsOverlap } = useScheduleChecks([appointment]);
  const isOverriding = checks.some(hasScheduleWarning) && disabledReason === undefined;

  const footer = (
    <AnswerBar
      isSaving={isSaving}
      canAccept={disabledReason === undefined}
      isOverriding={isOverriding}
      onAccept={() => acceptRequest(choices, { allowOverlap: allowsOverlap(choices.start) })}
      onDecline={declineRequest}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t("onlineBooking.request.title")} />}
      footer={footer}
      width="form"
    >
      <ScheduleWarning
        checks={checks}
        timezone={timezone}
        requestId={request.id}
        onSelectStart={(startMs) => updateChoices({ start: formatInstant(startMs) })}
      />
      {disabledReason !== undefined && (
        <Notice tone="danger" title={t("appointments.editor.managerOnly")} />
      )}
      {choices.start !== request.start && (
        <Notice
          tone="accent"
          icon={Clock}
          title={t("onlineBooking.request.movedTitle")}
          message={t("onlineBooking.request.movedMessage", {
            requestedTime: formatDateTime(request.start, timezone),
          })}
        >
          <TextButton
            label={t("onlineBooking.request.useRequestedTime")}
            className="self-end"
            onPress={() => updateChoices({ start: request.start })}
          />
        </Notice>
      )}
      <RequestDetails request={request} slot={appointment} />
      <RecordChoices request={request} acceptance={acceptance} />
      {hasColleagues && (
        <Section title={t("appointments.editor.staff")}>
          <StaffPicker
            staffUserId={choices.staffUserId}
            onChange={(staffUserId) => updateChoices({ staffUserId })}
          />
        </Section>
      )}
    </Screen>
  );
}
