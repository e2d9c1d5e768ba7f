import {
  isUpcoming,
  listAnimalAppointments,
} from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { HealthRecordRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Badge } from "@/components/ui/Badge";
import { CompactButton } from "@/components/ui/CompactButton";
import { ListItem } from "@/components/ui/ListItem";
import { CallButton } from "@/features/clients/CallButton";
import { composeText } from "@/features/clients/contactLinks";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

import { DueBadge } from "./DueBadge";

/** A row in the lists of what is due across all animals. */
export function HealthDueItem({ record }: { record: HealthRecordRead }): ReactNode {
  const { organisation, location } = useActiveOrganisation();
  const { animalId } = record;
  const animal = useRecord("animals", animalId);
  const client = useRecord("clients", animal?.clientId);
  const nowMs = useNowMs();
  const today = useToday();
  // At a salon or a kennel, an appointment does not renew the dose.
  const givesDoses = organisation.modules.includes("clinic");
  const booking = useCacheSelector((cache) =>
    givesDoses
      ? listAnimalAppointments(cache, [animalId]).find((appointment) =>
          isUpcoming(appointment, nowMs),
        )
      : undefined,
  );
  const animalName = animal?.name ?? "";
  const formatDay = (date: string): string => formatNearbyDate(date, today, "dayMonth");

  function composeReminder(): void {
    if (!client?.phone) return;
    const body = t(givesDoses ? "health.due.bookingText" : "health.due.reminderText", {
      clientName: client.firstName,
      animalName,
      name: record.name,
      date: formatDay(record.nextDueOn ?? today),
      businessName: organisation.name,
    });
    composeText(client.phone, body);
  }

  return (
    <View>
      <ListItem
        title={joinDetails(animalName, record.name)}
        subtitle={formatClientName(client)}
        leading={<AnimalAvatar animal={animal} />}
        action={client?.phone ? <CallButton client={client} /> : undefined}
        onPress={() => router.push(`/animals/${animalId}/health`)}
      />
      <View className="-mt-2.5 min-h-11 flex-row flex-wrap items-center gap-x-1.5 px-cardPadding pb-2">
        <View className="mb-1.5">
          <DueBadge record={record} />
        </View>
        <View className="ml-auto flex-row items-center gap-1.5">
          {booking && (
            <Badge
              tone="success"
              icon={CalendarCheck}
              label={t("health.due.booked", {
                date: formatDay(toLocalDate(booking.start, location.timezone)),
              })}
            />
          )}
          {client?.phone && !booking ? (
            <CompactButton
              label={t("clients.contact.text")}
              accessibilityLabel={t("health.due.text", { animalName, name: record.name })}
              onPress={composeReminder}
            />
          ) : null}
          {givesDoses && !booking && (
            <CompactButton
              variant="primary"
              label={t("home.shortcuts.book")}
              accessibilityLabel={t("health.due.book", { animalName, name: record.name })}
              onPress={() =>
                router.push({ pathname: "/calendar/appointments/new", params: { animalId } })
              }
            />
          )}
        </View>
      </View>
    </View>
  );
}
