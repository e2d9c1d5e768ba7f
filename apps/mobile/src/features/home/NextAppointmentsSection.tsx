import { getTodayMovements } from "@faunaday/shared/domains/boarding/selectors/stays";
import {
  isUpcoming,
  listScheduledAppointments,
} from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { formatRelativeDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { addDays, toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead, LocationRead } from "@faunaday/shared/types/api";
import { compact, groupBy, uniq, uniqBy } from "es-toolkit";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { SpeciesTile } from "@/components/icons/SpeciesArtwork";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { AppointmentCard } from "@/features/appointments/AppointmentCard";
import { useAccess } from "@/stores/access";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useMainActivity } from "@/stores/useMainActivity";
import { useActiveOrganisation } from "@/stores/workspace";

const MAX_APPOINTMENT_COUNT = 5;
const SEARCH_DAY_COUNT = 62;

function listNextAppointments(
  cache: RecordCache,
  location: LocationRead,
  today: string,
  isIncluded: (appointment: AppointmentRead) => boolean,
): AppointmentRead[] {
  let appointments: AppointmentRead[] = [];
  for (
    let dayIndex = 0;
    dayIndex < SEARCH_DAY_COUNT && appointments.length < MAX_APPOINTMENT_COUNT;
    dayIndex += 1
  ) {
    const dayAppointments = listScheduledAppointments(cache, location, addDays(today, dayIndex));
    appointments = uniq([...appointments, ...dayAppointments.filter(isIncluded)]);
  }
  return appointments.slice(0, MAX_APPOINTMENT_COUNT);
}

function NothingScheduled({ title, isCompact }: { title: string; isCompact: boolean }): ReactNode {
  const action = {
    label: t("appointments.add"),
    icon: Plus,
    onPress: () => router.push("/calendar/appointments/new"),
  };
  if (!isCompact)
    return <EmptyState title={title} message={t("home.empty.message")} action={action} />;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <SpeciesTile species="cat" size={52} />
        <View className="flex-1">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text variant="secondary">{t("home.empty.message")}</Text>
        </View>
      </View>
      <Button {...action} variant="secondary" size="small" />
    </Card>
  );
}

export function NextAppointmentsSection(): ReactNode {
  const { workspace, location } = useActiveOrganisation();
  const mainActivity = useMainActivity();
  const access = useAccess();
  const today = useToday();
  const nowMs = useNowMs();
  // HomeVisitsSection already lists these.
  const isListedAbove = ({ place, start }: AppointmentRead): boolean =>
    access.clinical && place === "home" && toLocalDate(start, location.timezone) <= today;
  const isIncluded = (appointment: AppointmentRead): boolean =>
    isUpcoming(appointment, nowMs) && !isListedAbove(appointment);
  const todayAppointments = useCacheSelector((cache) =>
    listScheduledAppointments(cache, location, today),
  );
  const teamAppointments = useCacheSelector((cache) =>
    listNextAppointments(cache, location, today, isIncluded),
  );
  // In a large team, colleagues' appointments alone can fill the list.
  const ownNextAppointment = todayAppointments
    .filter(({ staffUserId }) => staffUserId === workspace.userId)
    .find(isIncluded);
  const appointments = uniqBy(compact([...teamAppointments, ownNextAppointment]), ({ id }) => id);
  const hasMovements = useCacheSelector((cache) => {
    const { arrivals, departures } = getTodayMovements(cache, location, nowMs);
    return arrivals.length + departures.length > 0;
  });
  const isDayListedAbove =
    todayAppointments.some(isListedAbove) || (mainActivity === "stays" && hasMovements);
  const isTodayEmpty = todayAppointments.length === 0;
  // "Nothing scheduled" would contradict the arrivals and departures above it.
  const emptyTitleKey = hasMovements ? "home.empty.noAppointmentsTitle" : "home.empty.title";
  const appointmentsByDate = groupBy(appointments, ({ start }) =>
    toLocalDate(start, location.timezone),
  );
  const hasOtherContent =
    appointments.length > 0 || access.grooming || access.boarding || access.breeding;

  return (
    <>
      {!isDayListedAbove && (isTodayEmpty || appointments.length === 0) && (
        <NothingScheduled
          title={t(isTodayEmpty ? emptyTitleKey : "home.empty.finishedTitle")}
          isCompact={hasOtherContent}
        />
      )}
      {appointments.length > 0 && (
        <Section
          title={t("home.nextAppointments")}
          action={{
            label: t("common.seeAll"),
            onPress: () =>
              router.navigate({ pathname: "/calendar", params: { date: today, view: "month" } }),
          }}
        >
          {Object.entries(appointmentsByDate).map(([date, dayAppointments]) => (
            <Fragment key={date}>
              {date > today && <Text variant="label">{formatRelativeDate(date, today)}</Text>}
              {dayAppointments.map((appointment) => (
                <AppointmentCard
                  key={appointment.id}
                  appointment={appointment}
                  isHighlighted={appointment === appointments[0]}
                />
              ))}
            </Fragment>
          ))}
        </Section>
      )}
    </>
  );
}
