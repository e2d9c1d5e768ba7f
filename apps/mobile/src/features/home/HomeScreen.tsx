import { listScheduledAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { addDays } from "@faunaday/shared/time/time";
import { sortBy, sumBy, uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ColumnListScreen, ROW_DRAW_DISTANCE } from "@/components/layout/ColumnListScreen";
import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { HealthDueSection } from "@/features/health/HealthDueSection";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector } from "@/stores/records";
import { useMainActivity, type MainActivity } from "@/stores/useMainActivity";
import { useActiveOrganisation } from "@/stores/workspace";

import { AttentionPills } from "./AttentionPills";
import { arrangeColumns } from "./homeColumns";
import { HomeShortcuts, useShortcutNames } from "./HomeShortcuts";
import { OrganisationHeader } from "./OrganisationHeader";
import { ScrollingRow } from "./ScrollingRow";
import { SetupChecklist } from "./SetupChecklist";
import { TradeSwitch } from "./TradeSwitch";
import { useColumnLayout } from "./useColumnLayout";
import { useHomeNotices } from "./useHomeNotices";
import { useHomeTrades } from "./useHomeTrades";
import { usePreference } from "./usePreference";
import { useSetupPosition } from "./useSetupPosition";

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

export function HomeScreen(): ReactNode {
  const access = useAccess();
  const mainActivity = useMainActivity();
  const { hasDetailPane } = useBreakpoints();
  const { columnCount } = useColumnLayout();
  const shortcutNames = useShortcutNames();
  const notices = useHomeNotices();
  const setupPosition = useSetupPosition();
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
  const setupChecklist = <SetupChecklist key="setup" />;
  const [firstColumn = [], ...otherColumns] = arrangeColumns(
    orderedTrades,
    [showsHealth && <HealthDueSection key="health" />, setupPosition === "last" && setupChecklist],
    columnCount,
  );

  const tradeSwitch = hasSwitch && (
    <TradeSwitch trades={labelledTrades} value={firstTradeName} onChange={setPreferredName} />
  );
  const hasManyPills = hasSwitch || access.boarding;
  const hasPillRow = hasManyPills && (shortcutNames.length > 1 || (hasDetailPane && hasSwitch));
  const phonePillWidth = hasPillRow ? "screen" : "content";
  const pillItems = <AttentionPills firstTradeName={firstTradeName} />;
  const pills = hasManyPills ? (
    <ScrollingRow width={hasDetailPane ? "remaining" : phonePillWidth}>{pillItems}</ScrollingRow>
  ) : (
    pillItems
  );
  const header = hasDetailPane ? (
    <>
      <OrganisationHeader>
        {!hasPillRow && pills}
        <HomeShortcuts names={shortcutNames} className="ml-auto" />
      </OrganisationHeader>
      {hasPillRow && (
        <View className="-mt-2 flex-row items-center gap-2 px-5 pb-2">
          {tradeSwitch}
          {pills}
        </View>
      )}
    </>
  ) : (
    <>
      <OrganisationHeader />
      {tradeSwitch}
    </>
  );
  const topItems = [
    ...notices,
    ...trades.flatMap((trade) => trade.notices ?? []),
    !hasDetailPane && (
      <View
        key="attention"
        className={`-mt-1 flex-row ${hasManyPills && !hasPillRow ? "" : "flex-wrap gap-x-2 gap-y-1"}`}
      >
        {pills}
        <HomeShortcuts names={shortcutNames} className="grow" />
      </View>
    ),
    setupPosition === "first" && setupChecklist,
  ];

  return (
    <ColumnListScreen
      header={header}
      columns={[[...topItems, ...firstColumn], ...otherColumns]}
      scrollResetKey={firstTradeName}
      drawDistance={ROW_DRAW_DISTANCE}
    />
  );
}
