import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { usePaging } from "@/components/layout/usePaging";
import { EmptyState } from "@/components/ui/EmptyState";
import { createSeeAllAction } from "@/components/ui/PreviewSection";
import { SectionHeader } from "@/components/ui/Section";
import type { TextButtonProps } from "@/components/ui/TextButton";
import { NoResultsState } from "@/features/clients/NoResultsState";
import { PinnedSearchInput } from "@/features/clients/PinnedSearchInput";
import { pushRecordScreen } from "@/features/clients/recordNavigation";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { RecordCard } from "./RecordCard";
import { getRowType, listRecentRows, listSearchRows, type GroupHeading } from "./searchRows";

function SearchResults({ query }: { query: string }): ReactNode {
  const [expandedQuery, setExpandedQuery] = useState<string>();
  const paging = usePaging(query);
  const nowMs = useNowMs();
  const rows = useCacheSelector((cache) =>
    query === ""
      ? listRecentRows(cache, nowMs)
      : listSearchRows(cache, query, {
          limit: paging.rowLimit + 1,
          isExpanded: expandedQuery === query,
        }),
  );

  function getGroupAction({ title, matchCount }: GroupHeading): TextButtonProps | undefined {
    if (matchCount === undefined) return undefined;
    const totalCount = matchCount > paging.rowLimit ? undefined : matchCount;
    return createSeeAllAction(title, totalCount, () => setExpandedQuery(query));
  }

  const emptyState =
    query === "" ? (
      <EmptyState
        artwork="dog"
        title={t("clients.search.emptyTitle")}
        message={t("clients.search.emptyMessage")}
      />
    ) : (
      <NoResultsState
        query={query}
        addLabel={t("clients.add")}
        onAdd={() => router.push({ pathname: "/clients/new", params: { query } })}
      />
    );

  return (
    <RecordList
      testID={`search-results:${query}`}
      records={rows}
      paging={paging}
      getRowType={getRowType}
      emptyState={emptyState}
      scrollResetKey={query}
      renderRecord={(row) =>
        "title" in row ? (
          <SectionHeader title={row.title} action={getGroupAction(row)} />
        ) : (
          <RecordCard record={row} onOpen={pushRecordScreen} />
        )
      }
    />
  );
}

function SearchPanel(): ReactNode {
  const [query, setQuery] = useState("");
  return (
    <>
      <PinnedSearchInput value={query} onChangeText={setQuery} autoFocus />
      <SearchResults query={query.trim()} />
    </>
  );
}

export function SearchScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title={t("common.search")} />} isScrollable={false}>
      <SearchPanel />
    </Screen>
  );
}
