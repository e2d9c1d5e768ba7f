import { listDueHealthRecords } from "@faunaday/shared/domains/records/selectors/healthDue";
import { t } from "@faunaday/shared/i18n/translate";
import { useState, type ReactNode } from "react";

import { CardListScreen } from "@/components/layout/CardListScreen";
import { usePaging } from "@/components/layout/usePaging";
import { EmptyState } from "@/components/ui/EmptyState";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { HealthDueItem } from "./HealthDueItem";

const DUE_FILTERS = ["all", "overdue", "dueSoon"] as const;

const FILTER_OPTIONS = DUE_FILTERS.map((filter) => ({
  value: filter,
  label: t(`health.due.filters.${filter}`),
}));

export function HealthDueScreen(): ReactNode {
  const today = useToday();
  const [filter, setFilter] = useState<(typeof DUE_FILTERS)[number]>("all");
  const paging = usePaging(filter);
  const records = useCacheSelector((cache) =>
    listDueHealthRecords(cache, today, {
      limit: paging.rowLimit + 1,
      status: filter === "all" ? undefined : filter,
    }),
  );

  return (
    <CardListScreen
      title={t("health.due.title")}
      rows={records}
      paging={paging}
      renderRow={(record) => <HealthDueItem record={record} />}
      listHeader={
        (records.length > 0 || filter !== "all") && (
          <SegmentedControl
            label={t("clients.listSwitch")}
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        )
      }
      emptyState={
        <EmptyState
          title={t(`health.due.emptyTitles.${filter}`)}
          message={t("health.due.emptyMessage")}
        />
      }
    />
  );
}
