import { listScheduledAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { addDays } from "@faunaday/shared/time/time";
import { uniq } from "es-toolkit";
import type { ReactNode } from "react";

import { ColumnListScreen } from "@/components/layout/ColumnListScreen";
import { useBoardingHomeItems } from "@/features/boarding/useBoardingHomeItems";
import { useBreedingHomeItems } from "@/features/breeding/useBreedingHomeItems";
import { ClinicalHomeSection } from "@/features/clinical/ClinicalHomeSection";
import { HomeVisitsSection } from "@/features/clinical/HomeVisitsSection";
import { HealthDueSection } from "@/features/health/HealthDueSection";
import { BookingLinkCard } from "@/features/online-booking/BookingLinkCard";
import { BookingRequestsSection } from "@/features/online-booking/BookingRequestsSection";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector } from "@/stores/records";
import { useMainActivity } from "@/stores/useMainActivity";
import { useActiveOrganisation } from "@/stores/workspace";

import { HomeShortcuts } from "./HomeShortcuts";
import { NextAppointmentsSection } from "./NextAppointmentsSection";
import { OrganisationHeader } from "./OrganisationHeader";
import { SetupChecklist } from "./SetupChecklist";
import { TeamDaySection } from "./TeamDaySection";
import { useHomeNotices } from "./useHomeNotices";
import { WeekOverview } from "./WeekOverview";

/** Fetches ahead the older history of the animals that the user will see today and tomorrow. */
function useHistoryPrefetch(): void {
  const { workspace, location } = useActiveOrganisation();
  const today = useToday();
  const animalIds = useCacheSelector((cache) => {
    const appointments = listScheduledAppointments(cache, location, today, addDays(today, 1));
    return uniq(
      appointments
        .filter(({ staffUserId }) => staffUserId === workspace.userId)
        .map(({ animalId }) => animalId),
    );
  });
  useAnimalHistory(animalIds);
}

export function HomeScreen(): ReactNode {
  const access = useAccess();
  const { organisation } = useActiveOrganisation();
  const isBreeder = useMainActivity() === "breeding";
  const { arrivalItems, departureItems } = useBoardingHomeItems();
  const litterItems = useBreedingHomeItems();
  const notices = useHomeNotices();
  const showsHealth = access.boarding || access.clinic || access.breeding;
  useHistoryPrefetch();

  const itemGroups = [
    [
      ...notices,
      <HomeShortcuts key="shortcuts" />,
      access.manager && <SetupChecklist key="setup" />,
      access.calendar && <BookingRequestsSection key="requests" />,
    ],
    arrivalItems,
    departureItems,
    isBreeder ? litterItems : [],
    access.grooming ? [<WeekOverview key="week" />, <TeamDaySection key="team" />] : [],
    [
      access.clinical && <HomeVisitsSection key="homeVisits" />,
      access.calendar && <NextAppointmentsSection key="appointments" />,
    ],
    [access.clinical && <ClinicalHomeSection key="clinical" />],
    isBreeder ? [] : litterItems,
    [showsHealth && <HealthDueSection key="health" />],
    [(access.grooming || organisation.isOnlineBookingEnabled) && <BookingLinkCard key="link" />],
  ].filter((items) => items.some(Boolean));
  // The first column also takes the main module's group. Without a module, the second would be empty.
  const hasModule = access.boarding || access.grooming || access.clinical || access.breeding;
  const splitIndex = hasModule ? 2 : 1;

  return (
    <ColumnListScreen
      header={<OrganisationHeader />}
      columns={[itemGroups.slice(0, splitIndex).flat(), itemGroups.slice(splitIndex).flat()]}
    />
  );
}
