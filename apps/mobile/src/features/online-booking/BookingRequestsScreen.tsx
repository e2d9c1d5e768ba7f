import { formatRequestedPeriod } from "@faunaday/shared/domains/online-booking/formatters/requests";
import { listPendingRequests } from "@faunaday/shared/domains/online-booking/selectors/onlineBooking";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { BookingRequestRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { CardListScreen } from "@/components/layout/CardListScreen";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListItem } from "@/components/ui/ListItem";
import { StatisticTile } from "@/components/ui/StatisticTile";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { RequestedServices } from "./request/RequestedServices";
import { useRequestLocation } from "./request/useRequestLocation";

function BookingRequestItem({ request }: { request: BookingRequestRead }): ReactNode {
  const activeLocation = useActiveLocation();
  const location = useRequestLocation(request);
  const today = useToday();
  const date = toLocalDate(request.start, location.timezone);

  return (
    <ListItem
      title={joinDetails(request.animalName, formatClientName(request))}
      subtitle={joinDetails(
        `${formatDate(date, "weekday")} ${formatRequestedPeriod(request, location.timezone, today)}`,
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
      <RequestedServices request={request} />
    </ListItem>
  );
}

export function BookingRequestsScreen(): ReactNode {
  const nowMs = useNowMs();
  const requests = useCacheSelector((cache) => listPendingRequests(cache, nowMs));

  return (
    <CardListScreen
      title={t("onlineBooking.requests")}
      rows={requests}
      renderRow={(request) => <BookingRequestItem request={request} />}
      emptyState={
        <EmptyState title={t("home.noRequests.title")} message={t("home.noRequests.message")} />
      }
    />
  );
}
