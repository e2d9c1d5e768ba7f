import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/RecordCache";
import { listRecentAnimals } from "@faunaday/shared/selectors/animals";
import {
  matchesAnimalItself,
  searchAnimals,
  searchClients,
  searchNonExternalAnimals,
} from "@faunaday/shared/selectors/search";
import type { AnimalRead, ClientRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import { memo, useDeferredValue, useEffect, useState, type ReactNode } from "react";

import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { createSeeAllAction } from "@/components/ui/PreviewSection";
import { SectionHeader } from "@/components/ui/Section";
import type { TextButtonProps } from "@/components/ui/TextButton";
import { NoResultsState } from "@/features/clients/NoResultsState";
import { PinnedSearchInput } from "@/features/clients/PinnedSearchInput";
import { pushRecordScreen } from "@/features/clients/recordNavigation";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { RecordCard } from "./RecordCard";

const RECENT_COUNT = 8;
const COLLAPSED_GROUP_SIZE = 4;

interface GroupHeading {
  id: string;
  title: string;
  /** Set when the group shows only its first matches. */
  totalCount?: number;
}

type SearchRow = GroupHeading | ClientRead | AnimalRead;

function getRowType(row: SearchRow): string {
  if ("title" in row) return "heading";
  return "species" in row ? "animal" : "client";
}

function buildGroupRows(
  title: string,
  records: readonly SearchRow[],
  maxCount = records.length,
): SearchRow[] {
  if (records.length === 0) return [];
  const totalCount = records.length > maxCount ? records.length : undefined;
  return [{ id: title, title, totalCount }, ...records.slice(0, maxCount)];
}

/** The first group is collapsed, so that the second one is in reach without long scrolling. */
function listSearchRows(cache: RecordCache, query: string, isExpanded: boolean): SearchRow[] {
  const animals = searchNonExternalAnimals(cache, query);
  const clients = searchClients(cache, query);
  const [animalsTitle, clientsTitle] = [t("animals.title"), t("common.tabs.clients")];
  const maxCount = isExpanded ? undefined : COLLAPSED_GROUP_SIZE;
  return animals[0] && matchesAnimalItself(animals[0], query)
    ? [...buildGroupRows(animalsTitle, animals, maxCount), ...buildGroupRows(clientsTitle, clients)]
    : [
        ...buildGroupRows(clientsTitle, clients, maxCount),
        ...buildGroupRows(animalsTitle, animals),
      ];
}

/** Memoised, so that a keystroke renders the list once, with the deferred query. */
const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactNode {
  const [expandedQuery, setExpandedQuery] = useState<string>();
  const nowMs = useNowMs();
  const rows = useCacheSelector((cache) =>
    query === ""
      ? buildGroupRows(t("clients.search.recent"), listRecentAnimals(cache, nowMs, RECENT_COUNT))
      : listSearchRows(cache, query, expandedQuery === query),
  );

  function getGroupAction({ title, totalCount }: GroupHeading): TextButtonProps | undefined {
    if (totalCount === undefined) return undefined;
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
});

/** Builds the search indexes while the keyboard opens, instead of on the first keystroke. */
function useSearchIndexPreload(): void {
  const { cache } = useWorkspace();
  useEffect(() => {
    const timers = [searchAnimals, searchClients].map((search) =>
      setTimeout(() => search(cache, "")),
    );
    return () => timers.forEach(clearTimeout);
  }, [cache]);
}

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState("");
  const listedQuery = useDeferredValue(query).trim();
  useSearchIndexPreload();

  return (
    <Screen header={<ScreenHeader title={t("common.search")} />} isScrollable={false}>
      <PinnedSearchInput value={query} onChangeText={setQuery} autoFocus />
      <SearchResults query={listedQuery} />
    </Screen>
  );
}
