import { listAppointmentStaff } from "@faunaday/shared/domains/identity/selectors/staff";
import { findUsualStaffUserId } from "@faunaday/shared/domains/scheduling/selectors/bookingHabits";
import {
  FREE_TIME_SEARCH_DAYS,
  listFreeDays,
  type FreeTime,
} from "@faunaday/shared/domains/scheduling/selectors/freeTimes";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays, toClockTime, toInstantMs, toLocalDate } from "@faunaday/shared/time/time";
import { compact, uniq } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector, useRecords } from "@/stores/records";

import { FreeDayRow } from "./FreeDayRow";
import { ScheduleWarning } from "./ScheduleWarning";
import { ANYONE, StaffPicker } from "./StaffPicker";
import { StartFields } from "./StartFields";
import { getBookingExtent } from "./suggestions";
import type { AppointmentFormState } from "./useAppointmentForm";
import { WaitingRequestNotice } from "./WaitingRequestNotice";

const FREE_DAY_COUNT = 3;

interface ScheduleSectionProps {
  formState: AppointmentFormState;
  appointmentId: string;
  /** Whether the free times start on the form's initial date instead of today. */
  isDatePreset: boolean;
}

/** The person, their free times, and inputs for any other start. */
export function ScheduleSection({
  formState,
  appointmentId,
  isDatePreset,
}: ScheduleSectionProps): ReactNode {
  const { location, values, schedule, changeValues } = formState;
  const { timezone } = location;
  const nowMs = useNowMs();
  const hasSeveralLocations = useRecords("locations").length > 1;
  const [isForAnyone, setIsForAnyone] = useState(false);
  // Separate from the form's date, so that selecting a time does not shift the list.
  const [firstDate, setFirstDate] = useState(
    isDatePreset ? values.date : toLocalDate(nowMs, timezone),
  );

  const usualUserId = useCacheSelector((cache) =>
    findUsualStaffUserId(cache, values.animalId, nowMs),
  );
  const allUserIds = useCacheSelector(listAppointmentStaff).map(({ userId }) => userId);
  const staffUserIds = isForAnyone
    ? uniq(compact([usualUserId, ...allUserIds]))
    : [values.staffUserId];
  const query = {
    ...getBookingExtent(values),
    location,
    staffUserIds,
    appointmentId,
    firstDate,
    nowMs,
  };
  const freeDays = useCacheSelector((cache) => listFreeDays(cache, query, FREE_DAY_COUNT));
  const nextDate = addDays(
    freeDays.at(-1)?.date ?? addDays(firstDate, FREE_TIME_SEARCH_DAYS - 1),
    1,
  );
  const selectedTime = {
    startMs: toInstantMs(values.date, values.clockTime, timezone),
    staffUserId: values.staffUserId,
  };

  function selectStaff(staffUserId: string): void {
    setIsForAnyone(staffUserId === ANYONE);
    if (staffUserId !== ANYONE) changeValues({ staffUserId });
  }

  function selectTime({ startMs, staffUserId }: FreeTime): void {
    changeValues({
      staffUserId,
      date: toLocalDate(startMs, timezone),
      clockTime: toClockTime(startMs, timezone),
    });
  }

  return (
    <Section
      title={t("appointments.editor.freeTimes")}
      action={{ label: t("appointments.editor.laterDays"), onPress: () => setFirstDate(nextDate) }}
    >
      {hasSeveralLocations && <Text variant="secondary">{location.name}</Text>}
      <StaffPicker
        staffUserId={isForAnyone ? ANYONE : values.staffUserId}
        usualUserId={usualUserId}
        offersAnyone
        onChange={selectStaff}
      />
      <ListCard>
        {freeDays.map((day) => (
          <View key={day.date} className="py-2 pl-cardPadding pr-2">
            <FreeDayRow
              day={day}
              timezone={timezone}
              namesStaff={isForAnyone}
              selectedTime={selectedTime}
              onSelect={selectTime}
            />
          </View>
        ))}
        {freeDays.length === 0 && (
          <Text variant="secondary" className="p-cardPadding">
            {t("appointments.editor.noFreeTimes", { dayCount: FREE_TIME_SEARCH_DAYS })}
          </Text>
        )}
      </ListCard>
      <StartFields formState={formState} onDateChange={setFirstDate} />
      <ScheduleWarning checks={schedule.checks} timezone={timezone} />
      <WaitingRequestNotice checks={schedule.checks} timezone={timezone} />
    </Section>
  );
}
