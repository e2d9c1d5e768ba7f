import {
  searchClients,
  searchNonExternalAnimals,
} from "@faunaday/shared/domains/records/selectors/search";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead, ClientRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";

import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/ScreenHeader";
import { usePaging } from "@/components/layout/usePaging";
import { Button } from "@/components/ui/Button";
import type { ChoiceOption } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { NoResultsState } from "@/features/clients/NoResultsState";
import { PinnedSearchInput } from "@/features/clients/PinnedSearchInput";
import type { RecordSelection } from "@/features/clients/recordNavigation";
import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";

import { RecordCard } from "./RecordCard";

type ListKind = "clients" | "animals";

const LIST_OPTIONS: readonly ChoiceOption<ListKind>[] = [
  { value: "clients", label: t("common.tabs.clients") },
  { value: "animals", label: t("animals.title") },
];

function EmptyListState({ listKind, onAdd }: { listKind: ListKind; onAdd: () => void }): ReactNode {
  return (
    <EmptyState
      artwork={listKind === "clients" ? "dog" : "cat"}
      title={t(`${listKind}.empty.title`)}
      message={t(`${listKind}.empty.message`)}
      action={{ label: t(`${listKind}.add`), icon: Plus, onPress: onAdd }}
    >
      {useAccess().manager && (
        <Button
          label={t("clients.import")}
          icon={FileUp}
          variant="secondary"
          onPress={() => router.push("/settings/import")}
        />
      )}
    </EmptyState>
  );
}

interface ClientListScreenProps {
  /** The record in the detail pane. */
  selection: RecordSelection;
  onOpenRecord: (selection: RecordSelection) => void;
}

export function ClientListScreen({ selection, onOpenRecord }: ClientListScreenProps): ReactNode {
  const [listKind, setListKind] = useState<ListKind>("clients");
  const [query, setQuery] = useState("");
  const trimmedQuery = query.trim();
  const paging = usePaging(trimmedQuery);
  const limit = paging.rowLimit + 1;
  const records = useCacheSelector<readonly (ClientRead | AnimalRead)[]>((cache) =>
    listKind === "clients"
      ? searchClients(cache, trimmedQuery, { limit })
      : searchNonExternalAnimals(cache, trimmedQuery, { limit }),
  );
  const addLabel = t(`${listKind}.add`);
  const selectedId = selection.animalId ?? selection.clientId;

  function addRecord(): void {
    if (listKind === "animals") router.push("/animals/choose-client");
    else router.push({ pathname: "/clients/new", params: records.length === 0 ? { query } : {} });
  }

  const header = (
    <TabHeader title={t("common.tabs.clients")}>
      <SegmentedControl
        isCompact
        label={t("clients.listSwitch")}
        options={LIST_OPTIONS}
        value={listKind}
        onChange={setListKind}
      />
    </TabHeader>
  );

  return (
    <Screen
      header={header}
      floatingButton={records.length > 0 && <FloatingButton label={addLabel} onPress={addRecord} />}
      isScrollable={false}
    >
      {(records.length > 0 || query !== "") && (
        <PinnedSearchInput value={query} onChangeText={setQuery} />
      )}
      <RecordList
        key={listKind}
        records={records}
        paging={paging}
        emptyState={
          trimmedQuery === "" ? (
            <EmptyListState listKind={listKind} onAdd={addRecord} />
          ) : (
            <NoResultsState query={trimmedQuery} addLabel={addLabel} onAdd={addRecord} />
          )
        }
        scrollResetKey={trimmedQuery}
        renderRecord={(record) => (
          <RecordCard record={record} isSelected={record.id === selectedId} onOpen={onOpenRecord} />
        )}
      />
    </Screen>
  );
}
