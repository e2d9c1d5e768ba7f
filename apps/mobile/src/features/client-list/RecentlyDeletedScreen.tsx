import {
  listAnimalsDeletedWithClient,
  listRestorableRecords,
  searchDeletedRecords,
} from "@faunaday/shared/domains/records/selectors/deletedRecords";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead, ClientRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { CardListScreen } from "@/components/layout/CardListScreen";
import { EmptyState } from "@/components/ui/EmptyState";
import { SearchInput } from "@/components/ui/SearchInput";
import { Text } from "@/components/ui/Text";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { formatDeletionDate } from "@/features/animals/DeletedRecordNotice";
import { RestoreButton } from "@/features/animals/RestoreButton";
import { ClientListItem } from "@/features/clients/ClientListItem";
import { EraseClientButton } from "@/features/clients/EraseClientButton";
import { pushRecordScreen } from "@/features/clients/recordNavigation";
import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

const MIN_SEARCHABLE_COUNT = 10;

function DeletedClientItem({ client }: { client: ClientRead }): ReactNode {
  const names = useCacheSelector((cache) =>
    listAnimalsDeletedWithClient(cache, client)
      .map(({ name }) => name)
      .join(", "),
  );
  const canErase = useAccess().owner;
  return (
    <>
      <ClientListItem
        client={client}
        subtitle={names ? t("animals.deleted.withAnimals", { names }) : client.phone}
        action={!canErase && <RestoreButton record={client} variant="secondary" />}
        onPress={() => pushRecordScreen({ clientId: client.id })}
      />
      {canErase && (
        <View className="flex-row flex-wrap gap-2 px-cardPadding pb-cardPadding">
          <EraseClientButton client={client} size="small" className="grow" />
          <RestoreButton record={client} variant="secondary" className="grow" />
        </View>
      )}
    </>
  );
}

function renderDeletedRecord(record: ClientRead | AnimalRead): ReactNode {
  if (!("species" in record)) return <DeletedClientItem client={record} />;
  return (
    <AnimalListItem
      animal={record}
      action={<RestoreButton record={record} variant="secondary" />}
      onPress={() => pushRecordScreen({ animalId: record.id })}
    />
  );
}

export function RecentlyDeletedScreen(): ReactNode {
  const { timezone } = useActiveLocation();
  const records = useCacheSelector(listRestorableRecords);
  const [query, setQuery] = useState("");
  const matchingRecords = useCacheSelector((cache) => searchDeletedRecords(cache, records, query));
  const isSearchable = records.length >= MIN_SEARCHABLE_COUNT || query !== "";
  return (
    <CardListScreen
      title={t("animals.deleted.title")}
      toolbar={
        isSearchable && (
          <SearchInput
            placeholder={t("animals.deleted.search")}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      scrollResetKey={query}
      rows={matchingRecords}
      renderRow={renderDeletedRecord}
      getGroupTitle={({ deletedAt }) => (deletedAt ? formatDeletionDate(deletedAt, timezone) : "")}
      listHeader={
        records.length > 0 && <Text variant="secondary">{t("animals.deleted.explanation")}</Text>
      }
      emptyState={
        <EmptyState
          title={t(`animals.deleted.${query ? "noMatchTitle" : "emptyTitle"}`)}
          message={t(`animals.deleted.${query ? "noMatchMessage" : "emptyMessage"}`)}
        />
      }
    />
  );
}
