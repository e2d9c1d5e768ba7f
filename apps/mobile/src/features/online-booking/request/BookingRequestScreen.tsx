import { getRequestStatus } from "@faunaday/shared/domains/online-booking/selectors/onlineBooking";
import { t } from "@faunaday/shared/i18n/translate";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { openAppointment } from "@/features/appointments/AppointmentCard";
import { useNowMs } from "@/stores/clock";
import { useRecord } from "@/stores/records";

import { PendingRequestScreen } from "./PendingRequestScreen";
import { RequestDetails } from "./RequestDetails";

export function BookingRequestScreen({ requestId }: { requestId: string }): ReactNode {
  const request = useRecord("bookingRequests", requestId);
  const nowMs = useNowMs();
  if (!request) return <NotFoundScreen />;

  const status = getRequestStatus(request, nowMs);
  if (status === "pending") return <PendingRequestScreen key={request.id} request={request} />;

  const { appointmentId } = request;
  const footer = appointmentId ? (
    <ActionBar>
      <Button
        label={t("onlineBooking.request.openAppointment")}
        className="flex-1"
        onPress={() => openAppointment(appointmentId)}
      />
    </ActionBar>
  ) : undefined;

  return (
    <Screen header={<ScreenHeader title={t("onlineBooking.request.title")} />} footer={footer}>
      <Notice
        tone={appointmentId ? "success" : "neutral"}
        icon={appointmentId ? CircleCheck : Info}
        title={t(`onlineBooking.request.outcomes.${status}`)}
      />
      <RequestDetails request={request} />
    </Screen>
  );
}
