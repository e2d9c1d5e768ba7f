import type { SearchableCollection } from "@faunaday/shared/domains/records/selectors/search";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { usePaging } from "@/components/layout/usePaging";
import { EmptyState } from "@/components/ui/EmptyState";
import { SectionHeader } from "@/components/ui/Section";
import { NoResultsState } from "@/features/clients/NoResultsState";
import { PinnedSearchInput } from "@/features/clients/PinnedSearchInput";
import { pushRecordScreen } from "@/features/clients/recordNavigation";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { RecordRow } from "./RecordRow";
import { listRecentGroups, listSearchGroups } from "./searchGroups";
import { SearchOverview } from "./SearchOverview";

function EmptySearchState({ query }: { query: string }): ReactNode {
  if (query === "") {
    return (
      <EmptyState
        artwork="dog"
        title={t("clients.search.emptyTitle")}
        message={t("clients.search.emptyMessage")}
      />
    );
  }
  return (
    <NoResultsState
      query={query}
      addLabel={t("clients.add")}
      onAdd={() => router.push({ pathname: "/clients/new", params: { query } })}
    />
  );
}

/** An overview of both groups, or all the records of the one that was expanded for this query. */
function SearchResults({ query }: { query: string }): ReactNode {
  const [expansion, setExpansion] = useState<{ query: string; collection: SearchableCollection }>();
  if (expansion && expansion.query !== query) setExpansion(undefined);
  const paging = usePaging(query);
  const location = useActiveLocation();
  const nowMs = useNowMs();
  const groups = useCacheSelector((cache) =>
    query === ""
      ? listRecentGroups(cache, nowMs)
      : listSearchGroups(cache, query, { location, nowMs, limit: paging.rowLimit + 1 }),
  );
  const expandedGroup = groups.find(({ collection }) => collection === expansion?.collection);
  const testID = `search-results:${query}`;

  if (groups.length > 0 && !expandedGroup) {
    return (
      <SearchOverview
        testID={testID}
        query={query}
        groups={groups}
        maxMatchCount={paging.rowLimit}
        onSeeAll={(collection) => setExpansion({ query, collection })}
      />
    );
  }
  const collapseAction = {
    label: t("clients.search.seeFewer"),
    onPress: () => setExpansion(undefined),
  };
  return (
    <RecordList
      isOneCard
      testID={testID}
      records={expandedGroup?.records ?? []}
      paging={paging}
      header={
        expandedGroup && <SectionHeader title={expandedGroup.title} action={collapseAction} />
      }
      emptyState={<EmptySearchState query={query} />}
      renderRecord={(record) => (
        <RecordRow record={record} query={query} onOpen={pushRecordScreen} />
      )}
    />
  );
}

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState("");
  return (
    <Screen header={<ScreenHeader title={t("common.search")} />} isScrollable={false}>
      <PinnedSearchInput value={query} onChangeText={setQuery} autoFocus />
      <SearchResults query={query.trim()} />
    </Screen>
  );
}
