import type { DayMovements } from "@faunaday/shared/domains/boarding/selectors/movements";
import {
  listActiveStaff,
  listAppointmentStaff,
} from "@faunaday/shared/domains/identity/selectors/staff";
import { listScheduledAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import {
  listNextAppointments,
  listOpenAppointments,
  listStartedAppointments,
} from "@faunaday/shared/domains/scheduling/selectors/nextAppointments";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { uniq } from "es-toolkit";
import { router } from "expo-router";

import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { createCardRows } from "@/components/ui/CardRow";
import { createSeeAllAction } from "@/components/ui/PreviewSection";
import { SectionHeader } from "@/components/ui/Section";
import { useVisitStepActions } from "@/features/appointments/useVisitStepActions";
import { useAccess } from "@/stores/access";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useMainActivity } from "@/stores/useMainActivity";
import { useActiveOrganisation } from "@/stores/workspace";

import { AppointmentRow } from "./AppointmentRow";
import type { HomeItems } from "./homeColumns";
import { NothingScheduledCard } from "./NothingScheduledCard";
import { useColumnLayout } from "./useColumnLayout";

const MAX_NARROW_COLUMN_WIDTH = 380;
const UPCOMING_ROW_COUNTS = { narrow: 4, wide: 8 };

interface HomeAppointments {
  /** An operator's open appointments of today. Empty for a manager, who oversees the team's. */
  own: AppointmentRead[];
  next: AppointmentRead[];
  /** Those that a groomer without colleagues can mark done without recording their steps. */
  finishable: AppointmentRead[];
  hasHomeVisits: boolean;
}

function useHomeAppointments(): HomeAppointments {
  const { workspace, location } = useActiveOrganisation();
  const access = useAccess();
  const today = useToday();
  const nowMs = useNowMs();
  const rowCount = UPCOMING_ROW_COUNTS[useBreakpoints().hasSideRail ? "wide" : "narrow"];
  // HomeVisitsSection lists these.
  const isHomeVisit = ({ place, start }: AppointmentRead): boolean =>
    access.clinical && place === "home" && toLocalDate(start, location.timezone) <= today;

  return useCacheSelector((cache) => {
    const usersAppointments = listOpenAppointments(cache, location, nowMs).filter(
      (appointment) => appointment.staffUserId === workspace.userId && !isHomeVisit(appointment),
    );
    const own = access.manager ? [] : usersAppointments;
    const next = listNextAppointments(cache, location, {
      nowMs,
      limit: Math.max(rowCount, listAppointmentStaff(cache).length),
      isIncluded: (appointment) => !isHomeVisit(appointment) && !own.includes(appointment),
    });
    const isSoloGroomer = access.grooming && listActiveStaff(cache).length === 1;
    const finishable = isSoloGroomer
      ? listStartedAppointments(cache, location, nowMs).filter((started) => !isHomeVisit(started))
      : [];
    return {
      own,
      finishable,
      // Colleagues' appointments alone can fill a manager's list.
      next: access.manager
        ? uniq([...finishable, ...next, ...usersAppointments.slice(0, 1)])
        : next,
      hasHomeVisits: listScheduledAppointments(cache, location, today).some(isHomeVisit),
    };
  });
}

export function useNextAppointmentItems(
  todayCount: number,
  { arrivals, departures }: DayMovements,
): HomeItems {
  const today = useToday();
  const { own, next, finishable, hasHomeVisits } = useHomeAppointments();
  const stepActions = useVisitStepActions();
  const isNarrow = useColumnLayout().columnWidth <= MAX_NARROW_COLUMN_WIDTH;
  const hasMovements = arrivals.length + departures.length > 0;
  const isDayListedElsewhere = (useMainActivity() === "stays" && hasMovements) || hasHomeVisits;
  // "Nothing scheduled" would contradict the arrivals and departures.
  const emptyTitleKey = hasMovements ? "home.empty.noAppointmentsTitle" : "home.empty.title";

  function createSection(
    key: "ownAppointments" | "nextAppointments",
    appointments: readonly AppointmentRead[],
  ): HomeItems {
    const title = t(`home.${key}`);
    const isLastSection = key === "nextAppointments" || next.length === 0;
    const action = createSeeAllAction(
      title,
      todayCount > own.length + next.length ? todayCount : undefined,
      () => router.navigate({ pathname: "/calendar", params: { date: today, view: "month" } }),
    );
    return [
      appointments.length > 0 && (
        <SectionHeader key={key} title={title} action={isLastSection ? action : undefined} />
      ),
      ...createCardRows(key, appointments, (appointment) => (
        <AppointmentRow
          appointment={appointment}
          isNarrow={isNarrow}
          offersDone={finishable.includes(appointment)}
          stepActions={stepActions}
        />
      )),
    ];
  }

  return [
    !isDayListedElsewhere && (todayCount === 0 || own.length + next.length === 0) && (
      <NothingScheduledCard
        key="nothingScheduled"
        title={t(todayCount === 0 ? emptyTitleKey : "home.empty.finishedTitle")}
      />
    ),
    ...createSection("ownAppointments", own),
    ...createSection("nextAppointments", next),
  ];
}
