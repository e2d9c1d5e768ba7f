import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { DETAIL_PANE_WIDTH, useScreenWidth } from "@/components/layout/useBreakpoints";
import { usePaging } from "@/components/layout/usePaging";
import { FloatingButton } from "@/components/ui/FloatingButton";
import type { RecordSelection } from "@/features/clients/recordNavigation";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";
import { useFontScale } from "@/theme/fontScale";

import { ClientListHeader } from "./ClientListHeader";
import { EmptyListState } from "./EmptyListState";
import { listMatchingRecords, type ListCriteria } from "./listedRecords";
import { ColumnHeadings, countDetailColumns } from "./RecordColumns";
import { RecordRow } from "./RecordRow";

interface ClientListScreenProps {
  /** The record in the detail pane. */
  selection: RecordSelection;
  onOpenRecord: (selection: RecordSelection) => void;
}

export function ClientListScreen({ selection, onOpenRecord }: ClientListScreenProps): ReactNode {
  const [input, setInput] = useState<ListCriteria>({
    listKind: "clients",
    filter: "all",
    query: "",
  });
  const criteria = { ...input, query: input.query.trim() };
  const { listKind, filter, query } = criteria;
  const resetKey = `${filter}:${query}`;
  const paging = usePaging(resetKey);
  const options = { location: useActiveLocation(), nowMs: useNowMs(), limit: paging.rowLimit + 1 };
  const records = useCacheSelector((cache) => listMatchingRecords(cache, criteria, options));
  const hasRecords = records.length > 0;
  const selectedId = selection.animalId ?? selection.clientId;
  const listWidth = useScreenWidth() - (selectedId ? DETAIL_PANE_WIDTH : 0);
  const detailColumnCount = countDetailColumns(listWidth / useFontScale());

  function addRecord(): void {
    if (listKind === "animals") router.push("/animals/choose-client");
    else router.push({ pathname: "/clients/new", params: hasRecords ? {} : { query } });
  }

  return (
    <Screen
      header={
        <ClientListHeader
          criteria={input}
          hasSearch={hasRecords || input.query !== "" || filter !== "all"}
          onChange={setInput}
        />
      }
      floatingButton={
        hasRecords && <FloatingButton label={t(`${listKind}.add`)} onPress={addRecord} />
      }
      isScrollable={false}
    >
      <RecordList
        key={listKind}
        isOneCard
        isFullWidth
        records={records}
        paging={paging}
        header={
          hasRecords &&
          detailColumnCount > 0 && (
            <ColumnHeadings listKind={listKind} detailColumnCount={detailColumnCount} />
          )
        }
        emptyState={
          <EmptyListState
            {...criteria}
            onAdd={addRecord}
            onClearFilter={() => setInput({ ...input, filter: "all" })}
          />
        }
        scrollResetKey={resetKey}
        renderRecord={(record) => (
          <RecordRow
            record={record}
            query={query}
            isSelected={record.id === selectedId}
            detailColumnCount={detailColumnCount}
            offersRebooking={filter === "rebook"}
            onOpen={onOpenRecord}
          />
        )}
      />
    </Screen>
  );
}
