import { clipToDate, type MinuteRange } from "@faunaday/shared/domains/scheduling/rules/dayLayout";
import { listUnavailablePeriods } from "@faunaday/shared/domains/scheduling/selectors/availability";
import type { StaffColumnData } from "@faunaday/shared/domains/scheduling/selectors/staffColumns";
import { describeStaffStatus } from "@faunaday/shared/domains/scheduling/selectors/staffStatus";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type { TimeInterval } from "@faunaday/shared/time/intervals";
import { MINUTE_MS } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { Hatching } from "@/components/ui/Hatching";
import { Text } from "@/components/ui/Text";
import { listTreatments } from "@/features/appointments/useAppointmentSummary";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

/** Fixed, so that the timelines of all rows share one scale. */
const NAME_WIDTH = 68;
const STATUS_WIDTH = 100;

function listTreatmentIntervals(
  cache: RecordCache,
  appointment: AppointmentRead,
): (TimeInterval & { colorHex: string })[] {
  let endMs = Date.parse(appointment.start);
  return listTreatments(cache, appointment.items).map(({ colorHex, minutes }) => {
    const startMs = endMs;
    endMs += minutes * MINUTE_MS;
    return { colorHex, startMs, endMs };
  });
}

interface StaffDayProps extends StaffColumnData {
  /** The part of today that the timeline spans. */
  workingRange: MinuteRange;
}

function StaffTimeline({ staffUserId, appointments, workingRange }: StaffDayProps): ReactNode {
  const location = useActiveLocation();
  const today = useToday();
  const { treatments, absences } = useCacheSelector((cache) => ({
    treatments: appointments.flatMap((appointment) => listTreatmentIntervals(cache, appointment)),
    absences: listUnavailablePeriods(cache, location, staffUserId, today),
  }));

  function getPercentage(minute: number): number {
    const { startMinute, endMinute } = workingRange;
    return clamp((100 * (minute - startMinute)) / (endMinute - startMinute), 0, 100);
  }

  function getIntervalStyle(interval: TimeInterval): ViewStyle {
    const { startMinute, endMinute } = clipToDate(interval, today, location.timezone);
    return { left: `${getPercentage(startMinute)}%`, right: `${100 - getPercentage(endMinute)}%` };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t("home.team.booked", { count: appointments.length })}
      className="h-2.5 overflow-hidden rounded-badge bg-surfaceMuted"
    >
      {absences.map((absence, index) => (
        <View key={index} className="absolute h-full" style={getIntervalStyle(absence)}>
          <Hatching />
        </View>
      ))}
      {treatments.map((treatment, index) => (
        <View
          key={index}
          className="absolute mr-px h-full rounded-[3px]"
          style={{ ...getIntervalStyle(treatment), backgroundColor: treatment.colorHex }}
        />
      ))}
    </View>
  );
}

interface StaffDayRowProps extends StaffDayProps {
  name: string;
  /** Puts the timeline under the name and the status, which then have the whole width. */
  isStacked: boolean;
}

export function StaffDayRow({ name, isStacked, ...props }: StaffDayRowProps): ReactNode {
  const location = useActiveLocation();
  const nowMs = useNowMs();
  const status = useCacheSelector((cache) =>
    describeStaffStatus(cache, location, props.staffUserId, nowMs),
  );

  if (isStacked)
    return (
      <View className="gap-1.5 px-cardPadding pb-3.5 pt-2.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="title">{name}</Text>
          <Text variant="secondary">{status}</Text>
        </View>
        <StaffTimeline {...props} />
      </View>
    );
  return (
    <View className="min-h-11 flex-row items-center gap-1 px-cardPadding py-1">
      <Text variant="title" numberOfLines={1} style={{ width: NAME_WIDTH }}>
        {name}
      </Text>
      <View className="flex-1">
        <StaffTimeline {...props} />
      </View>
      <Text
        variant="secondary"
        numberOfLines={2}
        className="text-right"
        style={{ width: STATUS_WIDTH }}
      >
        {status}
      </Text>
    </View>
  );
}
