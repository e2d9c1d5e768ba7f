import { formatTime } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/RecordCache";
import { clipToDate, getWorkingRange, type MinuteRange } from "@faunaday/shared/rules/dayLayout";
import { isWithinHours } from "@faunaday/shared/rules/hours";
import { hasOverlap, mergeIntervals, parseInterval } from "@faunaday/shared/rules/intervals";
import { DAY_MS, MINUTE_MS } from "@faunaday/shared/rules/time";
import {
  listAppointmentsInInterval,
  listScheduledAppointments,
} from "@faunaday/shared/selectors/appointments";
import { listTimeOff } from "@faunaday/shared/selectors/schedule";
import { getStaffShortName, listActiveStaff } from "@faunaday/shared/selectors/staff";
import type { AppointmentRead, LocationRead, MembershipRead } from "@faunaday/shared/types/api";
import { sortBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useDeferredItems } from "@/components/layout/DeferredChildren";
import { ListCard } from "@/components/ui/Card";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { listTreatments } from "@/features/appointments/useAppointmentSummary";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation, useActiveOrganisation } from "@/stores/workspace";

const INITIAL_ROW_COUNT = 5;

function describeAvailability(
  cache: RecordCache,
  location: LocationRead,
  staffUserId: string,
  nowMs: number,
): string | undefined {
  const currentMinute = { startMs: nowMs, endMs: nowMs + MINUTE_MS };
  if (listTimeOff(cache, { locationId: location.id, staffUserId }, currentMinute).length > 0)
    return t("home.team.timeOff");

  // A person who is booked at another location is not free at this one.
  const appointments = listAppointmentsInInterval(cache, { startMs: nowMs, endMs: nowMs + DAY_MS });
  const busyIntervals = mergeIntervals(
    appointments
      .filter(
        (appointment) => appointment.staffUserId === staffUserId && appointment.status === "booked",
      )
      .map(parseInterval),
  );
  const currentInterval = busyIntervals.find((interval) => hasOverlap(interval, currentMinute));
  if (currentInterval)
    return t("home.team.freeAt", { time: formatTime(currentInterval.endMs, location.timezone) });
  return isWithinHours(location, "opening", currentMinute) ? t("home.team.freeNow") : undefined;
}

function listTreatmentRanges(
  cache: RecordCache,
  appointment: AppointmentRead,
  date: string,
  timezone: string,
): (MinuteRange & { colorHex: string })[] {
  let endMs = Date.parse(appointment.start);
  return listTreatments(cache, appointment.items).map(({ colorHex, minutes }) => {
    const startMs = endMs;
    endMs += minutes * MINUTE_MS;
    return { colorHex, ...clipToDate({ startMs, endMs }, date, timezone) };
  });
}

interface StaffDayRowProps {
  member: MembershipRead;
  appointments: readonly AppointmentRead[];
  workingRange: MinuteRange;
}

function StaffDayRow({ member, appointments, workingRange }: StaffDayRowProps): ReactNode {
  const location = useActiveLocation();
  const today = useToday();
  const nowMs = useNowMs();
  const { name, availability, treatmentRanges } = useCacheSelector((cache) => ({
    name: getStaffShortName(cache, member.userId),
    availability: describeAvailability(cache, location, member.userId, nowMs),
    treatmentRanges: appointments.flatMap((appointment) =>
      listTreatmentRanges(cache, appointment, today, location.timezone),
    ),
  }));
  const percentPerMinute = 100 / (workingRange.endMinute - workingRange.startMinute);

  return (
    <View className="flex-row items-center gap-3 px-cardPadding py-3">
      <InitialsAvatar name={member.displayName} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="title">{name}</Text>
          <Text variant="secondary">
            {joinDetails(t("home.team.booked", { count: appointments.length }), availability)}
          </Text>
        </View>
        <View className="h-2.5 rounded-badge bg-surfaceMuted">
          {treatmentRanges.map(({ startMinute, endMinute, colorHex }, index) => (
            <View
              key={index}
              className="absolute h-full rounded-[3px]"
              style={{
                left: `${(startMinute - workingRange.startMinute) * percentPerMinute}%`,
                width: `${(endMinute - startMinute) * percentPerMinute}%`,
                backgroundColor: colorHex,
              }}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

export function TeamDaySection(): ReactNode {
  const { workspace, location } = useActiveOrganisation();
  const today = useToday();
  const staffWithUserFirst = useCacheSelector((cache) =>
    sortBy(listActiveStaff(cache), [({ userId }) => userId !== workspace.userId]),
  );
  const staff = useDeferredItems(staffWithUserFirst, INITIAL_ROW_COUNT);
  const appointments = useCacheSelector((cache) =>
    listScheduledAppointments(cache, location, today),
  );
  const workingRange = getWorkingRange(
    location,
    today,
    appointments.map((appointment) =>
      clipToDate(parseInterval(appointment), today, location.timezone),
    ),
  );

  return (
    <Section
      title={t("home.team.title")}
      action={{
        label: t("home.team.openCalendar"),
        onPress: () =>
          router.navigate({ pathname: "/calendar", params: { date: today, view: "day" } }),
      }}
    >
      <ListCard>
        {staff.map((member) => (
          <StaffDayRow
            key={member.id}
            member={member}
            appointments={appointments.filter(({ staffUserId }) => staffUserId === member.userId)}
            workingRange={workingRange}
          />
        ))}
      </ListCard>
    </Section>
  );
}
