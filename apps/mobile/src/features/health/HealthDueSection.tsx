import { listDueHealthRecords } from "@faunaday/shared/domains/records/selectors/healthDue";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { PreviewSection } from "@/components/ui/PreviewSection";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { HealthDueItem } from "./HealthDueItem";

const PREVIEW_ROW_COUNT = 3;
const COUNTED_ROW_LIMIT = 30;

export function HealthDueSection(): ReactNode {
  const today = useToday();
  const records = useCacheSelector((cache) =>
    listDueHealthRecords(cache, today, { limit: COUNTED_ROW_LIMIT }),
  );
  return (
    <PreviewSection
      title={t("health.due.title")}
      rows={records}
      hasMoreRows={records.length === COUNTED_ROW_LIMIT}
      maxRowCount={PREVIEW_ROW_COUNT}
      renderRow={(record) => <HealthDueItem record={record} />}
      onSeeAll={() => router.push("/health-records/due")}
    />
  );
}
