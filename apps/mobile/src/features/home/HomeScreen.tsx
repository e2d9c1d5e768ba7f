import { listScheduledAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { addDays } from "@faunaday/shared/time/time";
import { clamp, sortBy, sumBy, uniq } from "es-toolkit";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { ColumnListScreen } from "@/components/layout/ColumnListScreen";
import { useBreakpoints, useScreenWidth } from "@/components/layout/useBreakpoints";
import { HealthDueSection } from "@/features/health/HealthDueSection";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector } from "@/stores/records";
import { useMainActivity, type MainActivity } from "@/stores/useMainActivity";
import { useActiveOrganisation } from "@/stores/workspace";
import { useFontScale } from "@/theme/fontScale";

import { AttentionPills } from "./AttentionPills";
import { arrangeColumns } from "./homeColumns";
import { HomeShortcuts } from "./HomeShortcuts";
import { OrganisationHeader } from "./OrganisationHeader";
import { SetupChecklist } from "./SetupChecklist";
import { TradeSwitch } from "./TradeSwitch";
import { useHomeNotices } from "./useHomeNotices";
import { useHomeTrades } from "./useHomeTrades";
import { usePreference } from "./usePreference";

const MIN_COLUMN_WIDTH = 350;

function useColumnCount(): number {
  const fittingCount = Math.floor(useScreenWidth() / useFontScale() / MIN_COLUMN_WIDTH);
  return useBreakpoints().hasDetailPane ? clamp(fittingCount, 2, 4) : 1;
}

/** Prefetches the uncached history of the animals booked on the current and the next date. */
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

/** Extends to the screen's edges, so that a pill that overflows is partly visible. */
function ScrollingRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="w-full">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-screenHorizontal"
      >
        <View className="flex-row gap-2 px-screenHorizontal">{children}</View>
      </ScrollView>
    </View>
  );
}

export function HomeScreen(): ReactNode {
  const access = useAccess();
  const mainActivity = useMainActivity();
  const { hasSideRail } = useBreakpoints();
  const columnCount = useColumnCount();
  const notices = useHomeNotices();
  const [preferredName, setPreferredName] = usePreference<MainActivity>("firstTrade");
  const trades = useHomeTrades();
  const orderedTrades = sortBy(trades, [
    ({ label }) => label === undefined,
    ({ name }) => name !== preferredName,
  ]);
  useHistoryPrefetch();

  const firstTradeName = orderedTrades[0]?.name ?? mainActivity;
  const labelledTrades = trades.filter(({ label }) => label !== undefined);
  const hasSwitch =
    labelledTrades.length > 1 && sumBy(labelledTrades, ({ lists }) => lists.length) > columnCount;
  const showsHealth = access.boarding || access.clinic || access.breeding;
  const [firstColumn = [], ...otherColumns] = arrangeColumns(
    orderedTrades,
    [showsHealth && <HealthDueSection key="health" />],
    columnCount,
  );

  const tradeSwitch = hasSwitch && (
    <TradeSwitch trades={labelledTrades} value={firstTradeName} onChange={setPreferredName} />
  );
  const pills = <AttentionPills firstTradeName={firstTradeName} />;
  const header = (
    <>
      <OrganisationHeader>
        {pills}
        {tradeSwitch}
        <HomeShortcuts firstTradeName={firstTradeName} className="ml-auto" />
      </OrganisationHeader>
      {!hasSideRail && tradeSwitch}
    </>
  );
  const topItems = [
    ...notices,
    !hasSideRail && (
      <View key="attention" className="-mt-1 flex-row flex-wrap gap-x-2 gap-y-1">
        {hasSwitch || access.boarding ? <ScrollingRow>{pills}</ScrollingRow> : pills}
        <HomeShortcuts firstTradeName={firstTradeName} className="grow" />
      </View>
    ),
    access.manager && <SetupChecklist key="setup" />,
  ];

  return (
    <ColumnListScreen
      header={header}
      columns={[[...topItems, ...firstColumn], ...otherColumns]}
      scrollResetKey={firstTradeName}
    />
  );
}
