import { getRequestStatus } from "@faunaday/shared/domains/online-booking/selectors/onlineBooking";
import { t } from "@faunaday/shared/i18n/translate";
import type { BookingRequestRead } from "@faunaday/shared/types/api";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { openAppointment } from "@/features/appointments/AppointmentCard";
import { openStay } from "@/features/boarding/navigation";
import { useNowMs } from "@/stores/clock";
import { useRecord } from "@/stores/records";

import { PendingRequestScreen } from "./PendingRequestScreen";
import { PendingStayRequestScreen } from "./PendingStayRequestScreen";
import { RequestDetails } from "./RequestDetails";

function findOpenButton({ appointmentId, stayId }: BookingRequestRead): ButtonProps | undefined {
  if (stayId)
    return { label: t("onlineBooking.request.openStay"), onPress: () => openStay(stayId) };
  if (!appointmentId) return undefined;
  return {
    label: t("onlineBooking.request.openAppointment"),
    onPress: () => openAppointment(appointmentId),
  };
}

export function BookingRequestScreen({ requestId }: { requestId: string }): ReactNode {
  const request = useRecord("bookingRequests", requestId);
  const nowMs = useNowMs();
  if (!request) return <NotFoundScreen />;

  const status = getRequestStatus(request, nowMs);
  if (status === "pending")
    return request.stayKind ? (
      <PendingStayRequestScreen key={request.id} request={request} />
    ) : (
      <PendingRequestScreen key={request.id} request={request} />
    );

  const openButton = findOpenButton(request);
  const footer = openButton && (
    <ActionBar>
      <Button {...openButton} className="flex-1" />
    </ActionBar>
  );

  return (
    <Screen
      header={<ScreenHeader title={t("onlineBooking.request.title")} />}
      footer={footer}
      width="form"
    >
      <Notice
        tone={openButton ? "success" : "neutral"}
        icon={openButton ? CircleCheck : Info}
        title={t(`onlineBooking.request.outcomes.${status}`)}
      />
      <RequestDetails request={request} />
    </Screen>
  );
}
