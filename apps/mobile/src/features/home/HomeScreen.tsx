import { listScheduledAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { addDays } from "@faunaday/shared/time/time";
import { compact, uniq } from "es-toolkit";
import { Fragment, useDeferredValue, type ReactNode } from "react";

import { DeferredChildren } from "@/components/layout/DeferredChildren";
import { TwoColumnScreen } from "@/components/layout/TwoColumnScreen";
import { BoardingHomeSection, DeparturesSection } from "@/features/boarding/BoardingHomeSection";
import { BreedingHomeSection } from "@/features/breeding/BreedingHomeSection";
import { useSearchIndexPreload } from "@/features/clients/useSearchIndexPreload";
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

import { HomeShortcuts } from "./HomeShortcuts";
import { NextAppointmentsSection } from "./NextAppointmentsSection";
import { OrganisationHeader } from "./OrganisationHeader";
import { SetupChecklist } from "./SetupChecklist";
import { TeamDaySection } from "./TeamDaySection";
import { WeekOverview } from "./WeekOverview";

/** In a wide window, the first column ends with the first of these sections. */
const MAIN_SECTION_KEYS = ["arrivals", "litters", "team", "appointments"];

/** Lets Home finish rendering first. */
const SEARCH_PRELOAD_DELAY_MS = 300;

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
  const showsHealth = access.boarding || access.clinic || access.breeding;
  useHistoryPrefetch();
  useSearchIndexPreload({ delayMs: SEARCH_PRELOAD_DELAY_MS });

  const sections = compact([
    <HomeShortcuts key="shortcuts" />,
    access.manager && <SetupChecklist key="setup" />,
    access.calendar && <BookingRequestsSection key="requests" />,
    access.boarding && <BoardingHomeSection key="arrivals" />,
    access.boarding && <DeparturesSection key="departures" />,
    isBreeder && <Fragment key="litters">{isCacheLoaded && <BreedingHomeSection />}</Fragment>,
    access.grooming && <WeekOverview key="week" />,
    access.grooming && <TeamDaySection key="team" />,
    access.clinical && <HomeVisitsSection key="homeVisits" />,
    access.calendar && <NextAppointmentsSection key="appointments" />,
    isCacheLoaded && access.clinical && <ClinicalHomeSection key="clinical" />,
    isCacheLoaded && access.breeding && !isBreeder && <BreedingHomeSection key="breeding" />,
    isCacheLoaded && showsHealth && <HealthDueSection key="health" />,
    (access.grooming || organisation.isOnlineBookingEnabled) && <BookingLinkCard key="link" />,
  ]);
  const mainSectionIndex = sections.findIndex(({ key }) => key && MAIN_SECTION_KEYS.includes(key));
  // Without a module, nothing but the appointments could fill the second column.
  const hasModuleSections =
    access.boarding || access.grooming || access.clinical || access.breeding;
  const firstColumnLength = hasModuleSections ? mainSectionIndex + 1 : mainSectionIndex;

  return (
    <TwoColumnScreen
      header={<OrganisationHeader />}
      firstColumn={sections.slice(0, firstColumnLength)}
    >
      <DeferredChildren initialCount={1}>{sections.slice(firstColumnLength)}</DeferredChildren>
    </TwoColumnScreen>
  );
}
