import { t } from "@faunaday/shared/i18n/translate";
import { listDueHealthRecords } from "@faunaday/shared/selectors/healthDue";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { PreviewSection } from "@/components/ui/PreviewSection";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { HealthDueItem } from "./HealthDueItem";

const PREVIEW_ROW_COUNT = 3;

export function HealthDueSection(): ReactNode {
  const today = useToday();
  const records = useCacheSelector((cache) => listDueHealthRecords(cache, today));
  return (
    <PreviewSection
      title={t("health.due.title")}
      rows={records}
      maxRowCount={PREVIEW_ROW_COUNT}
      renderRow={(record) => <HealthDueItem record={record} />}
      onSeeAll={() => router.push("/health-records/due")}
    />
  );
}
