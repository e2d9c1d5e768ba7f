import type { DayMovements } from "@faunaday/shared/domains/boarding/selectors/movements";
import { listScheduledAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { t } from "@faunaday/shared/i18n/translate";
import { compact } from "es-toolkit";

import { useTodayMovements } from "@/features/boarding/stayHooks";
import { useBoardingHomeItems } from "@/features/boarding/useBoardingHomeItems";
import { useBreedingHomeItems } from "@/features/breeding/useBreedingHomeItems";
import { ClinicalHomeSection } from "@/features/clinical/ClinicalHomeSection";
import { HomeVisitsSection } from "@/features/clinical/HomeVisitsSection";
import { RemainingBookingsSection } from "@/features/clinical/plans/RemainingBookingsNotice";
import { UnfinishedReportsSection } from "@/features/clinical/reports/UnfinishedReportsSection";
import { BookingLinkCard } from "@/features/online-booking/BookingLinkCard";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import type { MainActivity } from "@/stores/useMainActivity";
import { useActiveOrganisation } from "@/stores/workspace";

import type { HomeItems, TradeContent } from "./homeColumns";
import { TeamDaySection } from "./TeamDaySection";
import { useNextAppointmentItems } from "./useNextAppointmentItems";
import { WeekOverview } from "./WeekOverview";

const APPOINTMENT_MODULES = ["grooming", "clinic", "physio"] as const;

export interface HomeTrade extends TradeContent {
  name: MainActivity;
  /** The trade's segment in the switch. A trade without one never comes first by choice. */
  label?: string;
  /** Today's workload, after label: "14" or "18 in, 16 out". */
  count?: string;
  /** Shown at the top of Home, whichever trade comes first. */
  notices?: HomeItems;
}

function useAppointmentTrade(movements: DayMovements): HomeTrade | undefined {
  const access = useAccess();
  const { organisation, location } = useActiveOrganisation();
  const today = useToday();
  const todayCount = useCacheSelector(
    (cache) => listScheduledAppointments(cache, location, today).length,
  );
  const appointmentItems = useNextAppointmentItems(todayCount, movements);
  if (!access.calendar) return undefined;

  const [firstModule, secondModule] = APPOINTMENT_MODULES.filter((name) => access[name]);
  return {
    name: "appointments",
    label: firstModule && t(`home.trades.${secondModule ? "appointments" : firstModule}`),
    count: String(todayCount),
    itemsAbove: [
      access.clinical && <UnfinishedReportsSection key="reports" />,
      access.clinical && <RemainingBookingsSection key="remainingBookings" />,
      access.grooming && <TeamDaySection key="team" />,
    ],
    lists: [[access.clinical && <HomeVisitsSection key="homeVisits" />, ...appointmentItems]],
    itemsBelow: [
      access.clinical && <ClinicalHomeSection key="clinical" />,
      access.grooming && <WeekOverview key="week" />,
      (access.grooming || organisation.isOnlineBookingEnabled) && <BookingLinkCard key="link" />,
    ],
  };
}

function useBoardingTrade(movements: DayMovements): HomeTrade | undefined {
  const { notices, arrivalItems, departureItems } = useBoardingHomeItems(movements);
  if (!useAccess().boarding) return undefined;
  return {
    name: "stays",
    label: t("home.trades.boarding"),
    count: t("home.trades.movements", {
      arrivalCount: movements.arrivals.length,
      departureCount: movements.departures.length,
    }),
    notices,
    lists: [arrivalItems, departureItems],
  };
}

function useBreedingTrade(): HomeTrade | undefined {
  const litterItems = useBreedingHomeItems();
  if (!useAccess().breeding) return undefined;
  return { name: "breeding", label: t("breeding.title"), lists: [litterItems] };
}

/** The trades that the member may see. */
export function useHomeTrades(): HomeTrade[] {
  const movements = useTodayMovements();
  return compact([useAppointmentTrade(movements), useBoardingTrade(movements), useBreedingTrade()]);
}
