import {
  getStaffShortName,
  listActiveStaff,
} from "@faunaday/shared/domains/identity/selectors/staff";
import {
  clipToDate,
  getWorkingRange,
  type MinuteRange,
} from "@faunaday/shared/domains/scheduling/rules/dayLayout";
import { listScheduledAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { parseInterval } from "@faunaday/shared/time/intervals";
import type { AppointmentRead, MembershipRead } from "@faunaday/shared/types/api";
import { sortBy } from "es-toolkit";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation, useActiveOrganisation } from "@/stores/workspace";

import { describeAvailability, listTreatmentRanges } from "./teamDay";

const PREVIEW_ROW_COUNT = 8;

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
  const [isExpanded, setIsExpanded] = useState(false);
  const staff = isExpanded ? staffWithUserFirst : staffWithUserFirst.slice(0, PREVIEW_ROW_COUNT);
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
        {staff.length < staffWithUserFirst.length && (
          <ListItem
            title={t("common.seeAllCount", { count: staffWithUserFirst.length })}
            titleColor="accentText"
            trailing={null}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </Section>
  );
}
