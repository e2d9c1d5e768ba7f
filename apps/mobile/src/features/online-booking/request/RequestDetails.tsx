import { getStaffShortName } from "@faunaday/shared/domains/identity/selectors/staff";
import { listCompanionRequests } from "@faunaday/shared/domains/online-booking/selectors/onlineBooking";
import type { AppointmentSlot } from "@faunaday/shared/domains/scheduling/rules/appointments";
import { formatNearbyDate, formatTimeRange } from "@faunaday/shared/formatters/dates";
import { formatClientName, formatEmail, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { BookingRequestRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import Clock from "lucide-react-native/icons/clock";
import House from "lucide-react-native/icons/house";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SpeciesTile } from "@/components/icons/SpeciesArtwork";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { IconButton } from "@/components/ui/IconButton";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { ListItem } from "@/components/ui/ListItem";
import { callPhone, composeEmail } from "@/features/clients/contactLinks";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecords } from "@/stores/records";

import { RequestedServices } from "./RequestedServices";
import { useRequestLocation } from "./useRequestLocation";

function VisitorItem({ request }: { request: BookingRequestRead }): ReactNode {
  const { email, phone } = request;
  const name = formatClientName(request);
  return (
    <ListItem
      title={name}
      subtitle={compact([formatEmail(email), phone]).join("\n")}
      leading={<InitialsAvatar name={name} />}
      action={
        phone ? (
          <IconButton
            icon={Phone}
            tone="accent"
            label={t("clients.contact.callName", { name })}
            onPress={() => callPhone(phone)}
          />
        ) : (
          <IconButton
            icon={Mail}
            tone="accent"
            label={t("onlineBooking.request.emailName", { name })}
            onPress={() => composeEmail(email)}
          />
        )
      }
    />
  );
}

interface RequestDetailsProps {
  request: BookingRequestRead;
  /** The time that will be booked, when staff may have changed it. */
  slot?: Pick<AppointmentSlot, "start" | "end">;
}

export function RequestDetails({ request, slot = request }: RequestDetailsProps): ReactNode {
  const location = useRequestLocation(request);
  const today = useToday();
  const hasSeveralLocations = useRecords("locations").length > 1;
  const staffName = useCacheSelector((cache) => getStaffShortName(cache, request.staffUserId));
  const companions = useCacheSelector((cache) => listCompanionRequests(cache, request));
  const date = toLocalDate(slot.start, location.timezone);
  const endDate = toLocalDate(slot.end, location.timezone);
  const departureText =
    endDate > date &&
    t("onlineBooking.request.until", { date: formatNearbyDate(endDate, today, "long") });

  return (
    <ListCard>
      <ListItem
        title={request.animalName}
        subtitle={joinDetails(t(`animals.species.${request.species}`), request.breed)}
        leading={<SpeciesTile species={request.species} size={44} />}
      >
        <RequestedServices request={request} />
      </ListItem>
      <ListItem
        title={formatNearbyDate(date, today, "long")}
        subtitle={joinDetails(
          request.stayKind ? departureText : formatTimeRange(slot, location.timezone),
          hasSeveralLocations && location.name,
          request.isStaffRequested && t("onlineBooking.request.askedFor", { staffName }),
        )}
        leading={<IconBadge icon={Clock} size={44} />}
      />
      {companions.map((companion) => (
        <ListItem
          key={companion.id}
          title={t("onlineBooking.request.companion", { animalName: companion.animalName })}
          subtitle={companion.stayKind ? undefined : formatTimeRange(companion, location.timezone)}
          leading={<SpeciesTile species={companion.species} size={44} />}
        />
      ))}
      {request.address ? (
        <ListItem
          title={t("appointments.places.home")}
          subtitle={request.address}
          leading={<IconBadge icon={House} size={44} />}
        />
      ) : null}
      <VisitorItem request={request} />
      {request.notes ? (
        <View className="p-cardPadding">
          <LabelledValue
            label={t("onlineBooking.request.message")}
            value={request.notes}
            isParagraph
          />
        </View>
      ) : null}
    </ListCard>
  );
}
