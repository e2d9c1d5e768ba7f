import { listLivingClientAnimals } from "@faunaday/shared/domains/records/selectors/animals";
import { findHiddenMatch } from "@faunaday/shared/domains/records/selectors/searchMatch";
import { formatClientName, formatMicrochip, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { countDaysBetween, toLocalDate } from "@faunaday/shared/time/time";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Badge } from "@/components/ui/Badge";
import { COMPACT_AVATAR_SIZE, CompactRow } from "@/components/ui/CompactRow";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { formatBreed } from "@/features/animals/animalOptions";
import { DebtBadge } from "@/features/billing/DebtBadge";
import type { RecordSelection } from "@/features/clients/recordNavigation";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { AttendanceLabel } from "./AttendanceLabel";
import { findRecordRebooking, isAnimal, type ListedRecord } from "./listedRecords";
import { RebookingActions } from "./RebookingActions";
import { DetailCells, LastCell } from "./RecordColumns";

/** The values of the detail columns, most important first. A row without columns shows the first. */
function listDetails(cache: RecordCache, record: ListedRecord): (string | null | undefined)[] {
  if (isAnimal(record)) {
    const client = cache.getRecord("clients", record.clientId);
    return [
      joinDetails(formatClientName(client), formatBreed(record)),
      client?.phone,
      formatMicrochip(record.microchip ?? ""),
    ];
  }
  const animals = listLivingClientAnimals(cache, record.id);
  return [animals.map(({ name }) => name).join(", "), record.phone, record.email];
}

interface RecordRowProps {
  record: ListedRecord;
  /** The search text. The row adds the value that matches it, unless that is already shown. */
  query: string;
  /** Whether the detail pane shows this record. */
  isSelected?: boolean;
  detailColumnCount?: number;
  /** Shows the last visit with Text and Book, instead of the attendance. */
  offersRebooking?: boolean;
  onOpen: (selection: RecordSelection) => void;
}

export function RecordRow({
  record,
  query,
  isSelected,
  detailColumnCount = 0,
  offersRebooking,
  onOpen,
}: RecordRowProps): ReactNode {
  const { timezone } = useActiveLocation();
  const today = useToday();
  const nowMs = useNowMs();
  const details = useCacheSelector((cache) => listDetails(cache, record));
  const rebooking = useCacheSelector((cache) =>
    offersRebooking ? findRecordRebooking(cache, record, nowMs) : undefined,
  );
  const animal = isAnimal(record) ? record : undefined;
  const name = isAnimal(record) ? record.name : formatClientName(record);
  const hasColumns = detailColumnCount > 0;
  const columnDetails = details.slice(0, detailColumnCount);
  const inlineDetail = hasColumns ? null : details.find(Boolean);
  const visibleText = joinDetails(name, inlineDetail, ...columnDetails);
  const hiddenMatch = useCacheSelector((cache) =>
    findHiddenMatch(cache, record, { query, visibleText }),
  );

  function getSubtitle(): string {
    if (!rebooking) return compact([inlineDetail, hiddenMatch]).join("\n");
    const lastDate = toLocalDate(rebooking.lastVisit.start, timezone);
    const count = Math.round(countDaysBetween(lastDate, today) / 7);
    return joinDetails(
      !animal && rebooking.animal.name,
      t("clientList.rebook.weeksAgo", { count }),
    );
  }

  return (
    <View className={isSelected ? "bg-accentSoft" : "bg-surface/0"}>
      <CompactRow
        title={name}
        subtitle={getSubtitle()}
        warning={animal?.deceasedOn ? null : animal?.alertText}
        leading={
          animal ? (
            <AnimalAvatar animal={animal} size={COMPACT_AVATAR_SIZE} />
          ) : (
            <InitialsAvatar name={name} size="compact" />
          )
        }
        marks={
          <>
            {animal?.deceasedOn ? <Badge isCompact label={t("animals.deceased.badge")} /> : null}
            <UnsentMarker recordId={record.id} />
          </>
        }
        trailing={
          <>
            <DetailCells values={columnDetails} />
            {!rebooking && (
              <LastCell hasFixedWidth={hasColumns}>
                <DebtBadge
                  clientId={animal ? null : record.id}
                  fallback={<AttendanceLabel record={record} />}
                />
              </LastCell>
            )}
          </>
        }
        action={
          rebooking && (
            <LastCell hasFixedWidth={hasColumns}>
              <RebookingActions {...rebooking} />
            </LastCell>
          )
        }
        onPress={() => onOpen(animal ? { animalId: record.id } : { clientId: record.id })}
      />
    </View>
  );
}
