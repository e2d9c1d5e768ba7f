import { getDueStatus } from "@faunaday/shared/domains/records/rules/health";
import { isBookable } from "@faunaday/shared/domains/records/selectors/animals";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead, HealthRecordRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { TextButton } from "@/components/ui/TextButton";
import { RecordChevron } from "@/features/sync-status/RecordChevron";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useToday } from "@/stores/clock";

import { DUE_TONES, DueBadge } from "./DueBadge";
import { openNewHealthRecord } from "./healthNavigation";
import { getHealthKindIcon } from "./healthOptions";

interface HealthRecordItemProps {
  record: HealthRecordRead;
  animal: AnimalRead;
  /** A superseded dose is never due. */
  isSuperseded?: boolean;
}

export function HealthRecordItem({
  record,
  animal,
  isSuperseded = false,
}: HealthRecordItemProps): ReactNode {
  const today = useToday();
  const { id, name, batchNumber } = record;
  const canBeDue = !isSuperseded && isBookable(animal);
  const status = canBeDue ? getDueStatus(record, today) : "upToDate";
  const isDue = status !== "upToDate";
  const renewButton = (
    <TextButton
      label={t("health.renew")}
      accessibilityLabel={t("health.renewName", { name })}
      onPress={() => openNewHealthRecord({ animalId: animal.id, previousDoseId: id })}
    />
  );

  return (
    <ListItem
      title={name}
      subtitle={joinDetails(
        t("health.givenOn", { date: formatNearbyDate(record.givenOn, today, "dayMonth") }),
        batchNumber && t("health.batch", { batchNumber }),
        record.notes,
      )}
      leading={
        <IconBadge
          icon={getHealthKindIcon(record.kind)}
          tone={canBeDue ? DUE_TONES[status] : "neutral"}
        />
      }
      trailing={
        isDue || animal.deletedAt ? <UnsentMarker recordId={id} /> : <RecordChevron recordId={id} />
      }
      action={isDue && renewButton}
      onPress={animal.deletedAt ? undefined : () => router.push(`/health-records/${id}/edit`)}
    >
      {canBeDue && <DueBadge record={record} />}
    </ListItem>
  );
}
