import { listPendingRequests } from "@faunaday/shared/domains/online-booking/selectors/onlineBooking";
import { formatDate, formatTimeRange } from "@faunaday/shared/formatters/dates";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { BookingRequestRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { ListItem } from "@/components/ui/ListItem";
import { PreviewSection } from "@/components/ui/PreviewSection";
import { StatisticTile } from "@/components/ui/StatisticTile";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { RequestedTreatments } from "./request/RequestedTreatments";
import { useRequestLocation } from "./request/useRequestLocation";

const PREVIEW_COUNT = 3;

function BookingRequestItem({ request }: { request: BookingRequestRead }): ReactNode {
  const activeLocation = useActiveLocation();
  const location = useRequestLocation(request);
  const date = toLocalDate(request.start, location.timezone);

  return (
    <ListItem
      title={joinDetails(request.animalName, formatClientName(request))}
      subtitle={joinDetails(
        `${formatDate(date, "weekday")} ${formatTimeRange(request, location.timezone)}`,
        location.id !== activeLocation.id && location.name,
      )}
      leading={
        <StatisticTile
          figure={formatDate(date, "day")}
          caption={formatDate(date, "month")}
          isHighlighted
        />
      }
      onPress={() => router.push(`/booking-requests/${request.id}`)}
    >
      <RequestedTreatments request={request} />
    </ListItem>
  );
}

export function BookingRequestsSection(): ReactNode {
  const nowMs = useNowMs();
  const requests = useCacheSelector((cache) => listPendingRequests(cache, nowMs));
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <PreviewSection
      title={t("onlineBooking.requests")}
      rows={requests}
      maxRowCount={isExpanded ? requests.length : PREVIEW_COUNT}
      renderRow={(request) => <BookingRequestItem request={request} />}
      onSeeAll={() => setIsExpanded(true)}
    />
  );
}
