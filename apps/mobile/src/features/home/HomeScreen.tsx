import { addDays } from "@faunaday/shared/rules/time";
import { listScheduledAppointments } from "@faunaday/shared/selectors/appointments";
import { uniq } from "es-toolkit";
import { useDeferredValue, type ReactNode } from "react";

import { DeferredChildren } from "@/components/layout/DeferredChildren";
import { TwoColumnScreen } from "@/components/layout/TwoColumnScreen";
import { BoardingHomeSection } from "@/features/boarding/BoardingHomeSection";
import { BreedingHomeSection } from "@/features/breeding/BreedingHomeSection";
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
import { useActiveOrganisation, useIsCacheLoaded } from "@/stores/workspace";

import { HomeHeader } from "./HomeHeader";
import { HomeShortcuts } from "./HomeShortcuts";
import { NextAppointmentsSection } from "./NextAppointmentsSection";
import { SetupChecklist } from "./SetupChecklist";
import { TeamDaySection } from "./TeamDaySection";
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
  // The sections that test this read more than Home's snapshot holds.
  const isCacheLoaded = useDeferredValue(useIsCacheLoaded());
  const hasModuleOverview = access.boarding || access.grooming || isBreeder;
  const showsHealth = access.boarding || access.clinic || access.breeding;
  useHistoryPrefetch();

  const todaySections = (
    <DeferredChildren initialCount={4}>
      <HomeShortcuts />
      {access.manager && <SetupChecklist />}
      {access.calendar && <BookingRequestsSection />}
      {access.boarding && <BoardingHomeSection />}
      {isCacheLoaded && isBreeder && <BreedingHomeSection />}
      {access.grooming && <WeekOverview />}
      {access.grooming && <TeamDaySection />}
      {access.clinical && <HomeVisitsSection />}
      {access.calendar && !hasModuleOverview && <NextAppointmentsSection />}
    </DeferredChildren>
  );

  return (
    <TwoColumnScreen header={<HomeHeader />} firstColumn={todaySections}>
      <DeferredChildren initialCount={0}>
        {access.calendar && hasModuleOverview && <NextAppointmentsSection />}
        {isCacheLoaded && access.clinical && <ClinicalHomeSection />}
        {isCacheLoaded && access.breeding && !isBreeder && <BreedingHomeSection />}
        {isCacheLoaded && showsHealth && <HealthDueSection />}
        {(access.grooming || organisation.isOnlineBookingEnabled) && <BookingLinkCard />}
      </DeferredChildren>
    </TwoColumnScreen>
  );
}
