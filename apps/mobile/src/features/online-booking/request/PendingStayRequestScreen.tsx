import { formatAvailabilityRejection } from "@faunaday/shared/domains/boarding/formatters/stays";
import type { StaySchedule } from "@faunaday/shared/domains/boarding/schemas/stay";
import { getNewRecordId } from "@faunaday/shared/domains/online-booking/actions/bookingRequests";
import {
  getRequestedSchedule,
  planRequestedStay,
} from "@faunaday/shared/domains/online-booking/selectors/requestedStay";
import { t } from "@faunaday/shared/i18n/translate";
import type { BookingRequestRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Notice } from "@/components/ui/Notice";
import { SectionHeader } from "@/components/ui/Section";
import { PlannedStayPriceCard } from "@/features/billing/prices/PlannedStayPriceCard";
import { BoxSelection } from "@/features/boarding/editor/BoxSelection";
import { GuestNotices } from "@/features/boarding/editor/GuestNotices";
import { StayDateFields } from "@/features/boarding/editor/StayDateFields";
import { VacancyNotice } from "@/features/boarding/editor/VacancyNotice";
import { useAccess } from "@/stores/access";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { AnswerBar } from "./AnswerBar";
import { RecordChoices } from "./RecordChoices";
import { RequestDetails } from "./RequestDetails";
import { useAcceptanceChoices } from "./useAcceptanceChoices";
import { useRequestAnswer } from "./useRequestAnswer";
import { useRequestLocation } from "./useRequestLocation";

export function PendingStayRequestScreen({ request }: { request: BookingRequestRead }): ReactNode {
  const workspace = useWorkspace();
  const location = useRequestLocation(request);
  const nowMs = useNowMs();
  const hasBoardingAccess = useAccess().boarding;
  const acceptance = useAcceptanceChoices(request);
  const { choices } = acceptance;
  const { isSaving, acceptStay, declineRequest } = useRequestAnswer(request);
  const [stayId] = useState(() => getNewRecordId(workspace.queue, request.id, "stays"));
  const [schedule, setSchedule] = useState(() =>
    getRequestedSchedule(workspace.cache, request, location.timezone),
  );
  const plan = useCacheSelector((cache) =>
    planRequestedStay(cache, request, { ...choices, stayId, schedule }, { location, nowMs }),
  );
  const [stay] = plan.stays;

  function changeSchedule(changes: Partial<StaySchedule>): void {
    setSchedule({ ...schedule, ...changes });
  }

  const footer = (
    <AnswerBar
      isSaving={isSaving}
      canAccept={stay !== undefined && !formatAvailabilityRejection(plan.availability)}
      onAccept={() => stay && acceptStay(choices, stay)}
      onDecline={declineRequest}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t("onlineBooking.request.title")} />}
      footer={footer}
      width="form"
    >
      {hasBoardingAccess ? (
        <VacancyNotice schedule={schedule} location={location} />
      ) : (
        <Notice title={t("onlineBooking.request.needsBoarding")} />
      )}
      <RequestDetails request={request} />
      {hasBoardingAccess && (
        <>
          <RecordChoices request={request} acceptance={acceptance} />
          <SectionHeader title={t("boarding.stay")} />
          {stay && (
            <>
              <BoxSelection plans={[plan]} onChange={(boxIds) => changeSchedule({ boxIds })} />
              <GuestNotices plans={[plan]} timezone={location.timezone} />
            </>
          )}
          <StayDateFields schedule={schedule} isNewStay={false} onChange={changeSchedule} />
          <PlannedStayPriceCard
            stays={plan.stays}
            onChange={(priceMinor) => changeSchedule({ priceMinor })}
          />
        </>
      )}
    </Screen>
  );
}
