import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays } from "@faunaday/shared/rules/time";
import { listScheduledAppointments } from "@faunaday/shared/selectors/appointments";
import { uniq } from "es-toolkit";
import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { View } from "react-native";

import { DeferredChildren } from "@/components/layout/DeferredChildren";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/ScreenHeader";
import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { IconButton } from "@/components/ui/IconButton";
import { BoardingHomeSection } from "@/features/boarding/BoardingHomeSection";
import { BreedingHomeSection } from "@/features/breeding/BreedingHomeSection";
import { ClinicalHomeSection } from "@/features/clinical/ClinicalHomeSection";
import { HomeVisitsSection } from "@/features/clinical/HomeVisitsSection";
import { HealthDueSection } from "@/features/health/HealthDueSection";
import { BookingLinkCard } from "@/features/online-booking/BookingLinkCard";
import { BookingRequestsSection } from "@/features/online-booking/BookingRequestsSection";
import { BusinessIcon } from "@/features/organisations/BusinessIcon";
import { OrganisationButton } from "@/features/organisations/OrganisationButton";
import { SyncBadge } from "@/features/sync-status/SyncBadge";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector } from "@/stores/records";
import { useMainActivity } from "@/stores/useMainActivity";
import { useActiveOrganisation } from "@/stores/workspace";

import { HomeShortcuts } from "./HomeShortcuts";
import { NextAppointmentsSection } from "./NextAppointmentsSection";
import { SetupChecklist } from "./SetupChecklist";
import { TeamDaySection } from "./TeamDaySection";
import { WeekOverview } from "./WeekOverview";

function OrganisationHeader(): ReactNode {
  const { organisation } = useActiveOrganisation();
  const { hasSideRail } = useBreakpoints();
  const today = useToday();
  const searchButton = useAccess().calendar && (
    <IconButton icon={Search} label={t("common.search")} onPress={() => router.push("/search")} />
  );

  if (hasSideRail) return <TabHeader title={formatDate(today, "long")}>{searchButton}</TabHeader>;
  return (
    <View className="min-h-[72px] flex-row items-center gap-1 pl-5 pr-2.5">
      <BusinessIcon organisation={organisation} />
      <OrganisationButton className="min-w-24 flex-1 px-2" />
      <SyncBadge />
      {searchButton}
    </View>
  );
}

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
  useHistoryPrefetch();

  return (
    <Screen header={<OrganisationHeader />}>
      <DeferredChildren initialCount={4}>
        <HomeShortcuts />
        {access.calendar && <BookingRequestsSection />}
        {access.boarding && <BoardingHomeSection />}
        {isBreeder && <BreedingHomeSection />}
        {access.grooming && <WeekOverview />}
        {access.grooming && <TeamDaySection />}
        {access.clinical && <HomeVisitsSection />}
        {access.calendar && <NextAppointmentsSection />}
        {access.clinical && <ClinicalHomeSection />}
        {access.breeding && !isBreeder && <BreedingHomeSection />}
        {(access.boarding || access.clinic || access.breeding) && <HealthDueSection />}
        {(access.grooming || organisation.isOnlineBookingEnabled) && <BookingLinkCard />}
        {access.manager && <SetupChecklist />}
      </DeferredChildren>
    </Screen>
  );
}
