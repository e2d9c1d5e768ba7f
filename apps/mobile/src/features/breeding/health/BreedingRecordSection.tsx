import {
  estimateNextHeat,
  listBreedingRecords,
} from "@faunaday/shared/domains/breeding/selectors/heats";
import type { BreedingKind } from "@faunaday/shared/domains/records/rules/health";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { countDaysBetween } from "@faunaday/shared/time/time";
import type { AnimalRead, HealthRecordRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { EmptySection } from "@/components/ui/EmptySection";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { getHealthKindIcon } from "@/features/health/healthOptions";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

const ROUTE_NAMES = { heat: "heat", health_test: "health-test" } as const;

function describeRecord(
  record: HealthRecordRead,
  previousRecord?: HealthRecordRead,
): { title: string; subtitle: string } {
  const date = formatDate(record.givenOn, "dayMonthYear");
  if (record.kind !== "heat")
    return { title: record.name, subtitle: joinDetails(record.result, date) };
  const interval =
    previousRecord &&
    t("breedingHealth.interval", {
      count: countDaysBetween(previousRecord.givenOn, record.givenOn),
    });
  return { title: date, subtitle: joinDetails(interval, record.notes) };
}

interface BreedingRecordSectionProps {
  animal: AnimalRead;
  kind: BreedingKind;
  canAdd: boolean;
}

/** An animal's heats or its health tests. */
export function BreedingRecordSection({
  animal,
  kind,
  canAdd,
}: BreedingRecordSectionProps): ReactNode {
  const today = useToday();
  const records = useCacheSelector((cache) => listBreedingRecords(cache, animal.id, kind));
  const nextHeat = useCacheSelector((cache) =>
    kind === "heat" ? estimateNextHeat(cache, animal) : undefined,
  );
  const addRecord = (): void => router.push(`/animals/${animal.id}/${ROUTE_NAMES[kind]}`);
  const addAction = { label: t(`breedingHealth.${kind}.add`), onPress: addRecord };
  if (records.length === 0) return canAdd && <EmptySection {...addAction} />;

  const icon = getHealthKindIcon(kind);
  return (
    <Section title={t(`breedingHealth.${kind}.title`)} action={canAdd ? addAction : undefined}>
      {nextHeat && (
        <Notice
          tone="accent"
          icon={CalendarHeart}
          title={t(
            nextHeat.date < today ? "breedingHealth.overdueHeat" : "breedingHealth.nextHeat",
            { date: formatDate(nextHeat.date, "dayMonthYear") },
          )}
          message={t("breedingHealth.averageInterval", { count: nextHeat.intervalDays })}
        />
      )}
      <ListCard>
        {records.map((record, index) => (
          <ListItem
            key={record.id}
            {...describeRecord(record, records[index + 1])}
            leading={<IconBadge icon={icon} size={44} />}
            onPress={
              animal.deletedAt ? undefined : () => router.push(`/health-records/${record.id}/edit`)
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
