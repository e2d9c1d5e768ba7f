import type { LedgerEntry } from "@faunaday/shared/domains/billing/rules/ledger";
import {
  getPeriod,
  PERIOD_UNITS,
  type PeriodUnit,
} from "@faunaday/shared/domains/billing/rules/periods";
import { getTakings } from "@faunaday/shared/domains/billing/selectors/takings";
import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { t } from "@faunaday/shared/i18n/translate";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactNode } from "react";

import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { TwoColumnScreen } from "@/components/layout/TwoColumnScreen";
import { IconButton } from "@/components/ui/IconButton";
import { PreviewSection } from "@/components/ui/PreviewSection";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useSyncedDownload } from "@/features/sync-status/useSyncedDownload";
import { useToday } from "@/stores/clock";
import { useDateRangeHistory } from "@/stores/history";
import { useCacheSelector, useRecords } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { ChargedByKindSection, ChargedByStaffSection } from "./ChargedSections";
import { DebtorsSection } from "./Debtors";
import { TakingsCard } from "./TakingsCard";
import { EntryMenu } from "../ledger/EntryMenu";
import { EntryRow } from "../ledger/EntryRow";
import { useSheet } from "../useSheet";

export function TakingsScreen({ initialUnit }: { initialUnit: PeriodUnit }): ReactNode {
  const location = useActiveLocation();
  const hasOtherLocations = useRecords("locations").length > 1;
  const today = useToday();
  const [{ unit, date }, setSelection] = useState({ unit: initialUnit, date: today });
  const { firstWeekday } = getDeviceLocale();
  const period = getPeriod(unit, date, firstWeekday);
  const historyStatus = useDateRangeHistory(period.firstDate, period.lastDate);
  const takings = useCacheSelector((cache) =>
    historyStatus === "complete" ? getTakings(cache, location, period) : undefined,
  );
  const { startDownload, isDownloading } = useSyncedDownload({
    charges: true,
    payments: true,
    appointments: ({ status }) => status === "done",
    stays: ({ status }) => status === "out",
  });
  const entryMenu = useSheet<LedgerEntry>();

  /** The current period selects today, so that switching to a shorter unit stays current. */
  function selectPeriod(nextUnit: PeriodUnit, nextDate: string): void {
    const isCurrent = getPeriod(nextUnit, nextDate, firstWeekday).lastDate >= today;
    setSelection({ unit: nextUnit, date: isCurrent ? today : nextDate });
  }

  function shareSpreadsheet(): void {
    const { firstDate, lastDate } = period;
    startDownload({
      path: `/takings?from=${firstDate}&to=${lastDate}&locationId=${location.id}`,
      title: t("billing.takings.fileName", { firstDate, lastDate }),
      format: "xlsx",
    });
  }

  const header = (
    <ScreenHeader
      title={t("billing.takings.title")}
      subtitle={hasOtherLocations ? location.name : undefined}
    >
      <IconButton
        icon={Share}
        label={t("billing.takings.share")}
        isDisabled={isDownloading}
        onPress={shareSpreadsheet}
      />
    </ScreenHeader>
  );
  const firstColumn = (
    <>
      <SegmentedControl
        label={t("billing.takings.period")}
        options={PERIOD_UNITS.map((value) => ({
          value,
          label: t(`billing.takings.units.${value}`),
        }))}
        value={unit}
        onChange={(nextUnit) => setSelection({ unit: nextUnit, date })}
      />
      <TakingsCard
        period={period}
        takings={takings}
        historyStatus={historyStatus}
        onSelect={selectPeriod}
      />
      {takings && <ChargedByKindSection takings={takings} />}
    </>
  );

  return (
    <TwoColumnScreen header={header} firstColumn={firstColumn}>
      {takings && unit === "day" && (
        <PreviewSection
          key={date}
          title={t("billing.title")}
          rows={takings.payments}
          renderRow={(payment) => (
            <EntryRow entry={payment} showsClient onPress={entryMenu.openSheet} />
          )}
        />
      )}
      <DebtorsSection />
      {takings && <ChargedByStaffSection takings={takings} />}
      {entryMenu.subject && <EntryMenu {...entryMenu.props} entry={entryMenu.subject} />}
    </TwoColumnScreen>
  );
}
