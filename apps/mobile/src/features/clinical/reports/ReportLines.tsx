import {
  hasReportLines,
  type ReportContents,
} from "@faunaday/shared/domains/clinical/selectors/reportLines";
import { formatVaccineDetails } from "@faunaday/shared/domains/records/formatters/health";
import { listWeightEntries } from "@faunaday/shared/domains/records/selectors/health";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { formatWeight } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import type { WeightEntryRead, WeightUnit } from "@faunaday/shared/types/api";
import { router, type Href } from "expo-router";
import Weight from "lucide-react-native/icons/weight";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { getHealthKindIcon } from "@/features/health/healthOptions";
import { MedicineItem } from "@/features/health/MedicineItem";
import { useCacheSelector } from "@/stores/records";
import { useWeightUnit } from "@/stores/workspace";

function formatWeightChange(
  entry: WeightEntryRead,
  previousEntry: WeightEntryRead,
  weightUnit: WeightUnit,
): string {
  const changeKg = entry.weightKg - previousEntry.weightKg;
  const date = formatNearbyDate(previousEntry.measuredOn, entry.measuredOn, "dayMonth");
  if (Math.round(changeKg * 1000) === 0) return t("visitReports.weightChange.none", { date });
  const weight = formatWeight(Math.abs(changeKg), weightUnit);
  return t(`visitReports.weightChange.${changeKg > 0 ? "gain" : "loss"}`, { weight, date });
}

function WeightLine({
  entry,
  onPress,
}: {
  entry: WeightEntryRead;
  onPress?: () => void;
}): ReactNode {
  const weightUnit = useWeightUnit();
  const previousEntry = useCacheSelector((cache) =>
    listWeightEntries(cache, entry.animalId)
      .filter(({ measuredOn }) => measuredOn < entry.measuredOn)
      .at(-1),
  );
  return (
    <ListItem
      title={formatWeight(entry.weightKg, weightUnit)}
      subtitle={
        previousEntry
          ? formatWeightChange(entry, previousEntry, weightUnit)
          : t("health.weight.title")
      }
      leading={<IconBadge icon={Weight} />}
      onPress={onPress}
    />
  );
}

interface ReportLinesProps {
  contents: ReportContents;
  isReadOnly?: boolean;
}

export function ReportLines({ contents, isReadOnly }: ReportLinesProps): ReactNode {
  if (!hasReportLines(contents)) return null;
  const createPressHandler = (editorHref: Href): (() => void) | undefined =>
    isReadOnly ? undefined : () => router.push(editorHref);

  return (
    <ListCard>
      {contents.healthRecords.map((record) => (
        <ListItem
          key={record.id}
          title={record.name}
          subtitle={formatVaccineDetails(record)}
          leading={<IconBadge icon={getHealthKindIcon(record.kind)} />}
          onPress={createPressHandler(`/health-records/${record.id}/edit`)}
        />
      ))}
      {contents.medicines.map((medicine) => (
        <MedicineItem
          key={medicine.id}
          medicine={medicine}
          onPress={createPressHandler(`/medicines/${medicine.id}/edit`)}
        />
      ))}
      {contents.weightEntries.map((entry) => (
        <WeightLine
          key={entry.id}
          entry={entry}
          onPress={createPressHandler(`/weight-entries/${entry.id}/edit`)}
        />
      ))}
    </ListCard>
  );
}
